import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {useWindowLayout} from '@/hooks/useWindowLayout';

interface Props {
  start: ReactNode;
  end: ReactNode;
  /** Stacks the columns in a wide window too. */
  isStacked?: boolean;
}

/** Two columns in a wide window, stacked in a narrow one. */
export function Columns({start, end, isStacked}: Props) {
  const {isWide} = useWindowLayout();
  const isRow = isWide && !isStacked;
  const columnClasses = twJoin('gap-6', isRow && 'flex-1');
  return (
    <View className={isRow ? 'flex-row gap-10' : 'gap-6'}>
      <View className={columnClasses}>{start}</View>
      <View className={columnClasses}>{end}</View>
    </View>
  );
}
