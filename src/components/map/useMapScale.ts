import {useWindowLayout} from '@/hooks/useWindowLayout';

const SMALL_WINDOW_SCALE = 0.8;

/** Labels and markers are sized for a tablet that is read across a cabin. */
export function useMapScale(): number {
  return useWindowLayout().isLarge ? 1 : SMALL_WINDOW_SCALE;
}
