import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import type {PastFlight} from '@/models/Flight';

import {DeleteFlightButton} from './DeleteFlightButton';
import {FlightFacts} from './FlightFacts';
import {PastFlightMap} from './PastFlightMap';

interface Props {
  flight: PastFlight;
  isSideBySide?: boolean;
  onDeleted?: () => void;
}

/** The map takes the space that the facts leave. */
export function FlightDetails({flight, isSideBySide, onDeleted}: Props) {
  return (
    <View className={twJoin('grow gap-5', isSideBySide && 'flex-row')}>
      <PastFlightMap flight={flight} />
      <View className={twJoin('gap-3', isSideBySide && 'flex-1')}>
        <FlightFacts flight={flight} />
        <DeleteFlightButton flight={flight} onDeleted={onDeleted} />
      </View>
    </View>
  );
}
