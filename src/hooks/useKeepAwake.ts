import {useEffect} from 'react';

import {useServices} from '@/services/ServicesContext';

export function useKeepAwake(isEnabled: boolean): void {
  const {screenControl} = useServices();
  useEffect(() => {
    if (isEnabled) {
      screenControl.setKeepAwake(true);
      return () => screenControl.setKeepAwake(false);
    }
  }, [isEnabled, screenControl]);
}
