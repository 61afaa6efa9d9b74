import {useWindowDimensions, View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {Text} from '@/components/Text';
import {NARROW_WINDOW_MAX_WIDTH} from '@/constants/layout';
import {joinQuantity, type Quantity} from '@/utils/formatQuantity';

interface Props {
  figures: {label: string; quantity: Quantity}[];
}

/** A narrow column gets one line per figure. */
export function FigureRow({figures}: Props) {
  const {width, height, fontScale} = useWindowDimensions();
  // A column in landscape is about as wide as the window's shorter side.
  const isNarrow =
    Math.min(width, height) / fontScale <= NARROW_WINDOW_MAX_WIDTH;
  return (
    <View
      className={twJoin(
        'gap-x-3 gap-y-1 rounded-xl bg-gray-50 px-4 py-3',
        !isNarrow && 'flex-row flex-wrap',
      )}>
      {figures.map(({label, quantity}) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${joinQuantity(quantity)}`}
          className={
            isNarrow ? 'flex-row items-center justify-between gap-3' : 'grow'
          }>
          <Text className="shrink text-xs text-gray-600">{label}</Text>
          <View className="flex-row items-baseline gap-1">
            <Text className="font-bold text-xl">{quantity.value}</Text>
            {quantity.unit !== '' && (
              <Text className="font-medium text-xs text-gray-600">
                {quantity.unit}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}
