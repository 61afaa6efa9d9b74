import {range} from 'd3-array';

import {clampValue} from '@/utils/clampValue';

import {blurGrid} from '../raster/gridFilters';
import {sampleRaster, type Raster} from '../raster/sampleRaster';
import {
  ROOT_METERS_PER_DEPTH_VALUE,
  ROOT_METERS_PER_ELEVATION_VALUE,
  type RasterSources,
} from '../sources/readRasterSources';
import {
  calculateHillshade,
  LAND_SLOPE_GAIN,
} from '../terrain/calculateHillshade';

/** The globe is cut into square cells, which keeps each feature small. */
export const CELL_SIZE_DEG = 15;
export const SAMPLES_PER_DEGREE = 6;
/** Neighbouring cells share their edge samples. */
export const CELL_SAMPLE_COUNT = CELL_SIZE_DEG * SAMPLES_PER_DEGREE + 1;

export interface GlobeSample {
  /** The fraction that is neither ocean nor lake. */
  land: number;
  red: number;
  green: number;
  blue: number;
  rootDepth: number;
  illumination: number;
}

/** The rasters have no rows beyond the poles for the filter to read. */
const MAX_SAMPLED_LATITUDE = 89;
const BLUR_RADIUS_SAMPLES = 0.8;
const MARGIN_SAMPLES = 4;

/** Returns the samples of one cell in row-major order. */
export function sampleGlobeCell(
  west: number,
  north: number,
  landMask: Raster,
  {landCover, depth, elevation}: RasterSources,
): GlobeSample[] {
  const offsetsDeg = range(
    -MARGIN_SAMPLES,
    CELL_SAMPLE_COUNT + MARGIN_SAMPLES,
  ).map(index => index / SAMPLES_PER_DEGREE);
  const size = offsetsDeg.length;
  const axes = {
    lons: offsetsDeg.map(offset => west + offset),
    lats: offsetsDeg.map(offset =>
      clampValue(north - offset, -MAX_SAMPLED_LATITUDE, MAX_SAMPLED_LATITUDE),
    ),
  };
  const [land] = sampleRaster(landMask, axes);
  const [heights] = sampleRaster(
    elevation,
    axes,
    ROOT_METERS_PER_ELEVATION_VALUE,
  );
  const illuminations = calculateHillshade(heights, axes, LAND_SLOPE_GAIN);
  const [reds, greens, blues, rootDepths] = [
    ...sampleRaster(landCover, axes),
    ...sampleRaster(depth, axes, ROOT_METERS_PER_DEPTH_VALUE),
  ].map(grid => blurGrid(grid, BLUR_RADIUS_SAMPLES));
  return range(CELL_SAMPLE_COUNT ** 2).map(sampleIndex => {
    const row = Math.floor(sampleIndex / CELL_SAMPLE_COUNT) + MARGIN_SAMPLES;
    const index =
      row * size + (sampleIndex % CELL_SAMPLE_COUNT) + MARGIN_SAMPLES;
    return {
      land: land[index],
      red: reds[index],
      green: greens[index],
      blue: blues[index],
      rootDepth: rootDepths[index],
      illumination: illuminations[index],
    };
  });
}
