import {useEffect, useRef} from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type {Point} from '@/features/map/geometry';

/** A little more than the usual time between fixes. */
const MAX_MOVE_DURATION_MS = 1200;

/**
 * Moves to each new `target` in the time that passed since the last one. The
 * result changes by whole pixels, which keeps text sharp and the screen idle
 * for most frames.
 */
export function useAnimatedPoint({x, y}: Point, pixelRatio: number) {
  const exactPoint = useSharedValue({x, y});
  const lastMoveAt = useRef<number | null>(null);

  useEffect(() => {
    const now = performance.now();
    if (lastMoveAt.current !== null) {
      const duration = Math.min(now - lastMoveAt.current, MAX_MOVE_DURATION_MS);
      exactPoint.set(withTiming({x, y}, {duration, easing: Easing.linear}));
    }
    lastMoveAt.current = now;
  }, [exactPoint, x, y]);

  return {
    x: useDerivedValue(
      () => Math.round(exactPoint.get().x * pixelRatio) / pixelRatio,
    ),
    y: useDerivedValue(
      () => Math.round(exactPoint.get().y * pixelRatio) / pixelRatio,
    ),
  };
}
