import {useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AirportCatalogLoader} from './AirportCatalogLoader';
import {AirportResults, type AirportResultsProps} from './AirportResults';
import {SearchField} from './SearchField';

interface Props extends Omit<AirportResultsProps, 'catalog' | 'query'> {
  autoFocus?: boolean;
  /** Shown above the list while the field is empty. */
  suggestion?: ReactNode;
  onQueryChange?: (query: string) => void;
}

/** A search field above its results. It fills its parent and sets its own gutter. */
export function AirportSearchList({
  autoFocus,
  suggestion,
  onQueryChange,
  ...resultsProps
}: Props) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const query = useDeferredValue(text.trim());

  return (
    <View className="flex-1">
      <SearchField
        label={t('airports.search.label')}
        placeholder={t('airports.search.placeholder')}
        value={text}
        onChange={nextText => {
          setText(nextText);
          onQueryChange?.(nextText.trim());
        }}
        autoFocus={autoFocus}
      />
      {text === '' && suggestion}
      <AirportCatalogLoader>
        {catalog => (
          <AirportResults catalog={catalog} query={query} {...resultsProps} />
        )}
      </AirportCatalogLoader>
    </View>
  );
}
