import {useWindowDimensions} from 'react-native';

import {LARGE_WINDOW_MIN_SIZE, TWO_COLUMN_MIN_WIDTH} from '@/constants/layout';

/** Layout follows the window, not the device: a tablet in split view gets the phone layout. */
export function useWindowLayout() {
  const {width, height} = useWindowDimensions();
  return {
    width,
    height,
    isLandscape: width > height,
    isWide: width >= TWO_COLUMN_MIN_WIDTH,
    isLarge: Math.min(width, height) >= LARGE_WINDOW_MIN_SIZE,
  };
}
