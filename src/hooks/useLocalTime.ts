import {useMemo} from 'react';

import {SECOND_MS} from '@/constants/time';
import {formatLocalTime} from '@/utils/formatTime';

import {useCurrentTimeMs} from './useCurrentTimeMs';

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** The current clock time in `timeZone`, such as `15:25`. */
export function useLocalTime(timeZone: string): string {
  const timeMs = useCurrentTimeMs(REFRESH_INTERVAL_MS);
  return useMemo(() => formatLocalTime(timeMs, timeZone), [timeMs, timeZone]);
}
