import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Circle, Path} from 'react-native-svg';

import {colors} from '@/constants/colors';
import {useWindowLayout} from '@/hooks/useWindowLayout';

/** The height of the camera's header and controls, in points. */
const RESERVED_HEIGHT = 240;
const CORNER_MASK_PATH =
  'M0 0H100V100H0Z M0 50a50 50 0 1 0 100 0a50 50 0 1 0 -100 0Z';

/** A square frame that dims what the round crew photo leaves out. */
export function Viewfinder({children}: PropsWithChildren) {
  const {width, height} = useWindowLayout();
  const insets = useSafeAreaInsets();
  const size = Math.min(
    width,
    height - insets.top - insets.bottom - RESERVED_HEIGHT,
  );
  return (
    <View
      className="overflow-hidden bg-black"
      style={{width: size, height: size}}>
      {children}
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}>
        <Path
          d={CORNER_MASK_PATH}
          fill={colors.black}
          fillOpacity={0.55}
          fillRule="evenodd"
        />
        <Circle
          cx={50}
          cy={50}
          r={49.8}
          fill="none"
          stroke={colors.white}
          strokeWidth={0.35}
          strokeDasharray={[1.4, 1.2]}
        />
      </Svg>
    </View>
  );
}
