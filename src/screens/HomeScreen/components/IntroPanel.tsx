import Settings from 'lucide-react-native/icons/settings';
import TowerControl from 'lucide-react-native/icons/tower-control';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {DownloadMapButton} from './DownloadMapButton';
import {FeatureList} from './FeatureList';

/** In a shorter window, the feature list would push the main action off the screen. */
const FEATURE_LIST_MIN_WINDOW_HEIGHT = 720;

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
      {height >= FEATURE_LIST_MIN_WINDOW_HEIGHT && <FeatureList />}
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
