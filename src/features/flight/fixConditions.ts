import type {NormalizedFix} from '@/models/FlightCheckpoint';

import type {FlightState} from './flightState';
import {CONFIRMATION_FIX_COUNT} from './thresholds';

// An unknown speed satisfies none of the speed conditions.
type Motion = Pick<NormalizedFix, 'speedKt'>;

export function isSpeedAbove({speedKt}: Motion, limitKt: number): boolean {
  return speedKt !== null && speedKt > limitKt;
}

export function isSpeedBelow({speedKt}: Motion, limitKt: number): boolean {
  return speedKt !== null && speedKt < limitKt;
}

export function isSpeedAtMost({speedKt}: Motion, limitKt: number): boolean {
  return speedKt !== null && speedKt <= limitKt;
}

/** Whether enough consecutive fixes, with their unsmoothed speeds, meet `condition`. */
export function isSustained(
  {filter}: FlightState,
  condition: (fix: NormalizedFix) => boolean,
): boolean {
  const fixes = filter.acceptedFixes.slice(-CONFIRMATION_FIX_COUNT);
  return fixes.length === CONFIRMATION_FIX_COUNT && fixes.every(condition);
}
