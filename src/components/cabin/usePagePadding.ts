import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useWindowLayout} from '@/hooks/useWindowLayout';

const LARGE_MARGINS = {horizontal: 64, top: 56, bottom: 48};
/** In a narrow window the status banner spans the top of the page. */
const COMPACT_MARGINS = {horizontal: 20, top: 90, bottom: 20};

/** The margins of a cabin page in points, with the safe areas. */
export function usePagePadding() {
  const insets = useSafeAreaInsets();
  const {isLarge} = useWindowLayout();
  const margins = isLarge ? LARGE_MARGINS : COMPACT_MARGINS;
  return {
    paddingTop: insets.top + margins.top,
    paddingRight: insets.right + margins.horizontal,
    paddingBottom: insets.bottom + margins.bottom,
    paddingLeft: insets.left + margins.horizontal,
  };
}
