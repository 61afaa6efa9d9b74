import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useWindowLayout} from '@/hooks/useWindowLayout';

import {Columns} from '../Columns';

interface Props {
  start: ReactNode;
  end: ReactNode;
  preview: ReactNode;
}

/** The fields in `start` and `end` are left of `preview` in landscape, and above it in portrait. */
export function FormWithPreview({start, end, preview}: Props) {
  const {isWide, isLandscape} = useWindowLayout();
  const isSideBySide = isWide && isLandscape;

  return (
    <View className={isSideBySide ? 'grow flex-row gap-10' : 'grow gap-6'}>
      <View className={isSideBySide ? 'flex-[3]' : undefined}>
        <Columns start={start} end={end} isStacked={isSideBySide} />
      </View>
      <View className={isSideBySide ? 'flex-[5]' : 'grow'}>{preview}</View>
    </View>
  );
}
