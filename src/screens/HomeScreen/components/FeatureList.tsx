import Gauge from 'lucide-react-native/icons/gauge';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {IconTile} from '@/components/IconTile';
import {Text} from '@/components/Text';
import {useWindowLayout} from '@/hooks/useWindowLayout';

const FEATURES = [
  {name: 'map', icon: MountainSnow},
  {name: 'info', icon: Gauge},
  {name: 'briefings', icon: Volume2},
] as const;

export function FeatureList() {
  const {t} = useTranslation();
  const {isLandscape, isLarge} = useWindowLayout();
  const isRow = isLarge && !isLandscape;

  return (
    <View className={twJoin('gap-3', isRow && 'flex-row')}>
      {FEATURES.map(({name, icon}) => (
        <View
          key={name}
          className={twJoin(
            'gap-3.5',
            isLarge && 'rounded-xl border border-gray-200 p-4',
            isRow ? 'flex-1' : 'flex-row items-center',
          )}>
          <IconTile icon={icon} />
          <Text className={twJoin('shrink font-medium', !isLarge && 'text-md')}>
            {t(`home.intro.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
