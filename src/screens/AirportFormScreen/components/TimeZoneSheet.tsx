import {FlashList} from '@shopify/flash-list';
import {sort} from 'd3-array';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchField} from '@/components/airports/SearchField';
import {BottomSheet} from '@/components/BottomSheet';
import {StateMessage} from '@/components/StateMessage';
import {describeTimeZone} from '@/features/airports/describeTimeZone';
import {splitSearchWords} from '@/features/airports/searchTerms';

import {TimeZoneRow} from './TimeZoneRow';

interface Props {
  timeZones: string[];
  /** Null is the automatic zone. */
  value: string | null;
  onChange: (timeZone: string | null) => void;
  onClose: () => void;
}

export function TimeZoneSheet({timeZones, value, onChange, onClose}: Props) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const words = splitSearchWords(query);
  const options = [
    {timeZone: null, name: t('airports.timeZone.automatic'), area: ''},
    ...sort(
      timeZones.map(timeZone => ({timeZone, ...describeTimeZone(timeZone)})),
      ({name}) => name,
    ),
  ].filter(({name, area}) =>
    words.every(word => `${name} ${area}`.toLowerCase().includes(word)),
  );

  return (
    <BottomSheet
      isVisible
      title={t('airports.timeZone.title')}
      isScrollable={false}
      onClose={onClose}>
      <SearchField
        label={t('airports.timeZone.search')}
        placeholder={t('airports.timeZone.placeholder')}
        value={query}
        onChange={setQuery}
      />
      <FlashList
        data={options}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        renderItem={({item}) => (
          <TimeZoneRow
            {...item}
            isSelected={item.timeZone === value}
            onPress={() => {
              onChange(item.timeZone);
              onClose();
            }}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            icon={SearchX}
            title={t('airports.timeZone.emptyTitle')}
            message={t('airports.timeZone.emptyMessage')}
          />
        }
      />
    </BottomSheet>
  );
}
