import {FlashList} from '@shopify/flash-list';
import {StyleSheet} from 'react-native';

import {Text} from '@/components/Text';
import {formatFlightDate} from '@/features/flight/describePastFlight';
import type {PastFlight} from '@/models/Flight';

import {FlightRow} from './FlightRow';
import {FlightTotals} from './FlightTotals';

interface Props {
  flights: PastFlight[];
  selectedIndex?: number;
  onSelect: (index: number) => void;
}

function formatMonth(flight: PastFlight): string {
  return formatFlightDate(flight, 'MMMM YYYY');
}

export function FlightList({flights, selectedIndex, onSelect}: Props) {
  // Time zone conversion is slow, so months are compared only for the rows on screen.
  const isFirstOfMonth = (index: number) =>
    index === 0 ||
    formatMonth(flights[index]) !== formatMonth(flights[index - 1]);

  return (
    <FlashList
      data={flights}
      keyExtractor={({id}) => id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<FlightTotals flights={flights} />}
      renderItem={({item, index}) => (
        <>
          {isFirstOfMonth(index) && (
            <Text role="heading" className="px-5 pb-1 pt-5 font-bold text-lg">
              {formatMonth(item)}
            </Text>
          )}
          <FlightRow
            flight={item}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(index)}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({content: {paddingBottom: 24}});
