import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';

import {SECOND_MS} from '@/constants/time';
import {useServices} from '@/services/ServicesContext';

import {useIsAppVisible} from './useIsAppVisible';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** Undefined until the first reading. Refreshes only while the calling screen is shown. */
export function useFreeBytes(): number | undefined {
  const {fileStore} = useServices();
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();

  return useQuery({
    queryKey: ['freeBytes'],
    queryFn: () => fileStore.getFreeBytes(),
    enabled: isFocused && isAppVisible,
    refetchInterval: REFRESH_INTERVAL_MS,
  }).data;
}
