import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet, View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';
import {joinQuantity, type Quantity} from '@/utils/formatQuantity';

import {DisplayText} from './DisplayText';

const SIZES = {
  compact: {
    label: 'text-2xs',
    value: 'font-medium text-[22px] leading-7',
    word: 'text-md leading-7',
    unit: 'text-2xs',
    iconSize: 14,
  },
  small: {
    label: 'text-xs',
    value: 'font-medium text-[30px] leading-10',
    word: 'text-xl leading-10',
    unit: 'text-sm',
    iconSize: 16,
  },
  large: {
    label: 'text-base',
    value: 'font-medium text-4xl',
    word: 'text-[28px] leading-[48px]',
    unit: 'text-lg',
    iconSize: 20,
  },
  extraLarge: {
    label: 'text-lg',
    value: 'text-5xl',
    word: 'text-[38px] leading-[62px]',
    unit: 'text-xl',
    iconSize: 22,
  },
  smallHeadline: {
    label: 'text-sm',
    value: 'font-light text-[44px] leading-[54px]',
    word: 'text-3xl',
    unit: 'text-base',
    iconSize: 16,
  },
  mediumHeadline: {
    label: 'text-xl',
    value: 'font-light text-[84px] leading-[100px]',
    word: 'text-5xl',
    unit: 'text-2xl',
    iconSize: 24,
  },
  largeHeadline: {
    label: 'text-xl',
    value: 'font-light text-7xl',
    word: 'text-5xl',
    unit: 'text-3xl',
    iconSize: 24,
  },
};

export type ReadoutSize = keyof typeof SIZES;

interface Props {
  label: string;
  quantity: Quantity;
  /** Defaults to `large` in a large window and `small` otherwise. */
  size?: ReadoutSize;
  icon?: LucideIcon;
  isStale?: boolean;
  className?: string;
}

/** A captioned value in Display Mode. */
export function Readout({
  label,
  quantity,
  size,
  icon: Icon,
  isStale,
  className,
}: Props) {
  const {isLarge} = useWindowLayout();
  const classes = SIZES[size ?? (isLarge ? 'large' : 'small')];
  const isWord = /^[a-z]/i.test(quantity.value);
  const hasDigits = /\d/.test(quantity.value);

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${joinQuantity(quantity)}`}
      className={className}>
      <View className="max-w-full flex-row items-center gap-1.5">
        {Icon && <Icon size={classes.iconSize} color={colors.display.icon} />}
        <DisplayText
          numberOfLines={1}
          className={twJoin(
            'shrink font-medium text-display-caption',
            classes.label,
          )}>
          {label}
        </DisplayText>
      </View>
      <View className="flex-row items-baseline gap-1.5">
        <DisplayText
          numberOfLines={1}
          style={hasDigits && styles.tabularFigures}
          className={twJoin(
            isWord ? classes.word : classes.value,
            isStale && 'text-display-stale',
          )}>
          {quantity.value}
        </DisplayText>
        {quantity.unit ? (
          <DisplayText
            numberOfLines={1}
            className={twJoin(
              'font-medium text-display-caption',
              classes.unit,
            )}>
            {quantity.unit}
          </DisplayText>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabularFigures: {fontVariant: ['tabular-nums']},
});
