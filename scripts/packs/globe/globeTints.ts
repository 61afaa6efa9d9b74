import {DEPTH_BANDS} from '@/features/map/depthBands';
import type {GlobeTintProperties} from '@/features/map/tileSchema';

import {getSeaColor} from '../terrain/paintSeabed';
import type {GlobeSample} from './sampleGlobeCell';

export interface GlobeTint extends GlobeTintProperties {
  /** Positive where the tint is painted, and continuous across its boundary. */
  calculateValue: (sample: GlobeSample) => number;
  surface: 'land' | 'ocean' | 'seabed';
}

export const COAST_LAND_FRACTION = 0.45;
const MAX_SEABED_LAND_FRACTION = 0.2;
/** Takes a tint's colour from inside its depth range, in root metres. */
const DEPTH_COLOR_OFFSET = 3;
/** Weighs the land fraction against colour and depth differences. */
const LAND_FRACTION_GAIN = 100;

function createLandTint(
  color: string,
  opacity: number,
  calculateValue: GlobeTint['calculateValue'],
): GlobeTint {
  return {surface: 'land', color, opacity, calculateValue};
}

function createDepthTint(minRootDepth: number): GlobeTint {
  return {
    surface: 'seabed',
    color: getSeaColor(minRootDepth + DEPTH_COLOR_OFFSET).formatHex(),
    opacity: 1,
    calculateValue: ({rootDepth, land}) =>
      Math.min(
        rootDepth - minRootDepth,
        (MAX_SEABED_LAND_FRACTION - land) * LAND_FRACTION_GAIN,
      ),
  };
}

/** From forest to sand, the land cover's red channel rises steadily. */
const COVER_COLOR_BY_MIN_RED = [
  [74, '#4F7643'],
  [92, '#617F48'],
  [110, '#758850'],
  [130, '#8C915B'],
  [152, '#A49B68'],
  [176, '#BBA373'],
  [198, '#CDAE7B'],
  [218, '#DBBA85'],
] as const;

/** In draw order: land cover, relief, the ocean over both, then its depths. */
export const GLOBE_TINTS: GlobeTint[] = [
  ...COVER_COLOR_BY_MIN_RED.map(([minRed, color]) =>
    createLandTint(color, 1, ({red}) => red - minRed),
  ),
  createLandTint('#BC6C3E', 0.28, ({red, green}) => red - 1.27 * green),
  createLandTint('#BCCCDC', 1, ({blue}) => blue - 178),
  createLandTint('#FFF8E2', 0.2, ({illumination}) => illumination - 0.26),
  createLandTint('#0F1D2B', 0.13, ({illumination}) => -illumination - 0.16),
  createLandTint('#0F1D2B', 0.18, ({illumination}) => -illumination - 0.38),
  {
    surface: 'ocean',
    color: DEPTH_BANDS.colors[3],
    opacity: 1,
    calculateValue: ({land}) => COAST_LAND_FRACTION - land,
  },
  ...[11, 24, 38, 49, 56, 61, 65, 69, 73, 77].map(createDepthTint),
];
