import {setTimeout as waitRealTime} from 'node:timers/promises';

import {act} from '@testing-library/react-native';

import {advanceTime} from './renderApp';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 1500;

/** Repeats a query until it succeeds. Under fake timers, `findBy` does not wait for real sockets. */
export async function waitForNetwork(getElement) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    try {
      return getElement();
    } catch {
      await act(() => waitRealTime(POLL_INTERVAL_MS));
      await advanceTime(0);
    }
  }
  return getElement();
}
