import {useAtomValue} from 'jotai';
import {startTransition, useState} from 'react';
import {View} from 'react-native';

import {recentAirportIdsAtom} from '@/atoms/airports';
import {AirportSearchList} from '@/components/airports/AirportSearchList';
import {
  findCatalogEntry,
  listSuggestions,
  type AirportCatalog,
} from '@/features/airports/airportCatalog';
import {searchAirports} from '@/features/airports/searchAirports';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {AirportPane} from './AirportPane';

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
  const [query, setQuery] = useState('');
  const paneEntry = isWide ? findPaneEntry() : undefined;

  function findPaneEntry() {
    const selectedEntry = selectedId && findCatalogEntry(catalog, selectedId);
    if (selectedEntry) {
      return selectedEntry;
    }
    return query === ''
      ? listSuggestions(catalog, recentAirportIds)[0].entries[0]
      : searchAirports(catalog, query).at(0);
  }

  function changeQuery(nextQuery: string) {
    // A transition keeps the pane's rendering from delaying the next keystroke.
    startTransition(() => {
      setQuery(nextQuery);
      onSelect(null);
    });
  }

  return (
    <View className="flex-1 flex-row">
      <View className={isWide ? 'w-[46%] max-w-[440px]' : 'flex-1'}>
        <AirportSearchList
          selectedAirportId={paneEntry?.airport.id}
          onQueryChange={changeQuery}
          onSelect={({id}) =>
            isWide
              ? onSelect(id)
              : navigation.navigate('AirportDetail', {airportId: id})
          }
          onAddAirfield={onAddAirfield}
        />
      </View>
      {isWide && (
        <AirportPane entry={paneEntry} onDeleted={() => onSelect(null)} />
      )}
    </View>
  );
}
