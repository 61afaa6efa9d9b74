import {HOUR_MS} from '@/constants/time';

import {calculateRemainingLockoutMs} from './pinLockout';

it.each([
  [2, 0],
  [3, 30_000],
  [4, 60_000],
  [50, 300_000],
])('locks out after %i failures for %i ms', (count, expectedMs) => {
  expect(calculateRemainingLockoutMs({count, lastFailedAt: 0}, 0)).toBe(
    expectedMs,
  );
});

it('counts down from the last failure', () => {
  expect(
    calculateRemainingLockoutMs({count: 3, lastFailedAt: 1000}, 21_000),
  ).toBe(10_000);
});

it('does not extend the lockout when the clock is set back', () => {
  expect(
    calculateRemainingLockoutMs({count: 3, lastFailedAt: HOUR_MS}, 0),
  ).toBe(0);
});
