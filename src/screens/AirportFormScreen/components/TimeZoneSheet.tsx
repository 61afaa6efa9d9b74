import {FlashList} from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SearchField} from '@/components/airports/SearchField';
import {BottomSheet} from '@/components/BottomSheet';
import {RowLabel} from '@/components/RowLabel';
import {StateMessage} from '@/components/StateMessage';
import {Touchable} from '@/components/Touchable';
import {colors} from '@/constants/colors';
import {formatTimeZone} from '@/features/airports/formatAirport';
import {splitSearchWords} from '@/features/airports/searchTerms';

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
    {timeZone: null, label: t('airports.timeZone.automatic')},
    ...timeZones.map(timeZone => ({timeZone, label: formatTimeZone(timeZone)})),
  ].filter(({label}) =>
    words.every(word => label.toLowerCase().includes(word)),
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
        renderItem={({item: {timeZone, label}}) => (
          <Touchable
            role="radio"
            aria-checked={timeZone === value}
            onPress={() => {
              onChange(timeZone);
              onClose();
            }}
            className="flex-row items-center gap-3 px-5">
            <RowLabel title={label} />
            {timeZone === value && (
              <Check size={20} color={colors.primary.DEFAULT} />
            )}
          </Touchable>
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
