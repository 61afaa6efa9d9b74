import {useAtom} from 'jotai';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';

import {errorLogAtom} from '@/atoms/diagnostics';
import {settingsAtom} from '@/atoms/settings';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useServices} from '@/services/ServicesContext';

export function useDiagnostics() {
  const {t} = useTranslation();
  const {device, sharing} = useServices();
  const [settings, setSettings] = useAtom(settingsAtom);
  const [errorLog, setErrorLog] = useAtom(errorLogAtom);
  const runAction = useGuardedAction();

  function setEnabled(diagnostics: boolean) {
    runAction('settings.save', () => {
      if (!diagnostics) {
        setErrorLog([]);
      }
      setSettings({diagnostics});
    });
  }

  function shareLog() {
    const title = t('settings.diagnostics.subject', {
      version: device.appVersion,
    });
    const lines = errorLog.map(
      ({loggedAt, operation, errorName}) =>
        `${new Date(loggedAt).toISOString()} ${operation} ${errorName}`,
    );
    const text = [title, `${Platform.OS} ${Platform.Version}`, ...lines].join(
      '\n',
    );
    runAction(
      'diagnostics.share',
      () => sharing.shareText(title, text),
      t('common.openFailed'),
    );
  }

  return {
    isEnabled: settings.diagnostics,
    errorCount: errorLog.length,
    setEnabled,
    shareLog,
  };
}
