import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  NO_SIGNAL_TIMEOUT_MS,
  WEAK_ACCURACY_M,
} from '@/features/flight/getGpsStatus';
import {useGuardedAction} from '@/hooks/useGuardedAction';
import {useLocationPermission} from '@/hooks/useLocationPermission';
import type {PositionFix} from '@/models/PositionFix';
import {useServices} from '@/services/ServicesContext';

type Status = 'idle' | 'waiting' | 'timeout' | 'services_off' | 'no_hardware';

/** `requestPosition` watches the receiver until it delivers one fresh, accurate fix. */
export function useCurrentPosition(onFix: (fix: PositionFix) => void) {
  const {t} = useTranslation();
  const {clock, locationSource, permissions} = useServices();
  const runAction = useGuardedAction();
  const {requestPermission, permissionSheetProps} = useLocationPermission();
  const [status, setStatus] = useState<Status>('idle');

  const handleFix = useEffectEvent((fix: PositionFix) => {
    // A receiver's first fix can be a cached one from another location.
    const isFresh = clock.getTimeMs() - fix.t <= NO_SIGNAL_TIMEOUT_MS;
    if (isFresh && (fix.hAccM ?? 0) <= WEAK_ACCURACY_M) {
      setStatus('idle');
      onFix(fix);
    }
  });

  useEffect(() => {
    if (status !== 'waiting') {
      return;
    }
    const stopWatch = locationSource.watchFixes(fix => handleFix(fix));
    const cancelTimeout = clock.startTimeout(
      () => setStatus('timeout'),
      NO_SIGNAL_TIMEOUT_MS,
    );
    return () => {
      stopWatch();
      cancelTimeout();
    };
  }, [clock, locationSource, status]);

  async function startWaiting() {
    if (await requestPermission()) {
      const availability = await locationSource.getAvailability();
      setStatus(availability === 'available' ? 'waiting' : availability);
    }
  }

  return {
    status,
    permissionSheetProps,
    requestPosition: () =>
      runAction(
        'airport.locate',
        startWaiting,
        t('airports.currentPosition.failed'),
      ),
    cancelRequest: () => setStatus('idle'),
    openLocationSettings: () =>
      runAction(
        'settings.open',
        () => permissions.openLocationSettings(),
        t('common.openFailed'),
      ),
  };
}
