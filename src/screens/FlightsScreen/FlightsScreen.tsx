import {useAtomValue} from 'jotai';
import {useTranslation} from 'react-i18next';

import {pastFlightsAtom} from '@/atoms/flightHistory';
import {Screen} from '@/components/Screen';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import type {RouteProps} from '@/navigation/routeParams';

import {FlightList} from './components/FlightList';
import {FlightSplitView} from './components/FlightSplitView';
import {NoFlightsMessage} from './components/NoFlightsMessage';

export function FlightsScreen({navigation}: RouteProps<'Flights'>) {
  const {t} = useTranslation();
  const {isWide} = useWindowLayout();
  const flights = useAtomValue(pastFlightsAtom);

  if (flights.length === 0) {
    return (
      <Screen title={t('flights.title')}>
        <NoFlightsMessage />
      </Screen>
    );
  }
  return (
    <Screen title={t('flights.title')} isScrollable={false}>
      {isWide ? (
        <FlightSplitView flights={flights} />
      ) : (
        <FlightList
          flights={flights}
          onSelect={index =>
            navigation.navigate('FlightDetail', {flightId: flights[index].id})
          }
        />
      )}
    </Screen>
  );
}
