import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

interface Props {
  stops: readonly {offset: number; color: string; opacity?: number}[];
  direction?: 'down' | 'right';
}

/** Fills its parent with a linear gradient. */
export function GradientFill({stops, direction = 'down'}: Props) {
  const gradientId = useId();
  const isDown = direction === 'down';
  return (
    <View pointerEvents="none" className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={isDown ? 0 : 1}
            y2={isDown ? 1 : 0}>
            {stops.map(({offset, color, opacity = 1}) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
