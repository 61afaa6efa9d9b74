import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {logErrorAtom} from '@/atoms/diagnostics';
import {recoverRegionsAtom} from '@/atoms/regionsDownload';

import {useIsAppVisible} from './useIsAppVisible';

/** Checks installed packs and resumes interrupted downloads whenever the app becomes visible. */
export function useRegionRecovery(): void {
  const isAppVisible = useIsAppVisible();
  const recoverRegions = useSetAtom(recoverRegionsAtom);
  const logError = useSetAtom(logErrorAtom);

  useEffect(() => {
    if (isAppVisible) {
      recoverRegions().catch(error => logError('regions.recover', error));
    }
  }, [isAppVisible, logError, recoverRegions]);
}
