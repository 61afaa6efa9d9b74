import type {NormalizedFix} from '@/models/FlightCheckpoint';
import type {PositionFix} from '@/models/PositionFix';
import {KNOTS_PER_METER_PER_SECOND, METERS_PER_FOOT} from '@/utils/units';

import {MAX_PLAUSIBLE_SPEED_KT} from './thresholds';

const MIN_PLAUSIBLE_ALTITUDE_FT = -3000;
const MAX_PLAUSIBLE_ALTITUDE_FT = 70_000;
const MAX_PLAUSIBLE_TIMESTAMP_MS = Date.UTC(3000, 0);

function keepInRange(value: number | null, min: number, max: number) {
  return value !== null && value >= min && value <= max ? value : null;
}

/**
 * Converts to feet and knots. Returns null when the time or position is invalid.
 * Any other invalid value, such as the -1 that iOS reports, becomes unknown.
 */
export function normalizeFix(fix: PositionFix): NormalizedFix | null {
  const t = keepInRange(fix.t, 0, MAX_PLAUSIBLE_TIMESTAMP_MS);
  const lat = keepInRange(fix.lat, -90, 90);
  const lon = keepInRange(fix.lon, -180, 180);
  if (t === null || lat === null || lon === null) {
    return null;
  }
  return {
    t,
    lat,
    lon,
    altitudeFt: keepInRange(
      fix.altM === null ? null : fix.altM / METERS_PER_FOOT,
      MIN_PLAUSIBLE_ALTITUDE_FT,
      MAX_PLAUSIBLE_ALTITUDE_FT,
    ),
    speedKt: keepInRange(
      fix.speedMs === null ? null : fix.speedMs * KNOTS_PER_METER_PER_SECOND,
      0,
      MAX_PLAUSIBLE_SPEED_KT,
    ),
    courseDeg: keepInRange(fix.courseDeg, 0, 360),
    accuracyM: keepInRange(fix.hAccM, 0, Number.MAX_SAFE_INTEGER),
  };
}
