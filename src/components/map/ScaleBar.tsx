import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {getRectStyle} from '@/features/map/components/getRectStyle';
import type {ScaleBarLayout} from '@/features/map/viewport/scaleBar';

export const ScaleBar = memo(function ScaleBar({
  caption,
  lengthPt,
  fontSize,
  box,
}: ScaleBarLayout) {
  return (
    <View
      className="flex-row items-center justify-center gap-2 rounded-[10px] bg-display-background/95"
      style={getRectStyle(box)}>
      <View
        className="h-2 border-x-2 border-b-2 border-white"
        style={{width: lengthPt}}
      />
      <Text
        allowFontScaling={false}
        className="font-medium text-white"
        style={{fontSize}}>
        {caption}
      </Text>
    </View>
  );
}, dequal);
