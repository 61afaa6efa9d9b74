import dayjs, {type Dayjs} from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(timezone);

/**
 * Hermes accepts only the zone names that the operating system lists. These
 * newer names map to an older zone with the same current rules.
 */
const OLDER_TIME_ZONES: Partial<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Qostanay': 'Asia/Aqtobe',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** iOS lists none of these zones. Their sign is inverted: Etc/GMT+5 is UTC-5. */
const FIXED_OFFSET_PATTERN = /^Etc\/GMT([+-]\d+)?$/;

/** Returns null when the device does not know `timeZone`. */
export function convertToTimeZone(
  timeMs: number,
  timeZone: string,
): Dayjs | null {
  const fixedOffset = FIXED_OFFSET_PATTERN.exec(timeZone);
  if (fixedOffset) {
    return dayjs(timeMs).utcOffset(-60 * Number(fixedOffset[1] ?? 0));
  }
  try {
    return dayjs(timeMs).tz(timeZone);
  } catch {
    const olderTimeZone = OLDER_TIME_ZONES[timeZone];
    return olderTimeZone ? convertToTimeZone(timeMs, olderTimeZone) : null;
  }
}
