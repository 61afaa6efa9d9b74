import type {Position} from '@/models/Position';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  EARTH_RADIUS_NM,
  interpolatePosition,
  RADIANS_PER_DEGREE,
  wrapAngleDeg,
} from '@/utils/geo';

import {getFreeArea} from '../geometry';
import type {RouteFitInput} from '../viewport/routeFit';
import {movePosition, type GlobeCamera} from './globeProjection';
import {calculatePeakLat} from './isGlobeRoute';

/** Nearer to a pole, one end of the route would be upside down with north up. */
const MAX_NORTH_UP_LAT = 80;
/** Seen from straight above, a great circle is a straight line. A tilt shows it as an arc. Best first. */
const TILTS_DEG = [20, 14, 7];
/** A tilt takes no part of the flight farther than this from the middle of the disc. */
const MAX_TILTED_ANGLE_DEG = 72;
const MAX_AIRCRAFT_ANGLE_DEG = 78;

function calculateAngleDeg(from: Position, to: Position): number {
  return calculateDistanceNm(from, to) / EARTH_RADIUS_NM / RADIANS_PER_DEGREE;
}

/** North is up, except that a polar route runs along the screen's longer side. */
function selectUpBearingDeg(
  {origin, destination, layout}: RouteFitInput,
  midpoint: Position,
): number {
  if (calculatePeakLat(origin, destination) <= MAX_NORTH_UP_LAT) {
    return 0;
  }
  const {width, height} = getFreeArea(layout.size, layout.insets);
  const bearingDeg =
    calculateBearingDeg(midpoint, destination) + (width > height ? 90 : 0);
  // Of this bearing and its reciprocal, the one nearer to north.
  return wrapAngleDeg(2 * bearingDeg) / 2;
}

/** The ends of a nearly antipodal route are on the limb, so the globe turns to the aircraft. */
function turnToAircraft(center: Position, aircraft: Position): Position {
  const angleDeg = calculateAngleDeg(aircraft, center);
  return angleDeg > MAX_AIRCRAFT_ANGLE_DEG
    ? interpolatePosition(aircraft, center, MAX_AIRCRAFT_ANGLE_DEG / angleDeg)
    : center;
}

/** `flightPositions` are the samples of the route, the trail and the course. */
export function selectGlobeCamera(
  input: RouteFitInput,
  flightPositions: readonly Position[],
): GlobeCamera {
  const midpoint = interpolatePosition(input.origin, input.destination, 0.5);
  const upBearingDeg = selectUpBearingDeg(input, midpoint);
  const tiltedCenter =
    TILTS_DEG.map(tiltDeg =>
      movePosition(midpoint, upBearingDeg, -tiltDeg),
    ).find(candidate =>
      flightPositions.every(
        position =>
          calculateAngleDeg(candidate, position) <= MAX_TILTED_ANGLE_DEG,
      ),
    ) ?? midpoint;
  const center = input.position
    ? turnToAircraft(tiltedCenter, input.position)
    : tiltedCenter;
  const top = movePosition(midpoint, upBearingDeg, 90);
  return {center, upBearingDeg: calculateBearingDeg(center, top)};
}
