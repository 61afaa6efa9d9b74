import {useWindowDimensions} from 'react-native';

import {
  COMPACT_WINDOW_MAX_HEIGHT,
  LARGE_WINDOW_MIN_SIZE,
  NARROW_WINDOW_MAX_WIDTH,
  TWO_COLUMN_MIN_WIDTH,
} from '@/constants/layout';

/** Layout follows the window, not the device: a tablet in split view gets the phone layout. */
export function useWindowLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  const isLarge = Math.min(width, height) >= LARGE_WINDOW_MIN_SIZE;
  return {
    width,
    height,
    isLandscape: width > height,
    /** A small phone, or a phone with enlarged text. */
    isNarrow: width / fontScale <= NARROW_WINDOW_MAX_WIDTH,
    isWide: width >= TWO_COLUMN_MIN_WIDTH,
    isLarge,
    /** A small phone, or any phone in landscape. */
    isCompact: !isLarge && height <= COMPACT_WINDOW_MAX_HEIGHT,
  };
}
