import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {logErrorAtom} from '@/atoms/diagnostics';
import {settingsAtom} from '@/atoms/settings';
import {useIsAppVisible} from '@/hooks/useIsAppVisible';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useServices} from '@/services/ServicesContext';

/** Keeps the screen awake, and dims it on battery, while the app is visible. */
export function useScreenControl(isUnplugged: boolean): void {
  const {screenControl} = useServices();
  const {dimLevelPercent} = useAtomValue(settingsAtom);
  const logError = useSetAtom(logErrorAtom);
  const isAppVisible = useIsAppVisible();
  const isDimmed = isAppVisible && isUnplugged;

  useKeepAwake(isAppVisible);

  useEffect(() => {
    if (isDimmed) {
      screenControl
        .setBrightness(dimLevelPercent)
        .catch(error => logError('brightness.set', error));
    }
  }, [dimLevelPercent, isDimmed, logError, screenControl]);

  // Separate from the effect above, so that a change of level does not flash the original one.
  useEffect(() => {
    if (isDimmed) {
      return () => {
        screenControl
          .restoreBrightness()
          .catch(error => logError('brightness.restore', error));
      };
    }
  }, [isDimmed, logError, screenControl]);
}
