import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useWindowLayout} from '@/hooks/useWindowLayout';

/** In points. A 7-inch tablet has no room for the large margins and text. */
const LARGE_PAGE_MIN_SIZE = 700;
const LARGE_MARGINS = {horizontal: 64, top: 56, bottom: 48};
const COMPACT_MARGINS = {horizontal: 20, top: 32, bottom: 20};

/**
 * The size and margins of a cabin page in points, with the safe areas. A status
 * banner makes the page shorter than the window, so its root takes `onLayout`.
 */
export function usePageLayout() {
  const insets = useSafeAreaInsets();
  const windowLayout = useWindowLayout();
  const [height, setHeight] = useState(windowLayout.height);
  const isLarge =
    Math.min(windowLayout.width, windowLayout.height) >= LARGE_PAGE_MIN_SIZE;
  const margins = isLarge ? LARGE_MARGINS : COMPACT_MARGINS;
  const padding = {
    paddingTop: insets.top + margins.top,
    paddingRight: insets.right + margins.horizontal,
    paddingBottom: insets.bottom + margins.bottom,
    paddingLeft: insets.left + margins.horizontal,
  };
  return {
    ...windowLayout,
    height,
    isLarge,
    padding,
    contentWidth:
      windowLayout.width - padding.paddingLeft - padding.paddingRight,
    contentHeight: height - padding.paddingTop - padding.paddingBottom,
    onLayout: (event: LayoutChangeEvent) =>
      setHeight(event.nativeEvent.layout.height),
  };
}
