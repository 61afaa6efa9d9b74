import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useAtomValue} from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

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

/** A string is a group's heading. */
type ListItem = AirportEntry | string;

export interface AirportResultsProps {
  catalog: AirportCatalog;
  query: string;
  onSelect: (airport: Airport) => void;
  selectedAirportId?: string;
  /** Offered when nothing matches the query. */
  onAddAirfield?: () => void;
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
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo<ListItem[]>(
    () =>
      query === ''
        ? listSuggestions(catalog, recentAirportIds).flatMap(group => [
            t(`airports.group.${group.id}`),
            ...group.entries,
          ])
        : searchAirports(catalog, query),
    [catalog, query, recentAirportIds, t],
  );
  const isTruncated = query !== '' && items.length === MAX_RESULT_COUNT;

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
          {onAddAirfield && (
            <Button
              label={t('airports.search.emptyAction')}
              icon={Plus}
              variant="tinted"
              size="small"
              onPress={onAddAirfield}
            />
          )}
        </StateMessage>
      }
      ListFooterComponent={
        isTruncated ? (
          <Text className="p-5 text-center text-xs text-gray-600">
            {t('airports.search.truncated', {limit: MAX_RESULT_COUNT})}
          </Text>
        ) : null
      }
    />
  );
}
