import {memo, useId} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

import {colors} from '@/constants/colors';

import {expandRect} from '../geometry';
import {getRectStyle} from './getRectStyle';

const MARGIN_RATIO = 0.25;

/** A soft shade around an aircraft of `size`, which sets it off from busy terrain. */
export const AircraftBackdrop = memo(function AircraftBackdrop({
  size,
}: {
  size: number;
}) {
  const gradientId = useId();
  const box = expandRect(
    {x: 0, y: 0, width: size, height: size},
    Math.round(size * MARGIN_RATIO),
  );
  return (
    <View style={getRectStyle(box)}>
      <Svg width={box.width} height={box.height} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.map.halo} stopOpacity={0.28} />
            <Stop offset={0.5} stopColor={colors.map.halo} stopOpacity={0.14} />
            <Stop offset={0.8} stopColor={colors.map.halo} stopOpacity={0.04} />
            <Stop offset={1} stopColor={colors.map.halo} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});
