import {useAtomValue} from 'jotai';

import {activeFlightAtom} from '@/atoms/flight';
import {pastFlightCountAtom} from '@/atoms/flightHistory';
import {regionsAtom} from '@/atoms/regions';

/** True while the device has no pack, no download and no flight. */
export function useIsFirstRun(): boolean {
  const regions = Object.values(useAtomValue(regionsAtom));
  const activeFlight = useAtomValue(activeFlightAtom);
  const pastFlightCount = useAtomValue(pastFlightCountAtom);
  return (
    !activeFlight &&
    pastFlightCount === 0 &&
    regions.every(region => !region.installedPack && !region.download)
  );
}
