import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppMark} from '@/components/AppMark';
import {RegionPicture} from '@/components/regions/RegionPicture';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';
import {useServices} from '@/services/ServicesContext';

export function AppIdentityCard() {
  const {t} = useTranslation();
  const {device} = useServices();
  return (
    <View className="grow items-center justify-center gap-3 overflow-hidden rounded-[20px] bg-display-background">
      <RegionPicture regionId="world" />
      <View className="absolute inset-0 bg-display-background/50" />
      <View className="items-center gap-3 px-5 pt-8">
        <AppMark size={72} color={colors.white} />
        <View>
          <Text className="text-center font-bold text-2xl text-white">
            {t('common.appName')}
          </Text>
          <Text className="text-center text-md text-white">
            {t('about.tagline')}
          </Text>
        </View>
      </View>
      <Text className="pb-8 font-medium text-xs text-primary-tint">
        {t('about.version', {version: device.appVersion})}
      </Text>
    </View>
  );
}
