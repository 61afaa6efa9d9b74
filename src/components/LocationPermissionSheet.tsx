import {useTranslation} from 'react-i18next';

import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {LocationPermissionStatus} from '@/services/Permissions';
import {useServices} from '@/services/ServicesContext';

import {ConfirmSheet} from './ConfirmSheet';

interface Props {
  /** The sheet is hidden for null and for `granted`. */
  status: LocationPermissionStatus | null;
  onClose: () => void;
}

export function LocationPermissionSheet({status, onClose}: Props) {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const runAction = useGuardedAction();

  if (status === null || status === 'granted') {
    return null;
  }
  return (
    <ConfirmSheet
      isVisible
      title={t(`display.permission.${status}.title`)}
      message={t(`display.permission.${status}.message`)}
      confirmLabel={t('common.openSettings')}
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        runAction(
          'settings.open',
          () => permissions.openAppSettings(),
          t('common.openFailed'),
        );
      }}
    />
  );
}
