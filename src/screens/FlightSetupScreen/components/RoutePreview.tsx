import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MapPreviewFrame} from '@/components/airports/MapPreviewFrame';
import {RouteMap} from '@/components/map/RouteMap';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import type {Position} from '@/models/Position';

import type {FlightSetupForm} from '../useFlightSetupForm';

const EMPTY_TRAIL: Position[] = [];

export function RoutePreview({form}: {form: FlightSetupForm}) {
  const {t} = useTranslation();
  const [origin, destination, units] = useWatch({
    control: form.control,
    name: ['origin', 'destination', 'units'],
  });
  const hasRoute = origin && destination && origin.id !== destination.id;

  return (
    <MapPreviewFrame
      emptyMessage={t('flightSetup.route.previewEmpty')}
      className="min-h-52 grow">
      {hasRoute ? (
        <RouteMap
          origin={{...origin, name: getDisplayCity(origin)}}
          destination={{...destination, name: getDisplayCity(destination)}}
          trail={EMPTY_TRAIL}
          aircraft={null}
          units={units}
          insets={{top: 8, right: 8, bottom: 8, left: 8}}
          obstacles={[]}
          isActive
        />
      ) : null}
    </MapPreviewFrame>
  );
}
