import {atom} from 'jotai';

import {MINUTE_MS} from '@/constants/time';

import {flightClockMsAtom, flightStateAtom} from './flightState';

/**
 * The time of the latest fix plus the time since it arrived, or the clock's
 * time before the first fix. It changes once a minute.
 */
export const sunTimeMsAtom = atom(get => {
  const state = get(flightStateAtom);
  const clockOffsetMs =
    state?.fix && state.fixReceivedAt !== null
      ? state.fix.t - state.fixReceivedAt
      : 0;
  const timeMs = get(flightClockMsAtom) + clockOffsetMs;
  return Math.floor(timeMs / MINUTE_MS) * MINUTE_MS;
});
