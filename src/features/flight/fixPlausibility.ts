import {HOUR_MS, SECOND_MS} from '@/constants/time';
import type {NormalizedFix} from '@/models/FlightCheckpoint';
import {calculateDistanceNm} from '@/utils/geo';

import {calculateUncertaintyNm} from './deriveMotion';
import {MAX_PLAUSIBLE_SPEED_KT} from './thresholds';

/** Allows for timestamp jitter between fixes that are a fraction of a second apart. */
const JUMP_TOLERANCE_NM = 0.1;
const MAX_ACCELERATION_KT_PER_S = 50;
const MAX_CLIMB_FT_PER_S = 200;
/** A position that stays the same for longer is a standstill. */
const MAX_STALE_DURATION_MS = 10 * SECOND_MS;

function isPositionJump(from: NormalizedFix, to: NormalizedFix): boolean {
  const maxDistanceNm =
    (MAX_PLAUSIBLE_SPEED_KT * (to.t - from.t)) / HOUR_MS +
    calculateUncertaintyNm(from, to) +
    JUMP_TOLERANCE_NM;
  return calculateDistanceNm(from, to) > maxDistanceNm;
}

/** Either error alone is harmless. Together they would count as a take-off. */
function isSpeedAndAltitudeSpike(
  from: NormalizedFix,
  to: NormalizedFix,
): boolean {
  const elapsedS = (to.t - from.t) / SECOND_MS;
  const calculateRate = (start: number | null, end: number | null) =>
    start === null || end === null ? 0 : (end - start) / elapsedS;
  return (
    calculateRate(from.speedKt, to.speedKt) > MAX_ACCELERATION_KT_PER_S &&
    calculateRate(from.altitudeFt, to.altitudeFt) > MAX_CLIMB_FT_PER_S
  );
}

/** Whether an aircraft can get from the last of `earlierFixes` to `fix`. */
export function canFollow(
  fix: NormalizedFix,
  earlierFixes: NormalizedFix[],
): boolean {
  const reference = earlierFixes.at(-1);
  return (
    reference === undefined ||
    (fix.t > reference.t &&
      !isPositionJump(reference, fix) &&
      !isSpeedAndAltitudeSpike(reference, fix))
  );
}

/** A source without speed can repeat a moving aircraft's last position under a new timestamp. */
export function isStaleRepeat(
  fix: NormalizedFix,
  earlierFixes: NormalizedFix[],
): boolean {
  if (fix.speedKt !== null || earlierFixes.length < 2) {
    return false;
  }
  const [previous, reference] = earlierFixes.slice(-2);
  return (
    calculateDistanceNm(previous, reference) > 0 &&
    calculateDistanceNm(reference, fix) === 0 &&
    fix.t - reference.t < MAX_STALE_DURATION_MS
  );
}
