import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {DisplayPanel} from '@/components/display/DisplayPanel';
import type {Flight} from '@/models/Flight';

import type {PanelFormat} from '../calculateMapPageLayout';
import {getMapEndpoints} from '../getMapEndpoints';
import {AirportLabel} from './AirportLabel';
import {DestinationTimeReadout} from './DestinationTimeReadout';
import {LiveReadout} from './LiveReadout';
import {RouteProgressBar} from './RouteProgressBar';
import {RouteEndpoints} from './RouteEndpoints';

const VALUE_NAMES = ['timeLeft', 'distance', 'speed', 'altitude'] as const;
/** Each width fits its longest value, so nothing moves when a value gains a digit. */
const COLUMN_CLASSES = {
  2: ['w-1/2', 'w-1/2', 'w-1/2', 'w-1/2'],
  4: ['w-[19%]', 'w-[28%]', 'w-[27.5%]', 'w-[25%]'],
  5: ['w-[16%]', 'w-[22%]', 'w-[22%]', 'w-[20%]'],
};

interface Props {
  flight: Flight;
  format: PanelFormat;
}

export function FlightProgressPanel({
  flight,
  format: {columnCount, readoutSize, minHeight},
}: Props) {
  const hasTimeColumn = columnCount > VALUE_NAMES.length;
  const {origin, destination} = getMapEndpoints(flight);

  return (
    <DisplayPanel
      className={twJoin(
        'justify-between',
        readoutSize === 'large' ? 'gap-2 px-8 py-4' : 'px-4 py-3',
      )}
      style={{minHeight}}>
      {hasTimeColumn ? (
        <View className="flex-row items-center gap-5">
          <AirportLabel airport={origin} />
          <View className="flex-1">
            <RouteProgressBar aircraftType={flight.icon} />
          </View>
          <AirportLabel airport={destination} className="text-right" />
        </View>
      ) : (
        <View>
          <RouteEndpoints flight={flight} />
          <RouteProgressBar aircraftType={flight.icon} />
        </View>
      )}
      <View className="flex-row flex-wrap justify-between gap-y-1">
        {VALUE_NAMES.map((name, index) => (
          <LiveReadout
            key={name}
            name={name}
            size={readoutSize}
            className={COLUMN_CLASSES[columnCount][index]}
          />
        ))}
        {hasTimeColumn && (
          <DestinationTimeReadout timeZone={destination.timeZone} />
        )}
      </View>
    </DisplayPanel>
  );
}
