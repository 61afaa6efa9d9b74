import {useSetAtom} from 'jotai';
import {useEffect} from 'react';

import {logErrorAtom} from '@/atoms/diagnostics';
import {removeUnusedImages} from '@/features/images/imageFiles';
import {useServices} from '@/services/ServicesContext';

/** When the calling form closes, removes the images that it replaced, deleted or never saved. */
export function useImageCleanup(): void {
  const services = useServices();
  const logError = useSetAtom(logErrorAtom);

  useEffect(
    () => () => {
      removeUnusedImages(services).catch(error =>
        logError('images.removeUnused', error),
      );
    },
    [logError, services],
  );
}
