import {useCallback, useEffect, useRef} from 'react';

import {MINUTE_MS} from '@/constants/time';
import {useServices} from '@/services/ServicesContext';

/** A prompt that a passenger opened, or a menu that was left unlocked, closes by itself. */
const IDLE_TIMEOUT_MS = MINUTE_MS;

/** Calls `onIdle` after the timeout, and returns a function that restarts it. */
export function useIdleTimeout(onIdle: () => void) {
  const {clock} = useServices();
  const cancelTimeoutRef = useRef(() => {});

  const restartTimeout = useCallback(() => {
    cancelTimeoutRef.current();
    cancelTimeoutRef.current = clock.startTimeout(onIdle, IDLE_TIMEOUT_MS);
  }, [clock, onIdle]);

  useEffect(() => {
    restartTimeout();
    return () => cancelTimeoutRef.current();
  }, [restartTimeout]);

  return restartTimeout;
}
