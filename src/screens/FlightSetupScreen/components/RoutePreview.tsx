import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {MapPreviewFrame} from '@/components/airports/MapPreviewFrame';
import {LocationMap} from '@/components/map/LocationMap';
import {RouteMap} from '@/components/map/RouteMap';
import {getRouteNames} from '@/features/airports/getDisplayCity';
import type {Position} from '@/models/Position';

import type {FlightSetupForm} from '../useFlightSetupForm';

const EMPTY_TRAIL: Position[] = [];

/** The route, or the surroundings of the one airport that has been chosen. */
export function RoutePreview({form}: {form: FlightSetupForm}) {
  const {t} = useTranslation();
  const [origin, destination, units] = useWatch({
    control: form.control,
    name: ['origin', 'destination', 'units'],
  });

  function renderMap() {
    if (!origin || !destination || origin.id === destination.id) {
      const airport = origin ?? destination;
      return airport && <LocationMap position={airport} />;
    }
    const names = getRouteNames({origin, destination});
    return (
      <RouteMap
        origin={{...origin, name: names.origin}}
        destination={{...destination, name: names.destination}}
        trail={EMPTY_TRAIL}
        aircraft={null}
        units={units}
        insets={{top: 8, right: 8, bottom: 8, left: 8}}
        obstacles={[]}
        isActive
      />
    );
  }

  return (
    <MapPreviewFrame
      emptyMessage={t('flightSetup.route.previewEmpty')}
      className="min-h-72 grow">
      {renderMap()}
    </MapPreviewFrame>
  );
}
