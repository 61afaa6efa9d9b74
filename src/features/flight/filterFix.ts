import {mean} from 'd3-array';

import type {NormalizedFix} from '@/models/FlightCheckpoint';
import type {PositionFix} from '@/models/PositionFix';

import {deriveMotion} from './deriveMotion';
import {isSpeedAbove} from './fixConditions';
import {canFollow, isStaleRepeat} from './fixPlausibility';
import {normalizeFix} from './normalizeFix';
import {CONFIRMATION_FIX_COUNT, SPEED_WINDOW_MS} from './thresholds';

const SMOOTHING_FIX_COUNT = 5;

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

/** Drops a fix that is invalid, stale, cached from before `startedAt`, out of order or an impossible jump. */
export function filterFix(
  filter: FixFilter,
  positionFix: PositionFix,
  startedAt: number,
): FilterResult {
  const fix = normalizeFix(positionFix);
  if (fix === null || isStaleRepeat(fix, filter.acceptedFixes)) {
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
