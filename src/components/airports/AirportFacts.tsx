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
/** The two pairs share a row where both fit. */
const PAIR_CLASSES = 'shrink grow basis-[260px] flex-row flex-wrap';

interface FactProps {
  label: string;
  value: string;
  caption?: string;
}

function Fact({label, value, caption}: FactProps) {
  return (
    <View accessible className="min-w-[50%] max-w-full p-2">
      <Text className="text-xs text-gray-600">{label}</Text>
      <Text className="font-semibold">{value}</Text>
      {caption && <Text className="text-xs text-gray-600">{caption}</Text>}
    </View>
  );
}

export function AirportFacts({airport}: {airport: Airport}) {
  const {t} = useTranslation();
  const {altUnit} = useSettings().settings.units;
  const timeMs = useCurrentTimeMs(CLOCK_INTERVAL_MS);
  const {lat, lon, elevationFt, timeZone} = airport;

  return (
    <View className="flex-row flex-wrap rounded-xl bg-gray-50 p-2">
      <View className={PAIR_CLASSES}>
        <Fact
          label={t('airports.field.lat')}
          value={formatCoordinate(lat, 'lat')}
        />
        <Fact
          label={t('airports.field.lon')}
          value={formatCoordinate(lon, 'lon')}
        />
      </View>
      <View className={PAIR_CLASSES}>
        <Fact
          label={t('airports.field.elevation')}
          value={
            elevationFt === null
              ? t('airports.detail.unknown')
              : joinQuantity(formatAltitude(elevationFt, altUnit))
          }
        />
        <Fact
          label={t('airports.field.localTime')}
          value={formatLocalTime(timeMs, timeZone)}
          caption={formatUtcOffset(timeMs, timeZone)}
        />
      </View>
    </View>
  );
}
