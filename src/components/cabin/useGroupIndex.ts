import {useEffect, useState} from 'react';

import {SECOND_MS} from '@/constants/time';
import {useServices} from '@/services/ServicesContext';

const PAGE_DURATION_MS = 20 * SECOND_MS;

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
      PAGE_DURATION_MS / groupCount,
    );
  }, [clock, groupCount]);

  return stepCount % groupCount;
}
