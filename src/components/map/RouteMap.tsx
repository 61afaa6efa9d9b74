import {useTranslation} from 'react-i18next';

import type {FlightMapProps} from '@/features/map/flightMapProps';

import {FlatRouteView} from './FlatRouteView';
import {MapFrame} from './MapFrame';

/** The whole flight, fitted inside `insets`. */
export function RouteMap(flight: FlightMapProps) {
  const {t} = useTranslation();
  const accessibilityLabel = t('map.routeMap', {
    origin: flight.origin.name,
    destination: flight.destination.name,
  });
  return (
    <MapFrame accessibilityLabel={accessibilityLabel} insets={flight.insets}>
      {layout => <FlatRouteView flight={flight} layout={layout} />}
    </MapFrame>
  );
}
