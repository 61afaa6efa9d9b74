import {colors} from '@/constants/colors';

import type {PaintRule} from '../tileSchema';

export const TRAIL_WIDTH_PT = 4;

// prettier-ignore
export const TRAIL_RULES: readonly PaintRule[] = [
  {layer: 'trail', type: 'line', color: colors.map.halo, opacity: 0.6, widthPt: TRAIL_WIDTH_PT + 3},
  {layer: 'trail', type: 'line', color: colors.display.highlight, opacity: 1, widthPt: TRAIL_WIDTH_PT},
];

// prettier-ignore
export const PLANNED_ROUTE_RULES: readonly PaintRule[] = [
  {layer: 'route', type: 'line', color: colors.white, opacity: 0.22, widthPt: 3},
];
