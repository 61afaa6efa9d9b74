import {range} from 'd3-array';
import {rgb} from 'd3-color';
import {scaleLinear} from 'd3-scale';

import {DEPTH_BANDS} from '@/features/map/depthBands';

import type {SampleAxes} from '../raster/sampleRaster';
import {calculateHillshade, type SlopeGain} from './calculateHillshade';

export const MAX_ROOT_DEPTH = 110;

/**
 * Bands are closest on the deep floor, where slopes are gentle. No boundary
 * equals a value of the grid, since a flat area would then trace rounding noise.
 */
export const getDepthBandIndex = scaleLinear(
  [0, 10.1, 40.1, 56.1, 80.1, 92.1],
  [0, 4, 12, 24, 51, DEPTH_BANDS.colors.length - 1],
).clamp(true);
const getBandColor = scaleLinear(
  range(DEPTH_BANDS.colors.length),
  DEPTH_BANDS.colors,
);

export function getSeaColor(rootDepth: number) {
  return rgb(getBandColor(getDepthBandIndex(rootDepth)));
}

const PALETTE_STEPS_PER_ROOT_METER = 8;
const PALETTE = range(0, MAX_ROOT_DEPTH, 1 / PALETTE_STEPS_PER_ROOT_METER).map(
  getSeaColor,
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
