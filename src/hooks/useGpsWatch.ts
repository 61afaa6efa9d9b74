import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {dispatchFlightActionAtom} from '@/atoms/flight';
import {
  checkGpsAccessAtom,
  gpsAccessAtom,
  gpsWatchStartedAtAtom,
  pollGpsAccessAtom,
} from '@/atoms/gpsAccess';
import {GPS_ACCESS_CHECK_INTERVAL_MS} from '@/features/flight/getGpsStatus';
import {useServices} from '@/services/ServicesContext';

import {useIsAppVisible} from './useIsAppVisible';

/** The system sends no event when the permission or the location switch changes, so both are polled. */
function useGpsAccess(isAppVisible: boolean) {
  const {clock} = useServices();
  const checkAccess = useSetAtom(checkGpsAccessAtom);
  const pollAccess = useSetAtom(pollGpsAccessAtom);

  useEffect(() => {
    if (isAppVisible) {
      void checkAccess();
      return clock.startInterval(pollAccess, GPS_ACCESS_CHECK_INTERVAL_MS);
    }
  }, [checkAccess, clock, isAppVisible, pollAccess]);

  return useAtomValue(gpsAccessAtom);
}

/** Feeds fixes to the active flight while the app is visible and has the permission. */
export function useGpsWatch(): void {
  const {clock, locationSource} = useServices();
  const dispatch = useSetAtom(dispatchFlightActionAtom);
  const setWatchStartedAt = useSetAtom(gpsWatchStartedAtAtom);
  const isAppVisible = useIsAppVisible();
  const {permission, availability} = useGpsAccess(isAppVisible);
  const canWatch = isAppVisible && permission === 'granted';

  useEffect(() => {
    if (!canWatch) {
      return;
    }
    setWatchStartedAt(clock.getTimeMs());
    const stopWatch = locationSource.watchFixes(fix =>
      dispatch({type: 'fix_received', fix}),
    );
    return () => {
      stopWatch();
      setWatchStartedAt(null);
    };
    // `availability` is a dependency because a watch started with location services off never recovers.
  }, [
    availability,
    canWatch,
    clock,
    dispatch,
    locationSource,
    setWatchStartedAt,
  ]);
}
