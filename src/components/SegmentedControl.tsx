import {View} from 'react-native';
import {twJoin, twMerge} from 'tailwind-merge';

import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<T> {
  label: string;
  options: readonly T[];
  value: T;
  getOptionLabel: (option: T) => string;
  onChange: (option: T) => void;
  className?: string;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
  className,
}: Props<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={twMerge(
        'flex-row rounded-[10px] bg-gray-100 p-0.5',
        className,
      )}>
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className={twJoin(
              'flex-1 items-center justify-center rounded-lg border',
              isSelected
                ? 'border-gray-200 bg-white'
                : 'border-transparent bg-transparent',
            )}>
            <Text
              className={twJoin(
                'text-center text-md',
                isSelected
                  ? 'font-semibold text-primary'
                  : 'font-medium text-gray-600',
              )}>
              {getOptionLabel(option)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
