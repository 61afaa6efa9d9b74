import {useEffect, useState} from 'react';

import type {BatteryStatus} from '@/services/Device';
import {useServices} from '@/services/ServicesContext';

export function useBatteryStatus(): BatteryStatus {
  const {device} = useServices();
  const [status, setStatus] = useState<BatteryStatus>({
    levelPercent: null,
    isUnplugged: false,
  });

  useEffect(() => device.watchBattery(setStatus), [device]);

  return status;
}
