import {MINUTE_MS} from '@/constants/time';

import {convertToTimeZone} from './convertToTimeZone';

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
  const localTime =
    timeMs === null ? null : convertToTimeZone(timeMs, timeZone);
  return localTime?.format(template) ?? UNKNOWN_TIME_TEXT;
}
