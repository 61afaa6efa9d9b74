import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@/constants/time';
import type {NormalizedFix} from '@/models/FlightCheckpoint';
import {calculateBearingDeg, calculateDistanceNm} from '@/utils/geo';
import {METERS_PER_NM} from '@/utils/units';

import {FLYING_SPEED_KT, MOVING_SPEED_KT, SPEED_WINDOW_MS} from './thresholds';

/** A baseline of several seconds averages out position and timestamp jitter. */
const PREFERRED_BASELINE_MS = 5 * SECOND_MS;
const MAX_BASELINE_MS = 10 * MINUTE_MS;

/** The displacement between two fixes that their accuracy alone can explain. */
export function calculateUncertaintyNm(
  from: NormalizedFix,
  to: NormalizedFix,
): number {
  return ((from.accuracyM ?? 0) + (to.accuracyM ?? 0)) / METERS_PER_NM;
}

function measureMotion(from: NormalizedFix, to: NormalizedFix) {
  const elapsedMs = to.t - from.t;
  const distanceNm = calculateDistanceNm(from, to);
  const speedKt = (distanceNm * HOUR_MS) / elapsedMs;
  const mayBeNoise =
    speedKt > MOVING_SPEED_KT && distanceNm <= calculateUncertaintyNm(from, to);
  return mayBeNoise || elapsedMs > MAX_BASELINE_MS
    ? null
    : {elapsedMs, speedKt, courseDeg: calculateBearingDeg(from, to)};
}

/** Fills an unknown speed or course from `earlierFixes`, which are oldest first. */
export function deriveMotion(
  fix: NormalizedFix,
  earlierFixes: NormalizedFix[],
): NormalizedFix {
  const baseFix =
    earlierFixes.find(({t}) => fix.t - t <= PREFERRED_BASELINE_MS) ??
    earlierFixes.at(-1);
  const measured = baseFix && measureMotion(baseFix, fix);
  if (!measured) {
    return fix;
  }
  // Android reports an unknown speed or course as 0.
  const isZeroUnknown =
    measured.speedKt > FLYING_SPEED_KT && measured.elapsedMs <= SPEED_WINDOW_MS;
  const isUnknown = (value: number | null) =>
    value === null || (value === 0 && isZeroUnknown);
  return {
    ...fix,
    speedKt: isUnknown(fix.speedKt) ? measured.speedKt : fix.speedKt,
    courseDeg: isUnknown(fix.courseDeg) ? measured.courseDeg : fix.courseDeg,
  };
}
