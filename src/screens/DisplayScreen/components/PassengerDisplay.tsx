import {useMemo} from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import {useFlightTracking} from '@/hooks/useFlightTracking';
import {useHasArrivalPicture} from '@/hooks/useHasArrivalPicture';
import {useHasCrewPage} from '@/hooks/useHasCrewPage';
import type {Flight} from '@/models/Flight';

import {useBatteryStatus} from '../useBatteryStatus';
import {useScreenControl} from '../useScreenControl';
import {useStatusMessages} from '../useStatusMessages';
import {PageStack} from './PageStack';
import {StatusBanner} from './StatusBanner';

export function PassengerDisplay({flight}: {flight: Flight}) {
  const hasCrewPage = useHasCrewPage();
  const hasArrivalPicture = useHasArrivalPicture(flight.destination);
  useFlightTracking({hasCrewPage, hasArrivalPicture});

  const battery = useBatteryStatus();
  useScreenControl(battery.isUnplugged);

  const messages = useStatusMessages(flight, battery);
  const hasBanner = messages.length > 0;
  const insets = useSafeAreaInsets();
  const pageInsets = useMemo(
    () => (hasBanner ? {...insets, top: 0} : insets),
    [hasBanner, insets],
  );

  // The banner takes its height from the pages, so it never covers the aircraft or a value.
  return (
    <>
      {hasBanner && <StatusBanner messages={messages} />}
      <SafeAreaInsetsContext value={pageInsets}>
        <PageStack flight={flight} />
      </SafeAreaInsetsContext>
    </>
  );
}
