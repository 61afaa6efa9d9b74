import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RouteMap} from '@/components/map/RouteMap';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {readTrail} from '@/features/flight/trailStorage';
import {useSettings} from '@/hooks/useSettings';
import type {PastFlight} from '@/models/Flight';
import {useServices} from '@/services/ServicesContext';

import {isLongRoute} from './isLongRoute';

const MAP_INSETS = {top: 8, right: 8, bottom: 8, left: 8};

/** Long names would cover the map, so the ident replaces them. */
function getEndpoint(flight: PastFlight, field: 'origin' | 'destination') {
  const airport = flight[field];
  return airport.ident !== null && isLongRoute(flight)
    ? {...airport, name: airport.ident, ident: null}
    : {...airport, name: getRouteNames(flight)[field]};
}

export function PastFlightMap({flight}: {flight: PastFlight}) {
  const {t} = useTranslation();
  const {keyValueStore} = useServices();
  const {units} = useSettings().settings;
  const trail = useMemo(
    () => readTrail(keyValueStore, flight.id),
    [flight.id, keyValueStore],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('flights.mapLabel')}
      className="min-h-[240px] flex-1 overflow-hidden rounded-xl bg-display-background">
      <RouteMap
        origin={getEndpoint(flight, 'origin')}
        destination={getEndpoint(flight, 'destination')}
        trail={trail}
        aircraft={null}
        units={units}
        insets={MAP_INSETS}
        obstacles={[]}
        isActive
      />
    </View>
  );
}
