import {colors} from '@/constants/colors';

import type {PaintRule} from '../tileSchema';

/** The outer edge of the atmosphere's glow, in globe radii. */
export const ATMOSPHERE_RADIUS_RATIO = 1.09;

// prettier-ignore
export const GLOBE_RULES = {
  borders: {layer: 'borders', type: 'line', color: colors.white, opacity: 0.42, widthPt: 0.7},
  graticule: {layer: 'graticule', type: 'line', color: colors.map.water, opacity: 0.09, widthPt: 0.7},
  /** The graticule of a globe without a map. */
  grid: {layer: 'grid', type: 'line', color: colors.map.grid, opacity: 1, widthPt: 1},
} satisfies Record<string, PaintRule>;

/** The limb's shading and haze, then the atmosphere, by distance from the disc's centre in globe radii. */
// prettier-ignore
export const ATMOSPHERE_STOPS = [
  {radiusRatio: 0.4, color: colors.map.sky, opacity: 0},
  {radiusRatio: 0.7, color: colors.map.sky, opacity: 0.1},
  {radiusRatio: 0.88, color: colors.map.sky, opacity: 0.3},
  {radiusRatio: 0.95, color: colors.primary.dark, opacity: 0.42},
  {radiusRatio: 0.985, color: colors.map.atmosphere, opacity: 0.58},
  {radiusRatio: 1, color: colors.map.horizon, opacity: 1},
  {radiusRatio: 1.007, color: colors.map.atmosphere, opacity: 0.72},
  {radiusRatio: 1.02, color: colors.primary.DEFAULT, opacity: 0.36},
  {radiusRatio: 1.045, color: colors.primary.DEFAULT, opacity: 0.12},
  {radiusRatio: ATMOSPHERE_RADIUS_RATIO, color: colors.primary.dark, opacity: 0},
];
