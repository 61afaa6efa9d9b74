import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {FlightDetails} from '@/components/flights/FlightDetails';
import type {PastFlight} from '@/models/Flight';

import {FlightList} from './FlightList';

/** `flights` must not be empty. */
export function FlightSplitView({flights}: {flights: PastFlight[]}) {
  // Keeping an index selects the next flight after a deletion.
  const [requestedIndex, setRequestedIndex] = useState(0);
  const selectedIndex = Math.min(requestedIndex, flights.length - 1);
  const flight = flights[selectedIndex];

  return (
    <View className="flex-1 flex-row">
      <View className="w-[46%] max-w-[400px]">
        <FlightList
          flights={flights}
          selectedIndex={selectedIndex}
          onSelect={setRequestedIndex}
        />
      </View>
      <ScrollView
        className="flex-1"
        contentContainerClassName="grow pb-6 pl-1 pr-5 pt-2">
        <FlightDetails key={flight.id} flight={flight} />
      </ScrollView>
    </View>
  );
}
