import {useSetAtom} from 'jotai';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {logErrorAtom} from '@/atoms/diagnostics';

import {Button} from './Button';
import {StateMessage} from './StateMessage';

/** Resetting remounts the navigator, so an active flight reopens behind its PIN. */
export function AppErrorBoundary({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const logError = useSetAtom(logErrorAtom);
  return (
    <ErrorBoundary
      onError={error => logError('app.render', error)}
      fallbackRender={({resetErrorBoundary}) => (
        <View className="flex-1 bg-white">
          <StateMessage
            icon={TriangleAlert}
            title={t('common.crash.title')}
            message={t('common.crash.message')}>
            <Button
              label={t('common.crash.action')}
              onPress={resetErrorBoundary}
            />
          </StateMessage>
        </View>
      )}>
      {children}
    </ErrorBoundary>
  );
}
