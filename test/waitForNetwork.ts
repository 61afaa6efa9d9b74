import {setTimeout as waitRealTime} from 'node:timers/promises';

import {act} from '@testing-library/react-native';

const POLL_INTERVAL_MS = 20;
const MAX_POLL_COUNT = 1000;

/** Repeats a query until it succeeds. Under fake timers, `findBy` does not wait for real sockets. */
export async function waitForNetwork(getElement) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    try {
      return getElement();
    } catch {
      await act(async () => {
        await waitRealTime(POLL_INTERVAL_MS);
        // Enough for immediate timers, and too little for a request timeout.
        jest.advanceTimersByTime(1);
      });
    }
  }
  return getElement();
}
