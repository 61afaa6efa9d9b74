import {useTranslation} from 'react-i18next';

import type {FlightMapProps} from '@/features/map/flightMapProps';
import {isGlobeRoute} from '@/features/map/globe/isGlobeRoute';

import {FlatRouteView} from './FlatRouteView';
import {GlobeRouteView} from './GlobeRouteView';
import {MapFrame} from './MapFrame';

/** The whole flight, fitted inside `insets`. */
export function RouteMap(flight: FlightMapProps) {
  const {t} = useTranslation();
  const accessibilityLabel = t('map.routeMap', {
    origin: flight.origin.name,
    destination: flight.destination.name,
  });
  const RouteView = isGlobeRoute(flight.origin, flight.destination)
    ? GlobeRouteView
    : FlatRouteView;
  return (
    <MapFrame accessibilityLabel={accessibilityLabel} insets={flight.insets}>
      {layout => <RouteView flight={flight} layout={layout} />}
    </MapFrame>
  );
}
