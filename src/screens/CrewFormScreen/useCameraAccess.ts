import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useServices} from '@/services/ServicesContext';

export type CameraError = 'denied' | 'blocked' | 'unavailable';

export function useCameraAccess() {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const runAction = useGuardedAction();
  const [status, setStatus] = useState<'closed' | 'open' | CameraError>(
    'closed',
  );

  async function requestCamera() {
    const permission = await permissions.requestCamera();
    setStatus(permission === 'granted' ? 'open' : permission);
  }

  return {
    isOpen: status === 'open',
    error: status === 'open' || status === 'closed' ? null : status,
    openCamera: () =>
      runAction('camera.open', requestCamera, t('common.openFailed')),
    closeCamera: () => setStatus('closed'),
    reportUnavailable: () => setStatus('unavailable'),
  };
}
