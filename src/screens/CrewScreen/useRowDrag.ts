import {sum} from 'd3-array';
import {useEffect, useRef, useState} from 'react';
import type {ScrollView, ScrollViewProps} from 'react-native';

import {useServices} from '@/services/ServicesContext';
import {clampValue} from '@/utils/clampValue';

import {calculateRowDrag, getScrollDirection} from './calculateRowDrag';

const SCROLL_INTERVAL_MS = 16;
const SCROLL_STEP_PT = 8;

interface DragGesture {
  index: number;
  /** Relative to the window, so it excludes the scrolled distance. */
  translationY: number;
  startScrollY: number;
  scrollY: number;
}

/** The drag in progress in a `ScrollView`, which scrolls while the dragged row crosses its edge. */
export function useRowDrag(
  rowHeights: number[],
  onMove: (fromIndex: number, toIndex: number) => void,
) {
  const {clock} = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollYRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [gesture, setGesture] = useState<DragGesture | null>(null);

  const scrollY = gesture?.scrollY;
  const scrolledDistance = gesture ? gesture.scrollY - gesture.startScrollY : 0;
  const maxScrollY = Math.max(0, sum(rowHeights) - viewportHeight);
  const calculateDrag = (index: number, translationY: number) =>
    calculateRowDrag(rowHeights, index, translationY + scrolledDistance);
  const drag = gesture && calculateDrag(gesture.index, gesture.translationY);
  const scrollDirection = drag
    ? getScrollDirection(rowHeights, drag, gesture.scrollY, viewportHeight)
    : 0;

  useEffect(() => {
    if (scrollDirection === 0) {
      return undefined;
    }
    const step = scrollDirection * SCROLL_STEP_PT;
    return clock.startInterval(() => {
      setGesture(
        current =>
          current && {
            ...current,
            scrollY: clampValue(current.scrollY + step, 0, maxScrollY),
          },
      );
    }, SCROLL_INTERVAL_MS);
  }, [clock, maxScrollY, scrollDirection]);

  useEffect(() => {
    if (scrollY !== undefined) {
      scrollViewRef.current?.scrollTo({y: scrollY, animated: false});
    }
  }, [scrollY]);

  function updateDrag(index: number, translationY: number) {
    const startScrollY = scrollYRef.current;
    setGesture(current =>
      current
        ? {...current, translationY}
        : {index, translationY, startScrollY, scrollY: startScrollY},
    );
  }

  function endDrag(index: number, translationY: number, isCompleted: boolean) {
    setGesture(null);
    if (isCompleted) {
      onMove(index, calculateDrag(index, translationY).toIndex);
    }
  }

  const scrollViewProps: ScrollViewProps = {
    scrollEventThrottle: SCROLL_INTERVAL_MS,
    onLayout: event => setViewportHeight(event.nativeEvent.layout.height),
    onScroll: event => {
      scrollYRef.current = event.nativeEvent.contentOffset.y;
    },
  };

  return {drag, updateDrag, endDrag, scrollViewRef, scrollViewProps};
}
