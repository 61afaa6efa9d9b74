import {rgb} from 'd3-color';

import {blurGrid} from '../raster/gridFilters';
import {sampleRaster, type Raster} from '../raster/sampleRaster';
import type {TileGeometry} from '../tiles/buildVectorLayers';
import {rasterizeLayers, type TileGrid} from './tileGrid';

const GLACIER = rgb('#C8DAE8');
const GLACIER_OPACITY = 0.8;
/** The outlines are too coarse to draw sharply. */
const GLACIER_BLUR_CELLS = 0.8;

/** Returns the red, green and blue grids of the land cover, with the glaciers blended in. */
export function sampleLandCover(
  landCover: Raster,
  grid: TileGrid,
  geometry: TileGeometry,
): Float32Array[] {
  const channels = sampleRaster(landCover, grid);
  if (!geometry.get('glaciers')?.paths.length) {
    return channels;
  }
  const mask = blurGrid(
    rasterizeLayers(grid, geometry, ['glaciers']),
    GLACIER_BLUR_CELLS,
  );
  return [GLACIER.r, GLACIER.g, GLACIER.b].map((glacierValue, channel) =>
    channels[channel].map(
      (value, index) =>
        value + (glacierValue - value) * mask[index] * GLACIER_OPACITY,
    ),
  );
}
