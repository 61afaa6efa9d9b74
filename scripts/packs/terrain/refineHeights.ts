import {MAX_TILE_ZOOM} from '@/features/map/tileSchema';

import {blurMask} from '../raster/blurMask';
import {blurGrid, mapSmoothstep} from '../raster/gridFilters';
import {sampleRaster, type Raster} from '../raster/sampleRaster';
import {PATCH_VALUE_SCALE} from '../sources/readRasterSources';
import type {TileGeometry} from '../tiles/buildVectorLayers';
import {rasterizeLayers, type TileGrid} from './tileGrid';

// Blur radii in tile units. Three times each must fit in SOURCE_BUFFER.
const SHORE_BLUR_RADIUS = 64;
const VALLEY_BLUR_RADIUS = 64;
const PATCH_BLUR_RADIUS = 48;
const MAX_SHARPENING_BLUR_RADIUS = 64;

/** The grid's source quantizes high ground coarsely, so more detail is lost there. */
const SHARPENING_GAIN_PER_ROOT_METER = 0.07;
/** The gain is halved for a detail of this many root metres, so that steep slopes do not ring. */
const HALF_GAIN_DETAIL = 0.9;
/** The blurred land fraction at which the ground reaches sea level. */
const SEA_LEVEL_LAND_FRACTION = 0.2;
const VALLEY_MASK_GAIN = 7;
// Under a wide lake, the ground is lowered by the lesser of these.
const MAX_VALLEY_DEPTH_FRACTION = 0.14;
const MAX_VALLEY_DEPTH_M = 260;

/** An unsharp mask, which restores the ridges and valleys that the built-in grid's cells flatten. */
export function sharpenHeights(
  heights: Float32Array,
  {cellSize}: TileGrid,
  zoom: number,
): void {
  const radius = MAX_SHARPENING_BLUR_RADIUS / 2 ** (MAX_TILE_ZOOM - zoom);
  const blurred = blurGrid(heights.slice(), radius / cellSize);
  for (let index = 0; index < heights.length; index++) {
    const detail = heights[index] - blurred[index];
    const gain =
      (SHARPENING_GAIN_PER_ROOT_METER * blurred[index]) /
      (1 + Math.abs(detail) / HALF_GAIN_DETAIL);
    heights[index] = Math.max(0, heights[index] + gain * detail);
  }
}

// The built-in grid is too coarse to know shores and rivers, so without these
// two steps its contours would run across the water.

export function lowerShores(
  heights: Float32Array,
  grid: TileGrid,
  geometry: TileGeometry,
): void {
  const land = rasterizeLayers(grid, geometry, ['land']);
  if (land.includes(0)) {
    const factors = mapSmoothstep(
      blurMask(land, SHORE_BLUR_RADIUS / grid.cellSize),
      SEA_LEVEL_LAND_FRACTION,
      1,
    );
    for (let index = 0; index < heights.length; index++) {
      heights[index] *= factors[index];
    }
  }
}

export function lowerValleys(
  heights: Float32Array,
  grid: TileGrid,
  geometry: TileGeometry,
): void {
  const water = blurMask(
    rasterizeLayers(grid, geometry, ['lakes', 'rivers', 'streams']),
    VALLEY_BLUR_RADIUS / grid.cellSize,
  );
  for (let index = 0; index < heights.length; index++) {
    const valley = water[index] * VALLEY_MASK_GAIN;
    const metersPerRootMeter = 2 * heights[index];
    const maxDepth = Math.min(
      MAX_VALLEY_DEPTH_FRACTION * heights[index],
      MAX_VALLEY_DEPTH_M / metersPerRootMeter,
    );
    heights[index] -= (maxDepth * valley) / (1 + valley);
  }
}

export function hasPatchCoverage(patch: Raster, grid: TileGrid): boolean {
  const [, coverage] = sampleRaster(patch, grid);
  return coverage.some(value => value > 0);
}

/** Replaces the heights where the patch has data, fading in from its edges. */
export function applyPatch(
  heights: Float32Array,
  grid: TileGrid,
  patch: Raster,
): void {
  const [weightedHeights, coverage] = sampleRaster(
    patch,
    grid,
    1 / PATCH_VALUE_SCALE,
  );
  const blurredCoverage = blurGrid(
    coverage.slice(),
    PATCH_BLUR_RADIUS / grid.cellSize,
  );
  const weights = mapSmoothstep(
    coverage.map((value, index) => Math.min(value, blurredCoverage[index])),
    0.5,
    1,
  );
  weights.forEach((weight, index) => {
    if (weight > 0) {
      heights[index] +=
        (weightedHeights[index] / coverage[index] - heights[index]) * weight;
    }
  });
}
