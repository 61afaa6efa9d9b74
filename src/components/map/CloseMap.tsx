import {useTranslation} from 'react-i18next';

import type {FlightMapProps} from '@/features/map/flightMapProps';

import {CloseView} from './CloseView';
import {MapFrame} from './MapFrame';

/** Follows the aircraft, or shows the origin before the first fix. */
export function CloseMap(flight: FlightMapProps) {
  const {t} = useTranslation();
  return (
    <MapFrame accessibilityLabel={t('map.closeMap')} insets={flight.insets}>
      {layout => <CloseView flight={flight} layout={layout} />}
    </MapFrame>
  );
}
