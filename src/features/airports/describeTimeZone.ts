import {i18n} from '@/i18n';
import {formatLocalTime} from '@/utils/formatTime';

/** The database gives these zones to platforms outside territorial waters. */
const NAUTICAL_ZONE_PREFIX = 'Etc/';

/** `America/Indiana/Tell_City` has the name "Tell City" and the area "Indiana, America". */
export function describeTimeZone(timeZone: string) {
  if (timeZone.startsWith(NAUTICAL_ZONE_PREFIX)) {
    return {name: i18n.t('airports.timeZone.nautical'), area: ''};
  }
  const [name, ...areas] = timeZone.replace(/_/g, ' ').split('/').reverse();
  return {name, area: areas.join(', ')};
}

/** The offset at `timeMs`, such as `UTC−05:00`. */
export function formatUtcOffset(timeMs: number, timeZone: string): string {
  return formatLocalTime(timeMs, timeZone, '[UTC]Z').replace('UTC-', 'UTC−');
}
