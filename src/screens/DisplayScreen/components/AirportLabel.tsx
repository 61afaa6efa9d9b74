import {View} from 'react-native';

import {DisplayText} from '@/components/display/DisplayText';
import {getDisplayCity} from '@/features/airports/getDisplayCity';
import type {Airport} from '@/models/Airport';

export function AirportLabel({airport}: {airport: Airport}) {
  return (
    <View className="max-w-[33%] flex-row items-baseline gap-2">
      <DisplayText numberOfLines={1} className="shrink font-semibold text-xl">
        {getDisplayCity(airport)}
      </DisplayText>
      <DisplayText className="font-medium text-display-caption">
        {airport.ident}
      </DisplayText>
    </View>
  );
}
