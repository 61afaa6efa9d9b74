import {atom, useAtomValue} from 'jotai';

import {flightMetricsAtom} from '@/atoms/flightDisplay';
import {MINUTE_MS} from '@/constants/time';
import {useLocalTime} from '@/hooks/useLocalTime';
import {formatLocalTime} from '@/utils/formatTime';

/** Rounded to the minute, so that the time zone conversion does not run per fix. */
const roundedArrivalTimeAtom = atom(get => {
  const {arrivalTimeMs} = get(flightMetricsAtom);
  return arrivalTimeMs === null
    ? null
    : Math.round(arrivalTimeMs / MINUTE_MS) * MINUTE_MS;
});

/** The estimated arrival time once there is one, and the destination's local time until then. */
export function useDestinationTime(timeZone: string): {
  kind: 'arrival' | 'local';
  time: string;
} {
  const arrivalTimeMs = useAtomValue(roundedArrivalTimeAtom);
  const localTime = useLocalTime(timeZone);
  return arrivalTimeMs === null
    ? {kind: 'local', time: localTime}
    : {kind: 'arrival', time: formatLocalTime(arrivalTimeMs, timeZone)};
}
