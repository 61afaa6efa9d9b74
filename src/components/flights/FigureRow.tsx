import {View} from 'react-native';

import {Text} from '@/components/Text';
import {joinQuantity, type Quantity} from '@/utils/formatQuantity';

interface Props {
  figures: {label: string; quantity: Quantity}[];
}

export function FigureRow({figures}: Props) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2 rounded-xl bg-gray-50 px-4 py-3">
      {figures.map(({label, quantity}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${joinQuantity(quantity)}`}
          className="grow">
          <Text className="text-xs text-gray-600">{label}</Text>
          <View className="flex-row items-baseline gap-1">
            <Text className="font-bold text-xl">{quantity.value}</Text>
            <Text className="font-medium text-xs text-gray-600">
              {quantity.unit}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
