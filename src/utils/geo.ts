import {geoInterpolate} from 'd3-geo';

import type {BoundingBox, Position} from '@/models/Position';

export const EARTH_RADIUS_NM = 3440.065;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Great-circle distance. */
export function calculateDistanceNm(from: Position, to: Position): number {
  const sinHalfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinHalfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine =
    sinHalfLat ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      sinHalfLon ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Initial true bearing of the great circle, in [0, 360). */
export function calculateBearingDeg(from: Position, to: Position): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const deltaLon = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(deltaLon) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(deltaLon);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Wraps a longitude or an angle difference to [-180, 180). */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}

/** The position at `fraction` of the great circle between `from` and `to`. */
export function interpolatePosition(
  from: Position,
  to: Position,
  fraction: number,
): Position {
  const [lon, lat] = geoInterpolate(
    [from.lon, from.lat],
    [to.lon, to.lat],
  )(fraction);
  return {lat, lon};
}

/** Evenly spaced positions along the great circle, including both ends. */
export function sampleGreatCircle(
  from: Position,
  to: Position,
  maxStepNm: number,
): Position[] {
  const stepCount = Math.max(
    1,
    Math.ceil(calculateDistanceNm(from, to) / maxStepNm),
  );
  return Array.from({length: stepCount + 1}, (_, index) =>
    interpolatePosition(from, to, index / stepCount),
  );
}

export function isInsideBoundingBox(
  {lat, lon}: Position,
  [west, south, east, north]: BoundingBox,
): boolean {
  const isInsideLongitudes =
    west <= east ? lon >= west && lon <= east : lon >= west || lon <= east;
  return isInsideLongitudes && lat >= south && lat <= north;
}
