import {range} from 'd3-array';
import {rgb} from 'd3-color';
import {scaleLinear} from 'd3-scale';

import {SHALLOW_WATER_COLOR} from '@/features/map/tileSchema';

import type {SampleAxes} from '../raster/sampleRaster';
import {calculateHillshade, type SlopeGain} from './calculateHillshade';

const MAX_ROOT_DEPTH = 110;

/** By the square root of the depth in metres. Only reef banks are under 25 m. */
export const getSeaColor = scaleLinear(
  [0, 5, 12, 24, 45, 62, 76, MAX_ROOT_DEPTH],
  [
    '#41A9B8',
    SHALLOW_WATER_COLOR,
    '#236795',
    '#1D5786',
    '#164472',
    '#10335E',
    '#0C264B',
    '#071733',
  ],
);

const PALETTE_STEPS_PER_ROOT_METER = 8;
const PALETTE = range(0, MAX_ROOT_DEPTH, 1 / PALETTE_STEPS_PER_ROOT_METER).map(
  rootDepth => rgb(getSeaColor(rootDepth)),
);
const SLOPE_GAIN: SlopeGain = {base: 0.2, perRootMeter: 0};
/** Shading fades in with depth, since the shelves hold mostly source noise. */
const SHADING_CONTRAST_PER_ROOT_METER = 0.007;

/** Returns RGBA pixels of the shaded seabed. `heights` are negative depths. */
export function paintSeabed(
  heights: Float32Array,
  opacities: Float32Array,
  axes: SampleAxes,
): Uint8ClampedArray {
  const illuminations = calculateHillshade(heights, axes, SLOPE_GAIN);
  const pixels = new Uint8ClampedArray(heights.length * 4);
  for (let index = 0; index < heights.length; index++) {
    const rootDepth = Math.abs(heights[index]);
    const color = PALETTE[Math.floor(rootDepth * PALETTE_STEPS_PER_ROOT_METER)];
    const brightness =
      1 + SHADING_CONTRAST_PER_ROOT_METER * rootDepth * illuminations[index];
    pixels[index * 4] = color.r * brightness;
    pixels[index * 4 + 1] = color.g * brightness;
    pixels[index * 4 + 2] = color.b * brightness;
    pixels[index * 4 + 3] = 255 * opacities[index];
  }
  return pixels;
}
