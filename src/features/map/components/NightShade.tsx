import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {colors} from '@/constants/colors';

import {createCenteredRect, getCenter, type Rect} from '../geometry';
import {TWILIGHT_PATH_OPACITY} from '../night/buildTwilightPaths';
import {getRectStyle} from './getRectStyle';

/** The shade has no sharp edge, so a small bitmap is drawn and then enlarged by this factor. */
const ENLARGEMENT = 4;

interface Props {
  paths: readonly string[];
  area: Rect;
}

export const NightShade = memo(function NightShade({paths, area}: Props) {
  const width = Math.ceil(area.width / ENLARGEMENT);
  const height = Math.ceil(area.height / ENLARGEMENT);
  const transform = [
    {scaleX: area.width / width},
    {scaleY: area.height / height},
  ];
  return (
    <View
      testID="night-shade"
      style={[
        getRectStyle(createCenteredRect(getCenter(area), width, height)),
        {transform},
      ]}>
      <Svg
        width={width}
        height={height}
        viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
        preserveAspectRatio="none">
        {paths.map((path, index) => (
          <Path
            key={index}
            d={path}
            fill={colors.map.night}
            fillOpacity={TWILIGHT_PATH_OPACITY}
          />
        ))}
      </Svg>
    </View>
  );
}, dequal);
