import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useAtomValue, useSetAtom} from 'jotai';

import {refreshManifestAtom, regionSummariesAtom} from '@/atoms/regionsCatalog';
import {SECOND_MS} from '@/constants/time';
import {useIsAppVisible} from '@/hooks/useIsAppVisible';

export const MANIFEST_POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Fetches the manifest when the screen is shown, and polls while it fails or lacks a region. */
export function useManifestRefresh() {
  const refreshManifest = useSetAtom(refreshManifestAtom);
  const regions = useAtomValue(regionSummariesAtom);
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();
  const hasUnpublishedRegion = regions.some(
    ({state}) => state === 'not_published',
  );

  const {
    data: failure,
    isPending,
    refetch,
  } = useQuery({
    queryKey: ['manifestFailure'],
    // The failure is the query's data, because each poll would clear an error and hide its notice.
    queryFn: ({signal}) => refreshManifest(signal),
    enabled: isFocused && isAppVisible,
    gcTime: 0,
    refetchInterval: ({state}) =>
      state.data || hasUnpublishedRegion ? MANIFEST_POLL_INTERVAL_MS : false,
  });
  return {failure, isPending, refetch};
}
