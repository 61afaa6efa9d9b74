import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {SECOND_MS} from '@/constants/time';
import {formatUtcOffset} from '@/features/airports/describeTimeZone';
import {formatCoordinate} from '@/features/airports/formatAirport';
import {useCurrentTimeMs} from '@/hooks/useCurrentTimeMs';
import {useSettings} from '@/hooks/useSettings';
import type {Airport} from '@/models/Airport';
import {formatAltitude, joinQuantity} from '@/utils/formatQuantity';
import {formatLocalTime} from '@/utils/formatTime';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

export function AirportFacts({airport}: {airport: Airport}) {
  const {t} = useTranslation();
  const {altUnit} = useSettings().settings.units;
  const timeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const facts = [
    [t('airports.field.lat'), formatCoordinate(airport.lat, 'lat')],
    [t('airports.field.lon'), formatCoordinate(airport.lon, 'lon')],
    [
      t('airports.field.elevation'),
      joinQuantity(formatAltitude(airport.elevationFt, altUnit)),
    ],
    [
      t('airports.field.localTime'),
      formatLocalTime(timeMs, airport.timeZone),
      formatUtcOffset(timeMs, airport.timeZone),
    ],
  ];

  return (
    <View className="flex-row flex-wrap rounded-xl bg-gray-50 p-2">
      {facts.map(([label, value, caption]) => (
        <View key={label} accessible className="min-w-[50%] max-w-full p-2">
          <Text className="text-xs text-gray-600">{label}</Text>
          <Text className="font-semibold">{value}</Text>
          {caption && <Text className="text-xs text-gray-600">{caption}</Text>}
        </View>
      ))}
    </View>
  );
}
