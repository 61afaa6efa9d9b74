import Gauge from 'lucide-react-native/icons/gauge';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import Settings from 'lucide-react-native/icons/settings';
import TowerControl from 'lucide-react-native/icons/tower-control';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Button} from '@/components/Button';
import {IconTile} from '@/components/IconTile';
import {Text} from '@/components/Text';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {DownloadMapButton} from './DownloadMapButton';

/** In a shorter window, the feature list would push the main action off the screen. */
const FEATURE_LIST_MIN_WINDOW_HEIGHT = 720;

const FEATURES = [
  {name: 'map', icon: MountainSnow},
  {name: 'info', icon: Gauge},
  {name: 'briefings', icon: Volume2},
] as const;

const LINKS = [
  {route: 'Airports', icon: TowerControl},
  {route: 'Settings', icon: Settings},
] as const;

export function IntroPanel() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {height, isLarge} = useWindowLayout();

  return (
    <View className={isLarge ? 'gap-7' : 'gap-5'}>
      <View className="gap-1.5">
        <Text
          role="heading"
          className={twJoin('font-bold', isLarge ? 'text-3xl' : 'text-2xl')}>
          {t('home.intro.title')}
        </Text>
        <Text className={twJoin('text-gray-600', isLarge && 'text-lg')}>
          {t('home.intro.message')}
        </Text>
      </View>
      {height >= FEATURE_LIST_MIN_WINDOW_HEIGHT && (
        <View className="gap-3">
          {FEATURES.map(({name, icon}) => (
            <View key={name} className="flex-row items-center gap-3.5">
              <IconTile icon={icon} />
              <Text className="flex-1 font-medium text-md">
                {t(`home.intro.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <View className="gap-2">
        <DownloadMapButton />
        <View className="flex-row flex-wrap">
          {LINKS.map(({route, icon}) => (
            <Button
              key={route}
              label={t(`home.menu.${route}`)}
              icon={icon}
              variant="plain"
              size="small"
              onPress={() => navigation.navigate(route)}
              className="grow"
            />
          ))}
        </View>
      </View>
    </View>
  );
}
