import type {Position} from '@/models/Position';
import {
  calculateBearingDeg,
  calculateDistanceNm,
  wrapAngleDeg,
} from '@/utils/geo';
import {METERS_PER_FOOT, METERS_PER_NM} from '@/utils/units';

import type {Observation} from './createObservation';

/** Cabin windows face sideways, so only narrow sectors count as ahead and behind. */
const AHEAD_SECTOR_DEG = 6;
const BEHIND_SECTOR_DEG = 15;
/** A feature is below when its ground distance is less than this share of the height. */
const BELOW_DISTANCE_RATIO = 0.25;
const MIN_BELOW_DISTANCE_NM = 0.2;

type Side = 'left' | 'right' | 'ahead' | 'behind' | 'below';

export function getHeightNm({heightFt}: Observation): number {
  return (heightFt * METERS_PER_FOOT) / METERS_PER_NM;
}

/** Clockwise from the track, in [-180, 180). Null when the track is unknown. */
export function getRelativeBearingDeg(
  target: Position,
  {position, trackDeg}: Observation,
): number | null {
  return trackDeg === null
    ? null
    : wrapAngleDeg(calculateBearingDeg(position, target) - trackDeg);
}

function getSide(relativeBearingDeg: number): Side {
  if (Math.abs(relativeBearingDeg) <= AHEAD_SECTOR_DEG) {
    return 'ahead';
  }
  if (Math.abs(relativeBearingDeg) >= 180 - BEHIND_SECTOR_DEG) {
    return 'behind';
  }
  return relativeBearingDeg < 0 ? 'left' : 'right';
}

/** Where to look for `target`. `side` is null when the track is unknown. */
export function locateSight(
  target: Position,
  observation: Observation,
): {distanceNm: number; side: Side | null} {
  const distanceNm = calculateDistanceNm(observation.position, target);
  const bearingDeg = getRelativeBearingDeg(target, observation);
  if (bearingDeg === null) {
    return {distanceNm, side: null};
  }
  const maxBelowDistanceNm = Math.max(
    MIN_BELOW_DISTANCE_NM,
    BELOW_DISTANCE_RATIO * getHeightNm(observation),
  );
  return {
    distanceNm,
    side: distanceNm < maxBelowDistanceNm ? 'below' : getSide(bearingDeg),
  };
}
