import {useState} from 'react';

import type {LocationPermissionStatus} from '@/services/Permissions';
import {useServices} from '@/services/ServicesContext';

type RefusedStatus = Exclude<LocationPermissionStatus, 'granted'>;

/** A refusal opens the `LocationPermissionSheet` that receives `permissionSheetProps`. */
export function useLocationPermission() {
  const {permissions} = useServices();
  const [status, setStatus] = useState<RefusedStatus | null>(null);

  async function requestPermission(): Promise<boolean> {
    const result = await permissions.requestLocation();
    setStatus(result === 'granted' ? null : result);
    return result === 'granted';
  }

  return {
    requestPermission,
    permissionSheetProps: {status, onClose: () => setStatus(null)},
  };
}
