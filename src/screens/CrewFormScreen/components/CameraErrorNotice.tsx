import CameraOff from 'lucide-react-native/icons/camera-off';
import {useTranslation} from 'react-i18next';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useServices} from '@/services/ServicesContext';

import type {CameraError} from '../useCameraAccess';

interface Props {
  error: CameraError;
  onRetry: () => void;
}

export function CameraErrorNotice({error, onRetry}: Props) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const runAction = useGuardedAction();

  function openSettings() {
    runAction(
      'camera.openSettings',
      () => permissions.openAppSettings(),
      t('common.openFailed'),
    );
  }

  return (
    <Notice
      tone="error"
      icon={CameraOff}
      title={t(`crew.camera.${error}.title`)}
      message={t(`crew.camera.${error}.message`)}>
      {error !== 'unavailable' && (
        <Button
          label={t(`crew.camera.${error}.action`)}
          size="small"
          onPress={error === 'blocked' ? openSettings : onRetry}
        />
      )}
    </Notice>
  );
}
