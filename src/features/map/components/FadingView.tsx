import {useEffect, type PropsWithChildren} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {Rect} from '../geometry';
import {getRectStyle} from './getRectStyle';

const FADE_DURATION_MS = 250;

interface Props {
  bounds: Rect;
  isVisible: boolean;
}

export function FadingView({
  bounds,
  isVisible,
  children,
}: PropsWithChildren<Props>) {
  const targetOpacity = isVisible ? 1 : 0;
  const opacity = useSharedValue(targetOpacity);
  useEffect(() => {
    opacity.set(withTiming(targetOpacity, {duration: FADE_DURATION_MS}));
  }, [opacity, targetOpacity]);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View style={[getRectStyle(bounds), fadeStyle]}>
      {children}
    </Animated.View>
  );
}
