import Triangle from 'lucide-react-native/icons/triangle';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {colors} from '@/constants/colors';

import type {LabelStyle} from '../labels/labelStyles';
import type {MapLabel} from '../labels/MapLabel';
import {getLabelIcon} from './getLabelIcon';
import {HighlightSymbol} from './HighlightSymbol';

const BADGE_ICON_RATIO = 0.6;

interface Props {
  label: MapLabel;
  style: LabelStyle;
}

/** Fills a parent that is `style.symbolSize` wide and high. */
export function LabelSymbol({label, style: {color, symbolSize}}: Props) {
  const Icon = getLabelIcon(label);
  return match(label)
    .with({isHighlighted: true}, () => (
      <HighlightSymbol label={label} size={symbolSize} />
    ))
    .with({kind: 'airport'}, {kind: 'landmark'}, () => (
      <View className="flex-1 items-center justify-center rounded-full bg-map-halo/80">
        <Icon size={Math.round(symbolSize * BADGE_ICON_RATIO)} color={color} />
      </View>
    ))
    .with({kind: 'peak'}, () => (
      <Triangle size={symbolSize} color={colors.map.halo} fill={color} />
    ))
    .with({kind: 'city', isCapital: true}, () => (
      <View className="flex-1 rounded-full border-[1.5px] border-white bg-map-halo/80 p-0.5">
        <View className="flex-1 rounded-full bg-white" />
      </View>
    ))
    .with({kind: 'coordinate'}, () => (
      <View className="flex-1 items-center justify-center">
        <View className="absolute h-px w-full bg-map-coordinate" />
        <View className="h-full w-px bg-map-coordinate" />
      </View>
    ))
    .otherwise(() => (
      <View
        className="flex-1 rounded-full border border-map-halo"
        style={{backgroundColor: color}}
      />
    ));
}
