import {getDisplayCity} from '@/features/airports/getDisplayCity';
import type {PastFlight} from '@/models/Flight';
import {formatLocalTime} from '@/utils/formatTime';

export function getFlightOutcome({arrivedAt, flownDistanceNm}: PastFlight) {
  if (arrivedAt !== null) {
    return 'arrived';
  }
  return flownDistanceNm > 0 ? 'ended_early' : 'not_flown';
}

export function getRouteCities({origin, destination}: PastFlight) {
  return {
    origin: getDisplayCity(origin),
    destination: getDisplayCity(destination),
  };
}

/** The date at the origin. `template` is a dayjs format string. */
export function formatFlightDate(flight: PastFlight, template: string): string {
  return formatLocalTime(flight.startedAt, flight.origin.timeZone, template);
}
