import {useAtomValue} from 'jotai';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';

import {recentAirportIdsAtom} from '@/atoms/airports';
import {AirportDetails} from '@/components/airports/AirportDetails';
import {AirportSearchList} from '@/components/airports/AirportSearchList';
import {
  findCatalogEntry,
  listSuggestions,
  type AirportCatalog,
} from '@/features/airports/airportCatalog';
import {useAppNavigation} from '@/navigation/useAppNavigation';

/** The list beside the selected airport, which is the first one until a row is pressed. */
export function AirportSplitView({catalog}: {catalog: AirportCatalog}) {
  const navigation = useAppNavigation();
  const recentAirportIds = useAtomValue(recentAirportIdsAtom);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const entry =
    (selectedId && findCatalogEntry(catalog, selectedId)) ||
    listSuggestions(catalog, recentAirportIds)[0].entries[0];
  const airportId = entry.airport.id;

  return (
    <View className="flex-1 flex-row">
      <View className="w-[46%] max-w-[440px]">
        <AirportSearchList
          selectedAirportId={airportId}
          onSelect={({id}) => setSelectedId(id)}
          onAddAirfield={() => navigation.navigate('AirportForm')}
        />
      </View>
      <ScrollView
        key={airportId}
        className="flex-1"
        contentContainerClassName="grow px-5 pb-6 pt-2">
        <AirportDetails
          entry={entry}
          onEdit={() => navigation.navigate('AirportForm', {airportId})}
          onDeleted={() => setSelectedId(null)}
        />
      </ScrollView>
    </View>
  );
}
