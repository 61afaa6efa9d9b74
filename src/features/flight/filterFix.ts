import {mean} from 'd3-array';

import {HOUR_MS} from '@/constants/time';
import type {NormalizedFix} from '@/models/FlightCheckpoint';
import type {PositionFix} from '@/models/PositionFix';
import {calculateDistanceNm} from '@/utils/geo';

import {calculateUncertaintyNm, deriveMotion} from './deriveMotion';
import {isSpeedAbove} from './fixConditions';
import {normalizeFix} from './normalizeFix';
import {
  CONFIRMATION_FIX_COUNT,
  MAX_PLAUSIBLE_SPEED_KT,
  SPEED_WINDOW_MS,
} from './thresholds';

const SMOOTHING_FIX_COUNT = 5;
/** Allows for timestamp jitter between fixes that are a fraction of a second apart. */
const JUMP_TOLERANCE_NM = 0.1;

/** Both lists are oldest first. */
export interface FixFilter {
  /** The last one is the reference that the next fix must agree with. */
  acceptedFixes: NormalizedFix[];
  /** Consecutive dropped fixes that agree with each other. */
  candidateFixes: NormalizedFix[];
  /** Whether the receiver itself gave the reference fix a speed above 0. */
  wasSpeedReported: boolean;
}

interface FilterResult {
  filter: FixFilter;
  /** Has the smoothed speed. Null when the fix was dropped. */
  fix: NormalizedFix | null;
}

export const EMPTY_FIX_FILTER: FixFilter = {
  acceptedFixes: [],
  candidateFixes: [],
  wasSpeedReported: false,
};

function canFollow(fix: NormalizedFix, earlierFixes: NormalizedFix[]): boolean {
  const reference = earlierFixes.at(-1);
  if (reference === undefined) {
    return true;
  }
  const elapsedMs = fix.t - reference.t;
  const maxDistanceNm =
    (MAX_PLAUSIBLE_SPEED_KT * elapsedMs) / HOUR_MS +
    calculateUncertaintyNm(reference, fix) +
    JUMP_TOLERANCE_NM;
  return elapsedMs > 0 && calculateDistanceNm(reference, fix) <= maxDistanceNm;
}

function acceptFix(
  fix: NormalizedFix,
  {acceptedFixes: earlierFixes, wasSpeedReported}: FixFilter,
): FilterResult {
  const completedFix = deriveMotion(fix, earlierFixes, wasSpeedReported);
  const acceptedFixes = [...earlierFixes, completedFix].slice(
    -SMOOTHING_FIX_COUNT,
  );
  const recentFixes = acceptedFixes.filter(
    ({t}) => fix.t - t <= SPEED_WINDOW_MS,
  );
  const speedKt = mean(recentFixes, recent => recent.speedKt) ?? null;
  return {
    filter: {
      acceptedFixes,
      candidateFixes: [],
      wasSpeedReported: isSpeedAbove(fix, 0),
    },
    fix: {...completedFix, speedKt},
  };
}

/** Drops a fix that is invalid, cached from before `startedAt`, out of order or an impossible jump. */
export function filterFix(
  filter: FixFilter,
  positionFix: PositionFix,
  startedAt: number,
): FilterResult {
  const fix = normalizeFix(positionFix);
  if (fix === null) {
    return {filter, fix: null};
  }
  const isCached = filter.acceptedFixes.length === 0 && fix.t < startedAt;
  if (!isCached && canFollow(fix, filter.acceptedFixes)) {
    return acceptFix(fix, filter);
  }
  // Fixes that agree with each other show that the reference, or the device's clock, is wrong.
  const agreeingFixes = canFollow(fix, filter.candidateFixes)
    ? filter.candidateFixes
    : [];
  const candidateFixes = [...agreeingFixes, fix];
  return candidateFixes.length === CONFIRMATION_FIX_COUNT
    ? acceptFix(fix, {...filter, acceptedFixes: agreeingFixes})
    : {filter: {...filter, candidateFixes}, fix: null};
}
