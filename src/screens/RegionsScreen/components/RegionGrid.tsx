import {useAtomValue} from 'jotai';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {regionSummariesAtom} from '@/atoms/regionsCatalog';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {RegionCard} from './RegionCard';

/** Two rows of two cards in a wide window, else one column. */
export function RegionGrid() {
  const regions = useAtomValue(regionSummariesAtom);
  const {isWide} = useWindowLayout();

  return [regions.slice(0, 2), regions.slice(2)].map(row => (
    <View
      key={row[0].id}
      className={twJoin('grow gap-4', isWide && 'flex-row')}>
      {row.map(region => (
        <View key={region.id} className={isWide ? 'flex-1' : 'grow'}>
          <RegionCard region={region} />
        </View>
      ))}
    </View>
  ));
}
