import {sort} from 'd3-array';
import {useState} from 'react';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import type {RegionSummary} from '@/features/regions/summarizeRegion';
import {useWindowLayout} from '@/hooks/useWindowLayout';

import {RegionCard} from './RegionCard';

interface Props {
  regions: RegionSummary[];
  isManifestPending: boolean;
}

/** Unfinished downloads come first, then installed regions. */
function sortRegionIds(regions: RegionSummary[]) {
  return sort(
    regions,
    ({download}) => !download,
    ({installedPack}) => !installedPack,
  ).map(({id}) => id);
}

/** Two rows of two cards in a wide window, else one column. */
export function RegionGrid({regions, isManifestPending}: Props) {
  const {isWide} = useWindowLayout();
  // Sorted once, so that a card does not move when its download starts.
  const [sortedIds] = useState(() => sortRegionIds(regions));
  const sortedRegions = sort(regions, ({id}) => sortedIds.indexOf(id));

  return [sortedRegions.slice(0, 2), sortedRegions.slice(2)].map(row => (
    <View
      key={row[0].id}
      className={twJoin('grow gap-4', isWide && 'flex-row')}>
      {row.map(region => (
        <View key={region.id} className={isWide ? 'flex-1' : 'grow'}>
          <RegionCard
            region={region}
            isLoading={isManifestPending && region.state === 'unknown'}
          />
        </View>
      ))}
    </View>
  ));
}
