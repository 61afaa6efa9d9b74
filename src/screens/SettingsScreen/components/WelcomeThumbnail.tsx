import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AppMark} from '@/components/AppMark';
import {RegionPicture} from '@/components/regions/RegionPicture';
import {Text} from '@/components/Text';
import {colors} from '@/constants/colors';

export function WelcomeThumbnail() {
  const {t} = useTranslation();
  return (
    <>
      <RegionPicture regionId="europe" />
      <View className="absolute inset-0 justify-between bg-display-background/60 p-5">
        <AppMark size={36} color={colors.white} />
        <Text
          allowFontScaling={false}
          className="font-light text-2xl text-white">
          {t('cabin.welcome.defaultText')}
        </Text>
      </View>
    </>
  );
}
