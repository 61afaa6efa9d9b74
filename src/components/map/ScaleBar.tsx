import {dequal} from 'dequal';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@/components/Text';
import {getRectStyle} from '@/features/map/components/getRectStyle';
import type {ScaleBarLayout} from '@/features/map/viewport/scaleBar';
import type {Units} from '@/models/Units';

interface Props extends ScaleBarLayout {
  unit: Units['distanceUnit'];
}

export const ScaleBar = memo(function ScaleBar({
  distance,
  unit,
  lengthPt,
  fontSize,
  box,
}: Props) {
  const {t} = useTranslation();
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
        {`${distance} ${t(`units.symbol.${unit}`)}`}
      </Text>
    </View>
  );
}, dequal);
