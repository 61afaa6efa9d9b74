import {useAtomValue} from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {pastFlightsAtom} from '@/atoms/flightHistory';
import {FlightDetails} from '@/components/flights/FlightDetails';
import {Screen} from '@/components/Screen';
import {StateMessage} from '@/components/StateMessage';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {RouteProps} from '@/navigation/routeParams';

export function FlightDetailScreen({
  navigation,
  route,
}: RouteProps<'FlightDetail'>) {
  const {t} = useTranslation();
  const {isLandscape} = useWindowLayout();
  const flights = useAtomValue(pastFlightsAtom);
  // Held in state, so that a deleted flight stays visible while the screen closes.
  const [flight] = useState(() =>
    flights.find(({id}) => id === route.params.flightId),
  );

  if (flight === undefined) {
    return (
      <Screen title={t('flights.detailTitle')}>
        <StateMessage
          icon={SearchX}
          title={t('flights.missing.title')}
          message={t('flights.missing.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('flights.detailTitle')}>
      <FlightDetails
        flight={flight}
        isSideBySide={isLandscape}
        onDeleted={navigation.goBack}
      />
    </Screen>
  );
}
