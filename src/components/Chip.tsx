import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip one option of a radio group. */
  isSelected?: boolean;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon: Icon,
  accessibilityLabel,
}: Props) {
  const color = isSelected ? colors.primary.DEFAULT : colors.gray[900];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      className="justify-center py-1">
      <View
        className={twJoin(
          'flex-row items-center gap-1.5 rounded-full border px-3.5 py-[7px]',
          isSelected
            ? 'border-primary bg-primary-tint'
            : 'border-gray-200 bg-white',
        )}>
        {Icon && <Icon size={16} color={colors.primary.DEFAULT} />}
        <Text className="font-medium text-sm" style={{color}}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
