import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '@/components/Badge';
import {Text} from '@/components/Text';
import type {AirportEntry} from '@/features/airports/AirportEntry';
import {formatLocation} from '@/features/airports/formatAirport';

export function AirportHeading({entry}: {entry: AirportEntry}) {
  const {t} = useTranslation();
  const {airport, iataCode, officialName} = entry;
  const codes = [...new Set([airport.ident, iataCode])].filter(
    code => code !== null,
  );
  const caption = [officialName, formatLocation(entry)]
    .filter(Boolean)
    .join('\n');

  return (
    <View className="gap-2">
      <View>
        <Text role="heading" className="font-bold text-2xl">
          {airport.name}
        </Text>
        {caption !== '' && (
          <Text className="text-sm text-gray-600">{caption}</Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {codes.map(code => (
          <Badge key={code} label={code} tone="info" />
        ))}
        <Badge label={t(`airports.type.${entry.type}`)} />
        {!airport.isCustom && <Badge label={t('airports.detail.builtIn')} />}
      </View>
    </View>
  );
}
