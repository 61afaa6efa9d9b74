import {useAtomValue} from 'jotai';

import {activeFlightAtom} from '@/atoms/flight';
import {RouteIllustration} from '@/components/flights/RouteIllustration';

import {ActiveFlightPanel} from './components/ActiveFlightPanel';
import {HomeLayout} from './components/HomeLayout';
import {HomeMenu} from './components/HomeMenu';
import {IntroPanel} from './components/IntroPanel';
import {MapStatusCard} from './components/MapStatusCard';
import {NextFlightPanel} from './components/NextFlightPanel';
import {useIsFirstRun} from './useIsFirstRun';

export function HomeScreen() {
  const isFirstRun = useIsFirstRun();
  const activeFlight = useAtomValue(activeFlightAtom);

  if (isFirstRun) {
    return (
      <HomeLayout picture={<RouteIllustration />}>
        <IntroPanel />
      </HomeLayout>
    );
  }
  return (
    <HomeLayout picture={<MapStatusCard />}>
      {activeFlight ? (
        <ActiveFlightPanel flight={activeFlight} />
      ) : (
        <NextFlightPanel />
      )}
      <HomeMenu />
    </HomeLayout>
  );
}
