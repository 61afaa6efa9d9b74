import type {PastFlight} from '@/models/Flight';
import {formatLocalTime} from '@/utils/formatTime';

export function getFlightOutcome({arrivedAt, flownDistanceNm}: PastFlight) {
  if (arrivedAt !== null) {
    return 'arrived';
  }
  return flownDistanceNm > 0 ? 'ended_early' : 'not_flown';
}

/** The date at the origin. `template` is a dayjs format string. */
export function formatFlightDate(flight: PastFlight, template: string): string {
  return formatLocalTime(flight.startedAt, flight.origin.timeZone, template);
}
