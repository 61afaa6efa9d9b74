import {View} from 'react-native';

import {DisplayText} from '@/components/display/DisplayText';
import type {Airport} from '@/models/Airport';

export function AirportLabel({airport}: {airport: Airport}) {
  return (
    <View className="max-w-[33%] flex-row items-baseline gap-2">
      <DisplayText numberOfLines={1} className="shrink font-semibold text-xl">
        {airport.name}
      </DisplayText>
      <DisplayText className="font-medium text-display-caption">
        {airport.ident}
      </DisplayText>
    </View>
  );
}
