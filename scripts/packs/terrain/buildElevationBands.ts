import {
  LOWER_BAND_FILL,
  UPPER_BAND_FILLS,
  type BandFill,
} from '@/features/map/terrainBands';
import {clamp} from '@/utils/clamp';

import {reversePath} from '../geometry/path';
import type {TileLayer} from '../tiles/encodeLayers';
import {castBandShadows} from './castBandShadows';
import type {TileGrid} from './tileGrid';
import {
  createPolygonLayer,
  OUTER_RING,
  traceBands,
  type Band,
} from './traceBands';

/**
 * Translucent fills over the image give the terrain crisp steps, but a stack of
 * them would hide the land cover. So the image holds the smooth inverse of the
 * stack, and only the steps remain. This plan keeps that inverse within 0 to
 * 255; clipping it would show as a seam.
 */
interface FillPlan {
  /** Every `stride`-th band is filled, and is one step. */
  stride: number;
  /** Steps up to this one darken the ground below; the rest lighten it above. */
  pivotStep: number;
  upperFill: BandFill;
}

/** RGB pixels, and the height at each of them. */
interface Tint {
  pixels: Uint8ClampedArray;
  heights: Float32Array;
}

/** In root metres, chosen so that no boundary equals a value of the grid. */
const BAND_INTERVAL = 2.41;
/** From the most distinct steps to the weakest. */
const FILL_OPTIONS = [1, 2, 3].flatMap(stride =>
  UPPER_BAND_FILLS.map(upperFill => ({stride, upperFill})),
);

/** The smooth curve that passes through the middle of every step. */
function convertToSteps(height: number, stride: number): number {
  return (height / BAND_INTERVAL + 0.5) / stride - 0.5;
}

function calculateAbsorption({opacity}: BandFill): number {
  return -Math.log(1 - opacity);
}

/** The absorption that a value can be inverted for, by its distance from the fill. */
const MAX_ABSORPTIONS = Array.from({length: 256}, (_, distance) =>
  Math.log(255 / distance),
);

/** Returns the first option whose inverse fits, or else the last. */
function planFills(
  tint: Tint,
  bands: Band[],
  [{stride, upperFill}, ...weakerOptions] = FILL_OPTIONS,
): FillPlan {
  const {pixels, heights} = tint;
  const lowerAbsorption = calculateAbsorption(LOWER_BAND_FILL);
  const upperAbsorption = calculateAbsorption(upperFill);
  let minPivot = -Infinity;
  let maxPivot = Infinity;
  for (let index = 0; index < heights.length; index++) {
    const red = pixels[index * 3];
    const green = pixels[index * 3 + 1];
    const blue = pixels[index * 3 + 2];
    const step = convertToSteps(heights[index], stride);
    minPivot = Math.max(
      minPivot,
      step -
        MAX_ABSORPTIONS[255 - Math.min(red, green, blue)] / upperAbsorption,
    );
    maxPivot = Math.min(
      maxPivot,
      step + MAX_ABSORPTIONS[Math.max(red, green, blue)] / lowerAbsorption,
    );
  }
  if (Math.floor(maxPivot) < minPivot && weakerOptions.length > 0) {
    return planFills(tint, bands, weakerOptions);
  }
  const pivotStep = Math.floor(
    clamp(
      maxPivot,
      bands[0].index / stride,
      bands[bands.length - 1].index / stride,
    ),
  );
  return {stride, pivotStep, upperFill};
}

function invertFills(
  {pixels, heights}: Tint,
  {stride, pivotStep, upperFill}: FillPlan,
): Uint8ClampedArray {
  const lowerAbsorption = calculateAbsorption(LOWER_BAND_FILL);
  const upperAbsorption = calculateAbsorption(upperFill);
  const inverted = new Uint8ClampedArray(pixels.length);
  for (let index = 0; index < heights.length; index++) {
    const stepCount = convertToSteps(heights[index], stride) - pivotStep;
    const fillValue = stepCount > 0 ? 255 : 0;
    const gain = Math.exp(
      stepCount * (stepCount > 0 ? upperAbsorption : -lowerAbsorption),
    );
    for (let offset = index * 3; offset < (index + 1) * 3; offset++) {
      inverted[offset] = fillValue + (pixels[offset] - fillValue) * gain;
    }
  }
  return inverted;
}

function createFillLayer(
  {index, rings}: Band,
  {stride, pivotStep, upperFill}: FillPlan,
): TileLayer {
  return index / stride > pivotStep
    ? createPolygonLayer(`${upperFill.name}${index}`, rings)
    : createPolygonLayer(`${LOWER_BAND_FILL.name}${index}`, [
        OUTER_RING,
        ...rings.map(reversePath),
      ]);
}

/** Returns the band layers, and the RGB image that looks like `tint` under them. */
export function buildElevationBands(
  heights: Float32Array,
  grid: TileGrid,
  tint: Tint,
) {
  const allBands = traceBands(heights, grid, BAND_INTERVAL);
  const plan = planFills(tint, allBands);
  const bands = allBands.slice(1);
  const isFilled = ({index}: Band) => index % plan.stride === 0;
  const layers = [
    ...bands.filter(isFilled).map(band => createFillLayer(band, plan)),
    createPolygonLayer(
      'unfilledBands',
      bands.filter(band => !isFilled(band)).flatMap(({rings}) => rings),
    ),
    createPolygonLayer(
      'bandShadows',
      castBandShadows(bands.flatMap(({rings}) => rings)),
    ),
  ];
  return {layers, underlay: invertFills(tint, plan)};
}
