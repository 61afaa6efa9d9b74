import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {recentAirportIdsAtom} from '@/atoms/airports';
import {Button} from '@/components/Button';
import {StateMessage} from '@/components/StateMessage';
import {Text} from '@/components/Text';
import {
  listSuggestions,
  type AirportCatalog,
} from '@/features/airports/airportCatalog';
import type {AirportEntry} from '@/features/airports/AirportEntry';
import {
  MAX_RESULT_COUNT,
  searchAirports,
} from '@/features/airports/searchAirports';
import type {Airport} from '@/models/Airport';

import {AirportRow} from './AirportRow';

type EntryOrHeading = AirportEntry | string;

export interface AirportResultsProps {
  catalog: AirportCatalog;
  query: string;
  onSelect: (airport: Airport) => void;
  selectedAirportId?: string;
  /** Offered after the results of a query, which becomes the airfield's initial name. */
  onAddAirfield?: (initialName: string) => void;
}

export function AirportResults({
  catalog,
  query,
  onSelect,
  selectedAirportId,
  onAddAirfield,
}: AirportResultsProps) {
  const {t} = useTranslation();
  const recentAirportIds = useAtomValue(recentAirportIdsAtom);
  const listRef = useRef<FlashListRef<EntryOrHeading>>(null);
  const items = useMemo<EntryOrHeading[]>(
    () =>
      query === ''
        ? listSuggestions(catalog, recentAirportIds).flatMap(group => [
            t(`airports.group.${group.id}`),
            ...group.entries,
          ])
        : searchAirports(catalog, query),
    [catalog, query, recentAirportIds, t],
  );
  const hasResults = query !== '' && items.length > 0;
  const addButton = onAddAirfield && (
    <Button
      label={t('airports.search.add')}
      icon={Plus}
      variant="tinted"
      size="small"
      onPress={() => onAddAirfield(query)}
    />
  );

  useEffect(() => {
    listRef.current?.scrollToTop({animated: false});
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      getItemType={item => typeof item}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      onScrollBeginDrag={Keyboard.dismiss}
      renderItem={({item}) =>
        typeof item === 'string' ? (
          <Text
            role="heading"
            className="px-5 pb-1 pt-3.5 font-semibold text-sm text-gray-600">
            {item}
          </Text>
        ) : (
          <AirportRow
            entry={item}
            isSelected={item.airport.id === selectedAirportId}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(item.airport);
            }}
          />
        )
      }
      ListEmptyComponent={
        <StateMessage
          icon={SearchX}
          title={t('airports.search.emptyTitle')}
          message={t('airports.search.emptyMessage')}>
          {addButton}
        </StateMessage>
      }
      ListFooterComponent={
        hasResults ? (
          <View className="items-center gap-3 p-5">
            {items.length === MAX_RESULT_COUNT && (
              <Text className="text-center text-xs text-gray-600">
                {t('airports.search.truncated', {limit: MAX_RESULT_COUNT})}
              </Text>
            )}
            {addButton}
          </View>
        ) : null
      }
    />
  );
}
