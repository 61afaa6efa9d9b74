import type {ReactNode} from 'react';
import {View} from 'react-native';
import {twJoin} from 'tailwind-merge';

import {useWindowLayout} from '@/hooks/useWindowLayout';

interface Props {
  start: ReactNode;
  end: ReactNode;
}

/** Two columns in a wide window, stacked in a narrow one. */
export function Columns({start, end}: Props) {
  const {isWide} = useWindowLayout();
  const columnClasses = twJoin('gap-6', isWide && 'flex-1');
  return (
    <View className={isWide ? 'flex-row gap-10' : 'gap-6'}>
      <View className={columnClasses}>{start}</View>
      <View className={columnClasses}>{end}</View>
    </View>
  );
}
