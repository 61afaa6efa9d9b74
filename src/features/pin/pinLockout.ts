import {z} from 'zod';

import {MINUTE_MS, SECOND_MS} from '@/constants/time';

const FIRST_LOCKOUT_FAILURE_COUNT = 3;
const FIRST_LOCKOUT_MS = 30 * SECOND_MS;
const MAX_LOCKOUT_MS = 5 * MINUTE_MS;

export const pinFailuresSchema = z.object({
  count: z.int(),
  lastFailedAt: z.number(),
});
export type PinFailures = z.infer<typeof pinFailuresSchema>;

export const NO_PIN_FAILURES: PinFailures = {count: 0, lastFailedAt: 0};

/** The lockout doubles with each further failure, up to `MAX_LOCKOUT_MS`. */
export function calculateRemainingLockoutMs(
  {count, lastFailedAt}: PinFailures,
  timeMs: number,
): number {
  if (count < FIRST_LOCKOUT_FAILURE_COUNT) {
    return 0;
  }
  const lockoutMs = Math.min(
    MAX_LOCKOUT_MS,
    FIRST_LOCKOUT_MS * 2 ** (count - FIRST_LOCKOUT_FAILURE_COUNT),
  );
  // The absolute value keeps a clock that was set back from locking the operator out for hours.
  return Math.max(0, lockoutMs - Math.abs(timeMs - lastFailedAt));
}
