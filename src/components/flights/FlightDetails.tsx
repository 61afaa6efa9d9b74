import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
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
  const {t} = useTranslation();
  const hasTimes = (flight.takeoffAt ?? flight.arrivedAt) !== null;

  return (
    <View className={twJoin('grow gap-5', isSideBySide && 'flex-row')}>
      <PastFlightMap flight={flight} />
      <View className={twJoin('gap-1', isSideBySide && 'flex-1')}>
        <FlightFacts flight={flight} />
        <View className="flex-row items-center justify-end gap-3">
          {hasTimes && (
            <Text className="flex-1 text-xs text-gray-600">
              {t('flights.localTimes')}
            </Text>
          )}
          <DeleteFlightButton flight={flight} onDeleted={onDeleted} />
        </View>
      </View>
    </View>
  );
}
