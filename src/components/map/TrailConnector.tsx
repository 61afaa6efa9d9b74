import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import {colors} from '@/constants/colors';
import {getRectStyle} from '@/features/map/components/getRectStyle';
import {createCenteredRect, type Point} from '@/features/map/geometry';
import {TRAIL_WIDTH_PT} from '@/features/map/route/trailStyle';

const UNSCALED_LENGTH_PT = 100;
const BAR_STYLE = {
  ...getRectStyle(
    createCenteredRect({x: 0, y: 0}, UNSCALED_LENGTH_PT, TRAIL_WIDTH_PT),
  ),
  backgroundColor: colors.display.highlight,
};

interface Props {
  from: Point;
  toX: DerivedValue<number>;
  toY: DerivedValue<number>;
}

/** Extends the trail to the aircraft between two fixes, without redrawing a path. */
export function TrailConnector({from: {x, y}, toX, toY}: Props) {
  const stretchStyle = useAnimatedStyle(() => {
    const deltaX = toX.get() - x;
    const deltaY = toY.get() - y;
    return {
      transform: [
        {translateX: x + deltaX / 2},
        {translateY: y + deltaY / 2},
        {rotate: `${Math.atan2(deltaY, deltaX)}rad`},
        {scaleX: Math.max(1, Math.hypot(deltaX, deltaY)) / UNSCALED_LENGTH_PT},
      ],
    };
  });
  return <Animated.View style={[BAR_STYLE, stretchStyle]} />;
}
