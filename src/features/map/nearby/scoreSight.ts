import {calculateDistanceNm, RADIANS_PER_DEGREE} from '@/utils/geo';
import {METERS_PER_FOOT} from '@/utils/units';

import type {MapLabel} from '../labels/MapLabel';
import {getProminence, MAX_SIGHT_RANGE_NM} from './getProminence';
import {getHeightNm, getRelativeBearingDeg} from './locateSight';
import type {Observation} from './createObservation';

/** The horizon is 1.06 NM away per root foot of height. Haze hides most of that. */
const VISIBLE_NM_PER_ROOT_FT = 0.35;
/** The share of a summit's elevation that is taken to rise above its surroundings. */
const PEAK_RELIEF_RATIO = 0.3;
/** The weight of a feature straight behind. It is 1 straight ahead. */
const ASTERN_WEIGHT = 0.2;

function calculateVisibleRangeNm(label: MapLabel, heightFt: number): number {
  const reliefFt =
    label.kind === 'peak'
      ? (PEAK_RELIEF_RATIO * label.elevationM) / METERS_PER_FOOT
      : 0;
  return VISIBLE_NM_PER_ROOT_FT * Math.sqrt(heightFt + reliefFt);
}

/** Stays high until abeam, where side windows see best, and then falls. */
function weighBearing(relativeBearingDeg: number): number {
  const aheadRatio = Math.cos((relativeBearingDeg * RADIANS_PER_DEGREE) / 2);
  return ASTERN_WEIGHT + (1 - ASTERN_WEIGHT) * aheadRatio;
}

/** How much `label` is worth pointing out. 0 if it is not in view. */
export function scoreSight(label: MapLabel, observation: Observation): number {
  const prominence = getProminence(label);
  if (!prominence || observation.heightFt === 0) {
    return 0;
  }
  const rangeNm = Math.min(
    MAX_SIGHT_RANGE_NM,
    prominence.rangeNm,
    calculateVisibleRangeNm(label, observation.heightFt),
  );
  const slantDistanceNm = Math.hypot(
    calculateDistanceNm(observation.position, label.position),
    getHeightNm(observation),
  );
  if (slantDistanceNm >= rangeNm) {
    return 0;
  }
  const bearingDeg = getRelativeBearingDeg(label.position, observation) ?? 0;
  return (
    prominence.interest *
    (1 - slantDistanceNm / rangeNm) *
    weighBearing(bearingDeg)
  );
}
