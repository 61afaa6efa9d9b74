import {useSetAtom} from 'jotai';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {logErrorAtom} from '@/atoms/diagnostics';
import {showToast} from '@/components/showToast';

/**
 * Returns a function that runs a user's action and resolves to whether it succeeded.
 * A failure is logged under `operation` and shown in a toast.
 */
export function useGuardedAction() {
  const {t} = useTranslation();
  const logError = useSetAtom(logErrorAtom);

  return useCallback(
    async (
      operation: string,
      action: () => unknown,
      failureMessage: string = t('common.saveFailed'),
    ) => {
      try {
        await action();
        return true;
      } catch (error) {
        logError(operation, error);
        showToast(failureMessage);
        return false;
      }
    },
    [logError, t],
  );
}
