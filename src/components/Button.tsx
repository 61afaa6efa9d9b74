import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import {twMerge} from 'tailwind-merge';

import {colors} from '@/constants/colors';

import {Text} from './Text';
import {Touchable} from './Touchable';

const VARIANTS = {
  primary: {background: 'bg-primary', color: colors.white},
  secondary: {background: 'bg-gray-100', color: colors.gray[900]},
  tinted: {background: 'bg-primary-tint', color: colors.primary.DEFAULT},
  plain: {background: 'bg-transparent', color: colors.primary.DEFAULT},
  destructive: {background: 'bg-error', color: colors.white},
  destructiveTinted: {background: 'bg-error-tint', color: colors.error.DEFAULT},
};

const SIZES = {
  large: {container: 'min-h-14 px-4', label: 'text-lg', iconSize: 22},
  small: {container: 'px-4', label: 'text-md', iconSize: 18},
};

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  className,
}: Props) {
  const {background, color} = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      className={twMerge(
        'flex-row items-center justify-center gap-2 rounded-lg py-2',
        background,
        SIZES[size].container,
        isBusy && 'opacity-100',
        className,
      )}>
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {Icon && !isBusy && <Icon size={SIZES[size].iconSize} color={color} />}
      <Text
        className={twMerge(
          'shrink text-center font-semibold',
          SIZES[size].label,
        )}
        style={{color}}>
        {label}
      </Text>
    </Touchable>
  );
}
