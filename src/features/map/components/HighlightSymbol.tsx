import {View} from 'react-native';

import {colors} from '@/constants/colors';

import type {MapLabel} from '../labels/MapLabel';
import {getLabelIcon} from './getLabelIcon';

const ICON_RATIO = 0.42;
const MIN_BADGE_SIZE_PT = 30;

interface Props {
  label: MapLabel;
  size: number;
}

/** A dot, or a badge with an icon, in a halo. Fills a parent that is `size` wide and high. */
export function HighlightSymbol({label, size}: Props) {
  const Icon = getLabelIcon(label);
  return (
    <View
      testID="highlight-symbol"
      className="flex-1 rounded-full border border-display-highlight/70 bg-display-highlight/25 p-[5px]">
      <View className="flex-1 items-center justify-center rounded-full border border-map-halo/70 bg-display-highlight">
        {size >= MIN_BADGE_SIZE_PT && (
          <Icon size={Math.round(size * ICON_RATIO)} color={colors.map.halo} />
        )}
      </View>
    </View>
  );
}
