import {useTranslation} from 'react-i18next';

import type {Position} from '@/models/Position';

import {LocationView} from './LocationView';
import {MapFrame} from './MapFrame';

/** The surroundings of one position, marked with a pin. */
export function LocationMap({position}: {position: Position}) {
  const {t} = useTranslation();
  return (
    <MapFrame accessibilityLabel={t('map.locationMap')}>
      {layout => <LocationView position={position} layout={layout} />}
    </MapFrame>
  );
}
