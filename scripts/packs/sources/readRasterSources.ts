import sharp from 'sharp';

import {createSharedArray} from '../createSharedArray';
import type {Raster} from '../raster/sampleRaster';
import {getDataFilePath} from './dataFiles';

// The builder measures heights and depths in "root metres", the square root of
// metres, which resolves plains and mountains about equally well.
export const ROOT_METERS_PER_ELEVATION_VALUE = 1 / 3;
export const ROOT_METERS_PER_DEPTH_VALUE = 0.4;
/** A patch's two channels, root metres and coverage (0 or 1), are times this. */
export const PATCH_VALUE_SCALE = 256;

export interface RasterSources {
  elevation: Raster;
  /** The mean over about 60 km. */
  meanElevation: Raster;
  depth: Raster;
  landCover: Raster;
  /** From --elevation-file. */
  elevationPatch?: Raster;
}

async function readWorldRaster(
  fileName: string,
  colorSpace: 'b-w' | 'srgb',
): Promise<Raster> {
  const {data, info} = await sharp(getDataFilePath(fileName))
    .toColorspace(colorSpace)
    .raw()
    .toBuffer({resolveWithObject: true});
  const values = createSharedArray(Uint8Array, data.length);
  values.set(data);
  return {
    values,
    width: info.width,
    height: info.height,
    channelCount: info.channels,
    west: -180,
    north: 90,
    cellWidthDeg: 360 / info.width,
    cellHeightDeg: 180 / info.height,
  };
}

export async function readRasterSources(): Promise<RasterSources> {
  const [elevation, meanElevation, depth, landCover] = await Promise.all([
    readWorldRaster('land-elevation.png', 'b-w'),
    readWorldRaster('mean-elevation.png', 'b-w'),
    readWorldRaster('sea-depth.png', 'b-w'),
    readWorldRaster('land-cover.jpg', 'srgb'),
  ]);
  return {elevation, meanElevation, depth, landCover};
}
