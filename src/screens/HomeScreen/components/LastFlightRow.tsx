import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import type {Flight} from '@/models/Flight';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import {formatLocalTime} from '@/utils/formatTime';

import {RouteHeading} from './RouteHeading';

export function LastFlightRow({flight}: {flight: Flight}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const date = formatLocalTime(
    flight.startedAt,
    flight.origin.timeZone,
    'D MMMM',
  );

  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text className="text-xs text-gray-600">
          {t('home.lastFlight.caption', {date})}
        </Text>
        <RouteHeading plan={flight} />
      </View>
      <Button
        label={t('home.lastFlight.flyReturn')}
        variant="tinted"
        size="small"
        onPress={() =>
          navigation.navigate('FlightSetup', {isReturnFlight: true})
        }
        className="rounded-full"
      />
    </View>
  );
}
