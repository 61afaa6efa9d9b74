import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {DisplayPage} from '@/features/flight/selectPage';

export const FADE_DURATION_MS = 600;

interface Props {
  page: DisplayPage;
  isVisible: boolean;
  isCurrent: boolean;
  children: ReactNode;
}

export function PageLayer({page, isVisible, isCurrent, children}: Props) {
  const {t} = useTranslation();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    // `withTiming` jumps to its target when the system asks for reduced motion.
    opacity.set(isVisible ? withTiming(1, {duration: FADE_DURATION_MS}) : 0);
  }, [isVisible, opacity]);

  return (
    <Animated.View
      role="region"
      aria-label={t(`display.page.${page}`)}
      aria-hidden={!isCurrent}
      needsOffscreenAlphaCompositing
      style={[StyleSheet.absoluteFill, {zIndex: isCurrent ? 1 : 0}, fadeStyle]}>
      {children}
    </Animated.View>
  );
}
