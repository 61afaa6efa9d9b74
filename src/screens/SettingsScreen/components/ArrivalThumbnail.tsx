import {Suspense} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CITY_PICTURES} from '@/components/cabin/cityPictures';
import {Text} from '@/components/Text';
import {CITY_PICTURE_NAMES} from '@/constants/cityPictures';

export function ArrivalThumbnail() {
  const {t} = useTranslation();
  return (
    <>
      <View className="absolute inset-0">
        <Suspense>
          <CITY_PICTURES.paris
            width="100%"
            height="100%"
            preserveAspectRatio="xMidYMid slice"
          />
        </Suspense>
      </View>
      <View className="p-5">
        <Text allowFontScaling={false} className="text-2xs text-white">
          {t('cabin.arrival.arrivingIn')}
        </Text>
        <Text
          allowFontScaling={false}
          className="font-light text-3xl text-white">
          {CITY_PICTURE_NAMES.paris}
        </Text>
      </View>
    </>
  );
}
