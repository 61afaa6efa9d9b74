import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {dispatchFlightActionAtom} from '@/atoms/flight';
import {stopSpeechAtom} from '@/atoms/speech';
import {SECOND_MS} from '@/constants/time';
import type {PageOptions} from '@/features/flight/flightState';
import {useServices} from '@/services/ServicesContext';

import {useGpsWatch} from './useGpsWatch';

const TICK_INTERVAL_MS = SECOND_MS;

/** Runs the active flight while the caller is mounted, without re-rendering it per fix. */
export function useFlightTracking({
  hasCrewPage,
  hasArrivalPicture,
}: PageOptions): void {
  const {clock} = useServices();
  const dispatch = useSetAtom(dispatchFlightActionAtom);
  const stopSpeech = useSetAtom(stopSpeechAtom);

  useEffect(() => {
    const pageOptions = {hasCrewPage, hasArrivalPicture};
    dispatch({type: 'page_options_changed', pageOptions});
  }, [dispatch, hasArrivalPicture, hasCrewPage]);

  useEffect(
    () =>
      clock.startInterval(
        () => dispatch({type: 'clock_ticked'}),
        TICK_INTERVAL_MS,
      ),
    [clock, dispatch],
  );

  useEffect(() => stopSpeech, [stopSpeech]);

  useGpsWatch();
}
