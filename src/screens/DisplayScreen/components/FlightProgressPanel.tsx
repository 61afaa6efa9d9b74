import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayPanel} from '@/components/display/DisplayPanel';
import type {Flight} from '@/models/Flight';

import type {PanelFormat} from '../calculateMapPageLayout';
import {AirportLabel} from './AirportLabel';
import {DestinationTimeReadout} from './DestinationTimeReadout';
import {LiveReadout} from './LiveReadout';
import {ProgressTrack} from './ProgressTrack';
import {RouteEndpoints} from './RouteEndpoints';

const VALUE_NAMES = ['timeLeft', 'distance', 'speed', 'altitude'] as const;
/** Fixed widths keep a value still when its neighbour gains a digit. */
const COLUMN_CLASSES = {2: 'w-1/2', 4: 'w-1/4', 5: 'w-1/5'};

interface Props {
  flight: Flight;
  format: PanelFormat;
}

export function FlightProgressPanel({
  flight,
  format: {columnCount, readoutSize},
}: Props) {
  const hasTimeColumn = columnCount > VALUE_NAMES.length;

  return (
    <DisplayPanel
      className={twJoin(
        'flex-1 justify-between',
        readoutSize === 'large' ? 'px-8 py-4' : 'px-4 py-3',
      )}>
      {hasTimeColumn ? (
        <View className="flex-row items-center gap-5">
          <AirportLabel airport={flight.origin} />
          <View className="flex-1">
            <ProgressTrack aircraftType={flight.icon} />
          </View>
          <AirportLabel airport={flight.destination} />
        </View>
      ) : (
        <View>
          <RouteEndpoints flight={flight} />
          <ProgressTrack aircraftType={flight.icon} />
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-y-1">
        {VALUE_NAMES.map(name => (
          <LiveReadout
            key={name}
            name={name}
            size={readoutSize}
            className={COLUMN_CLASSES[columnCount]}
          />
        ))}
        {hasTimeColumn && (
          <DestinationTimeReadout destination={flight.destination} />
        )}
      </View>
    </DisplayPanel>
  );
}
