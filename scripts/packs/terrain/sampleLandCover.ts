import {rgb} from 'd3-color';

import {blurMask} from '../raster/blurMask';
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
  const mask = blurMask(
    rasterizeLayers(grid, geometry, ['glaciers']),
    GLACIER_BLUR_CELLS,
  );
  [GLACIER.r, GLACIER.g, GLACIER.b].forEach((glacierValue, channel) => {
    const values = channels[channel];
    for (let index = 0; index < values.length; index++) {
      values[index] +=
        (glacierValue - values[index]) * mask[index] * GLACIER_OPACITY;
    }
  });
  return channels;
}
