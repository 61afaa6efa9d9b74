import {useState} from 'react';

import type {LocationPermissionStatus} from '@/services/Permissions';
import {useServices} from '@/services/ServicesContext';

/** A refusal opens the `LocationPermissionSheet` that receives `permissionSheetProps`. */
export function useLocationPermission() {
  const {permissions} = useServices();
  const [status, setStatus] = useState<LocationPermissionStatus | null>(null);

  async function requestPermission(): Promise<boolean> {
    const result = await permissions.requestLocation();
    setStatus(result);
    return result === 'granted';
  }

  return {
    requestPermission,
    permissionSheetProps: {status, onClose: () => setStatus(null)},
  };
}
