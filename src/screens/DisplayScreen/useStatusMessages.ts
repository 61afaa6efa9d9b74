import {useAtomValue} from 'jotai';
import type {LucideIcon} from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pointer from 'lucide-react-native/icons/pointer';
import Satellite from 'lucide-react-native/icons/satellite';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {match} from 'ts-pattern';

import {gpsStatusAtom} from '@/atoms/flightDisplay';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import type {Flight} from '@/models/Flight';
import type {BatteryStatus} from '@/services/Device';
import {useServices} from '@/services/ServicesContext';

const LOW_BATTERY_PERCENT = 20;
const GESTURE_HINT_DURATION_MS = 6000;

export interface StatusMessage {
  icon: LucideIcon;
  title: string;
  detail?: string;
  onOpenSettings?: () => void;
}

export function useStatusMessages(
  flight: Flight,
  battery: BatteryStatus,
): StatusMessage[] {
  const messages = [
    useGestureHint(flight.startedAt),
    useGpsMessage(),
    useBatteryMessage(battery),
  ];
  return messages.filter(message => message !== null);
}

/** Shown at Start only: after a restart, passengers would be the ones to read it. */
function useGestureHint(startedAt: number): StatusMessage | null {
  const {t} = useTranslation();
  const {clock} = useServices();
  const [isShown, setIsShown] = useState(
    () => clock.getTimeMs() - startedAt < GESTURE_HINT_DURATION_MS,
  );

  useEffect(
    () => clock.startTimeout(() => setIsShown(false), GESTURE_HINT_DURATION_MS),
    [clock],
  );

  return isShown
    ? {icon: Pointer, title: t('display.status.gestureHint')}
    : null;
}

function useBatteryMessage({
  levelPercent,
  isUnplugged,
}: BatteryStatus): StatusMessage | null {
  const {t} = useTranslation();
  const isLow =
    isUnplugged && levelPercent !== null && levelPercent <= LOW_BATTERY_PERCENT;
  return isLow
    ? {
        icon: BatteryLow,
        title: t('display.status.lowBattery', {levelPercent}),
        detail: t('display.status.lowBatteryDetail'),
      }
    : null;
}

function useGpsMessage(): StatusMessage | null {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const runAction = useGuardedAction();
  const openSettings = (open: () => Promise<void>) =>
    runAction('settings.open', open, t('common.openFailed'));

  return match(useAtomValue(gpsStatusAtom))
    .returnType<StatusMessage | null>()
    .with({kind: 'ok'}, () => null)
    .with({kind: 'acquiring'}, () => ({
      icon: Satellite,
      title: t('display.status.acquiring'),
    }))
    .with({kind: 'weak'}, () => ({
      icon: Satellite,
      title: t('display.status.weak'),
    }))
    .with({kind: 'no_signal'}, ({fixAgeMinutes}) => ({
      icon: LocateOff,
      title:
        fixAgeMinutes === null
          ? t('display.status.noSignal')
          : t('display.status.signalLost', {fixAgeMinutes}),
      detail: t('display.status.noSignalDetail'),
    }))
    .with({kind: 'no_hardware'}, () => ({
      icon: LocateOff,
      title: t('display.status.noSignal'),
      detail: t('display.status.noHardwareDetail'),
    }))
    .with({kind: 'services_off'}, () => ({
      icon: MapPinOff,
      title: t('display.status.servicesOff'),
      detail: t('display.status.positionUnavailable'),
      onOpenSettings: () =>
        openSettings(() => permissions.openLocationSettings()),
    }))
    .with({kind: 'no_permission'}, ({permission}) => ({
      icon: MapPinOff,
      title: t(`display.permission.${permission}.title`),
      detail: t('display.status.positionUnavailable'),
      onOpenSettings: () => openSettings(() => permissions.openAppSettings()),
    }))
    .exhaustive();
}
