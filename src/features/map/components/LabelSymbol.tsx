import type {LucideIcon} from 'lucide-react-native';
import Amphora from 'lucide-react-native/icons/amphora';
import Bell from 'lucide-react-native/icons/bell';
import Bridge from 'lucide-react-native/icons/bridge';
import Building2 from 'lucide-react-native/icons/building-2';
import Castle from 'lucide-react-native/icons/castle';
import Dam from 'lucide-react-native/icons/dam';
import Droplets from 'lucide-react-native/icons/droplets';
import Landmark from 'lucide-react-native/icons/landmark';
import Leaf from 'lucide-react-native/icons/leaf';
import Parasol from 'lucide-react-native/icons/parasol';
import Plane from 'lucide-react-native/icons/plane';
import Star from 'lucide-react-native/icons/star';
import Trees from 'lucide-react-native/icons/trees';
import Triangle from 'lucide-react-native/icons/triangle';
import Trophy from 'lucide-react-native/icons/trophy';
import {View} from 'react-native';
import {match} from 'ts-pattern';

import {colors} from '@/constants/colors';

import type {LabelStyle} from '../labels/labelStyles';
import type {MapLabel} from '../labels/MapLabel';
import type {LandmarkKind} from '../tileSchema';

const BADGE_ICON_RATIO = 0.6;

const LANDMARK_ICONS: Record<LandmarkKind, LucideIcon> = {
  monument: Landmark,
  castle: Castle,
  religious: Bell,
  ruins: Amphora,
  bridge: Bridge,
  tower: Building2,
  park: Trees,
  waterfall: Droplets,
  nature: Leaf,
  beach: Parasol,
  stadium: Trophy,
  attraction: Star,
  dam: Dam,
};

interface Props {
  label: MapLabel;
  style: LabelStyle;
}

/** Fills a parent that is `style.symbolSize` wide and high. */
export function LabelSymbol({label, style: {color, symbolSize}}: Props) {
  const renderBadge = (Icon: LucideIcon) => (
    <View className="flex-1 items-center justify-center rounded-full bg-map-halo/80">
      <Icon size={Math.round(symbolSize * BADGE_ICON_RATIO)} color={color} />
    </View>
  );

  return match(label)
    .with({kind: 'airport'}, () => renderBadge(Plane))
    .with({kind: 'landmark'}, ({landmarkKind}) =>
      renderBadge(LANDMARK_ICONS[landmarkKind]),
    )
    .with({kind: 'peak'}, () => (
      <Triangle size={symbolSize} color={colors.map.halo} fill={color} />
    ))
    .with({kind: 'city', isCapital: true}, () => (
      <View className="flex-1 rounded-full border-[1.5px] border-white bg-map-halo/80 p-0.5">
        <View className="flex-1 rounded-full bg-white" />
      </View>
    ))
    .otherwise(() => (
      <View
        className="flex-1 rounded-full border border-map-halo"
        style={{backgroundColor: color}}
      />
    ));
}
