import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RouteMap} from '@/components/map/RouteMap';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import {readTrail} from '@/features/flight/trailStorage';
import {useSettings} from '@/hooks/useSettings';
import type {PastFlight} from '@/models/Flight';
import {useServices} from '@/services/ServicesContext';

const MAP_INSETS = {top: 8, right: 8, bottom: 8, left: 8};

export function PastFlightMap({flight}: {flight: PastFlight}) {
  const {t} = useTranslation();
  const {keyValueStore} = useServices();
  const {units} = useSettings().settings;
  const trail = useMemo(
    () => readTrail(keyValueStore, flight.id),
    [flight.id, keyValueStore],
  );
  const names = getRouteNames(flight);

  return (
    <View
      accessible
      role="img"
      aria-label={t('flights.mapLabel')}
      className="min-h-[240px] flex-1 overflow-hidden rounded-xl bg-display-background">
      <RouteMap
        origin={{...flight.origin, name: names.origin}}
        destination={{...flight.destination, name: names.destination}}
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
