import {range} from 'd3-array';
import sharp from 'sharp';

import {rasterizeLandMask} from '../globe/rasterizeLandMask';
import {sampleRaster} from '../raster/sampleRaster';
import {
  readRasterSources,
  ROOT_METERS_PER_DEPTH_VALUE,
  ROOT_METERS_PER_ELEVATION_VALUE,
} from '../sources/readRasterSources';
import {readVectorSources} from '../sources/readVectorSources';
import {
  calculateHillshade,
  LAND_SLOPE_GAIN,
} from '../terrain/calculateHillshade';
import {paintRelief} from '../terrain/paintRelief';
import {paintSeabed} from '../terrain/paintSeabed';

/** An equirectangular RGBA image of the world. */
export interface WorldTexture {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const PIXELS_PER_DEGREE = 15;

export async function paintWorldTexture(): Promise<WorldTexture> {
  const {elevation, depth, landCover} = await readRasterSources();
  const width = 360 * PIXELS_PER_DEGREE;
  const height = 180 * PIXELS_PER_DEGREE;
  const axes = {
    lons: range(width).map(column => (column + 0.5) / PIXELS_PER_DEGREE - 180),
    lats: range(height).map(row => 90 - (row + 0.5) / PIXELS_PER_DEGREE),
  };
  const [land] = sampleRaster(
    rasterizeLandMask(await readVectorSources()),
    axes,
  );
  const [landHeights] = sampleRaster(
    elevation,
    axes,
    ROOT_METERS_PER_ELEVATION_VALUE,
  );
  const [seabedHeights] = sampleRaster(
    depth,
    axes,
    -ROOT_METERS_PER_DEPTH_VALUE,
  );
  const relief = paintRelief(
    landHeights,
    calculateHillshade(landHeights, axes, LAND_SLOPE_GAIN),
    sampleRaster(landCover, axes),
    axes,
  );
  const seabed = paintSeabed(
    seabedHeights,
    land.map(fraction => 1 - fraction),
    axes,
  );
  const pixels = await sharp(relief, {raw: {width, height, channels: 3}})
    .composite([
      {input: Buffer.from(seabed.buffer), raw: {width, height, channels: 4}},
    ])
    .raw()
    .toBuffer();
  return {pixels, width, height};
}
