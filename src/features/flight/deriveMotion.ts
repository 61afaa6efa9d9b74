import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@/constants/time';
import type {NormalizedFix} from '@/models/FlightCheckpoint';
import {calculateBearingDeg, calculateDistanceNm} from '@/utils/geo';
import {METERS_PER_NM} from '@/utils/units';

import {FLYING_SPEED_KT, MOVING_SPEED_KT, SPEED_WINDOW_MS} from './thresholds';

/** A baseline of several seconds averages out position and timestamp jitter. */
const PREFERRED_BASELINE_MS = 5 * SECOND_MS;
/** The mean motion over a longer outage says nothing about the current one. */
const MAX_BASELINE_MS = 10 * MINUTE_MS;
const CORRECTION_DISTANCE_FRACTION = 0.8;

/** The displacement between two fixes that their accuracy alone can explain. */
export function calculateUncertaintyNm(
  from: NormalizedFix,
  to: NormalizedFix,
): number {
  return ((from.accuracyM ?? 0) + (to.accuracyM ?? 0)) / METERS_PER_NM;
}

/** A parked receiver can correct its position in one step, by more than its stated accuracy. */
function isPositionCorrection(
  fixes: NormalizedFix[],
  distanceNm: number,
  elapsedMs: number,
): boolean {
  return fixes
    .slice(1)
    .some(
      (fix, index) =>
        fix.t - fixes[index].t <= elapsedMs / 2 &&
        calculateDistanceNm(fixes[index], fix) >
          distanceNm * CORRECTION_DISTANCE_FRACTION,
    );
}

/** The mean motion from the first of `fixes` to the last. Null when it may be noise. */
function measureMotion(fixes: NormalizedFix[]) {
  const from = fixes[0];
  const to = fixes[fixes.length - 1];
  const elapsedMs = to.t - from.t;
  if (elapsedMs === 0) {
    return null;
  }
  const distanceNm = calculateDistanceNm(from, to);
  const speedKt = (distanceNm * HOUR_MS) / elapsedMs;
  const mayBeNoise =
    distanceNm <= calculateUncertaintyNm(from, to) ||
    isPositionCorrection(fixes, distanceNm, elapsedMs);
  return speedKt > MOVING_SPEED_KT && mayBeNoise
    ? null
    : {elapsedMs, speedKt, courseDeg: calculateBearingDeg(from, to)};
}

/**
 * Fills an unknown speed or course from `earlierFixes`, which are oldest first.
 * `wasSpeedReported` is true when the last of them had a reported speed above 0.
 */
export function deriveMotion(
  fix: NormalizedFix,
  earlierFixes: NormalizedFix[],
  wasSpeedReported: boolean,
): NormalizedFix {
  const baselineFixes = earlierFixes.filter(
    ({t}, index) =>
      fix.t - t <= PREFERRED_BASELINE_MS || index === earlierFixes.length - 1,
  );
  const measured = measureMotion([...baselineFixes, fix]);
  if (!measured) {
    return fix;
  }
  // Android reports an unknown speed or course as 0.
  const mayHaveStopped =
    wasSpeedReported && measured.elapsedMs > SPEED_WINDOW_MS;
  const isZeroUnknown = measured.speedKt > FLYING_SPEED_KT && !mayHaveStopped;
  const isUnknown = (value: number | null) =>
    value === null || (value === 0 && isZeroUnknown);
  const {speedKt, courseDeg} =
    measured.elapsedMs <= MAX_BASELINE_MS
      ? measured
      : {speedKt: null, courseDeg: null};
  return {
    ...fix,
    speedKt: isUnknown(fix.speedKt) ? speedKt : fix.speedKt,
    courseDeg: isUnknown(fix.courseDeg) ? courseDeg : fix.courseDeg,
  };
}
