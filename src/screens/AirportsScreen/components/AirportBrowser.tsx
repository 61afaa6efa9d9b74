import {useAtomValue} from 'jotai';
import {ScrollView, View} from 'react-native';

import {recentAirportIdsAtom} from '@/atoms/airports';
import {AirportDetails} from '@/components/airports/AirportDetails';
import {AirportSearchList} from '@/components/airports/AirportSearchList';
import {
  findCatalogEntry,
  listSuggestions,
  type AirportCatalog,
} from '@/features/airports/airportCatalog';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

interface Props {
  catalog: AirportCatalog;
  selectedId: string | null;
  onSelect: (airportId: string | null) => void;
  onAddAirfield: (initialName: string) => void;
}

/** The list and, in a wide window, the selected airport: the first one until a row is pressed. */
export function AirportBrowser({
  catalog,
  selectedId,
  onSelect,
  onAddAirfield,
}: Props) {
  const navigation = useAppNavigation();
  const {isWide} = useWindowLayout();
  const recentAirportIds = useAtomValue(recentAirportIdsAtom);
  const entry =
    (selectedId && findCatalogEntry(catalog, selectedId)) ||
    listSuggestions(catalog, recentAirportIds)[0].entries[0];
  const airportId = entry.airport.id;

  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? 'w-[46%] max-w-[440px]' : 'flex-1'}>
        <AirportSearchList
          selectedAirportId={isWide ? airportId : undefined}
          onSelect={({id}) =>
            isWide
              ? onSelect(id)
              : navigation.navigate('AirportDetail', {airportId: id})
          }
          onAddAirfield={onAddAirfield}
        />
      </View>
      {isWide && (
        <ScrollView
          key={airportId}
          className="flex-1"
          contentContainerClassName="grow px-5 pb-6 pt-2">
          <AirportDetails
            entry={entry}
            onEdit={() => navigation.navigate('AirportForm', {airportId})}
            onDeleted={() => onSelect(null)}
          />
        </ScrollView>
      )}
    </View>
  );
}
