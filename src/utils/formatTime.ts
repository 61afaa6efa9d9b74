import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import {MINUTE_MS} from '@/constants/time';

dayjs.extend(utc);
dayjs.extend(timezone);

const UNKNOWN_TIME_TEXT = '--:--';

export function splitDuration(durationMs: number): {
  hours: number;
  minutes: number;
} {
  const totalMinutes = Math.round(durationMs / MINUTE_MS);
  return {hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60};
}

/** Hours and minutes, such as `0:43`. */
export function formatDuration(durationMs: number | null): string {
  if (durationMs === null) {
    return UNKNOWN_TIME_TEXT;
  }
  const {hours, minutes} = splitDuration(durationMs);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** `template` is a dayjs format string. */
export function formatLocalTime(
  timeMs: number | null,
  timeZone: string,
  template = 'HH:mm',
): string {
  return timeMs === null
    ? UNKNOWN_TIME_TEXT
    : dayjs(timeMs).tz(timeZone).format(template);
}
