import {RADIANS_PER_DEGREE} from '@/utils/geo';

import type {SampleAxes} from '../raster/sampleRaster';

/** The vertical exaggeration is `base + perRootMeter * height`. */
export interface SlopeGain {
  base: number;
  perRootMeter: number;
}

/** Square roots understate high slopes, so the gain rises with height. */
export const LAND_SLOPE_GAIN: SlopeGain = {base: 0.05, perRootMeter: 0.0015};

/** Coarser grids flatten slopes; this exponent restores most of their contrast. */
const CELL_SIZE_EXPONENT = 0.5;
const REFERENCE_CELL_SIZE_DEG = 1 / 30;
/** Keeps polar rows, which the sources undersample, from being exaggerated. */
const MIN_LATITUDE_SCALE = 0.4;

/**
 * Returns each cell's illumination from the north-west: -1 facing away, 0 flat
 * and 1 facing the light. The outermost cells are 0.
 */
export function calculateHillshade(
  heights: Float32Array,
  {lons, lats}: SampleAxes,
  {base, perRootMeter}: SlopeGain,
): Float32Array {
  const width = lons.length;
  const illuminations = new Float32Array(heights.length);
  for (let row = 1; row < lats.length - 1; row++) {
    const cellSizeDeg =
      (lons[1] - lons[0]) *
      Math.max(MIN_LATITUDE_SCALE, Math.cos(lats[row] * RADIANS_PER_DEGREE));
    const scale = (REFERENCE_CELL_SIZE_DEG / cellSizeDeg) ** CELL_SIZE_EXPONENT;
    for (let index = row * width + 1; index < (row + 1) * width - 1; index++) {
      const rise =
        heights[index + 1] -
        heights[index - 1] +
        heights[index + width] -
        heights[index - width];
      const slope = rise * scale * (base + perRootMeter * heights[index]);
      illuminations[index] = slope / Math.sqrt(1 + slope * slope);
    }
  }
  return illuminations;
}
