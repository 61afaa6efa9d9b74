import {useCallback, useEffect, useRef} from 'react';

import {useServices} from '@/services/ServicesContext';

/** Calls `onIdle` after `timeoutMs`, and returns a function that restarts the timeout. */
export function useIdleTimeout(onIdle: () => void, timeoutMs: number) {
  const {clock} = useServices();
  const cancelTimeoutRef = useRef(() => {});

  const restartTimeout = useCallback(() => {
    cancelTimeoutRef.current();
    cancelTimeoutRef.current = clock.startTimeout(onIdle, timeoutMs);
  }, [clock, onIdle, timeoutMs]);

  useEffect(() => {
    restartTimeout();
    return () => cancelTimeoutRef.current();
  }, [restartTimeout]);

  return restartTimeout;
}
