import {useEffect, useState} from 'react';

import {ROTATION_INTERVAL_MS} from '@/features/flight/selectPage';
import {useServices} from '@/services/ServicesContext';

/** Steps through all groups within one turn of a page in the Auto rotation. */
export function useGroupIndex(groupCount: number): number {
  const {clock} = useServices();
  const [stepCount, setStepCount] = useState(0);

  useEffect(() => {
    if (groupCount === 1) {
      return undefined;
    }
    return clock.startInterval(
      () => setStepCount(count => count + 1),
      ROTATION_INTERVAL_MS / groupCount,
    );
  }, [clock, groupCount]);

  return stepCount % groupCount;
}
