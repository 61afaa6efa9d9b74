import {useEffect, useState} from 'react';

import {useServices} from '@/services/ServicesContext';

/** Re-renders the caller every `intervalMs`. */
export function useCurrentTimeMs(intervalMs: number): number {
  const {clock} = useServices();
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs());

  useEffect(
    () => clock.startInterval(() => setTimeMs(clock.getTimeMs()), intervalMs),
    [clock, intervalMs],
  );

  return timeMs;
}
