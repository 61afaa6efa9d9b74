import {stat} from 'node:fs/promises';
import {fromFile, type GeoTIFF, type GeoTIFFImage} from 'geotiff';

import {createSharedArray} from '../createSharedArray';
import {InputFileError} from '../InputFileError';
import type {Raster} from '../raster/sampleRaster';
import {PATCH_VALUE_SCALE} from './readRasterSources';

const WGS84_EPSG_CODE = 4326;
const MAX_CELL_COUNT = 150_000_000;
const PIXEL_IS_POINT = 2;
/** Values outside this range are no-data markers, declared or not. */
const MIN_ELEVATION_M = -9000;
const MAX_ELEVATION_M = 9000;

function validateImage(image: GeoTIFFImage): void {
  const geoKeys = image.getGeoKeys();
  const epsgCode =
    geoKeys?.ProjectedCSTypeGeoKey ?? geoKeys?.GeographicTypeGeoKey;
  if (epsgCode !== WGS84_EPSG_CODE) {
    throw new Error(
      `expected EPSG:${WGS84_EPSG_CODE}, found ${epsgCode ? `EPSG:${epsgCode}` : 'no coordinate system'}`,
    );
  }
  if (image.getSamplesPerPixel() !== 1) {
    throw new Error(
      `expected 1 band of metres, found ${image.getSamplesPerPixel()} bands`,
    );
  }
  if (image.getWidth() * image.getHeight() > MAX_CELL_COUNT) {
    throw new Error(
      `${image.getWidth()} x ${image.getHeight()} cells exceed the limit of ${MAX_CELL_COUNT}`,
    );
  }
}

async function convertImage(image: GeoTIFFImage): Promise<Raster> {
  const width = image.getWidth();
  const height = image.getHeight();
  const [originLon, originLat] = image.getOrigin();
  const [lonStep, latStep] = image.getResolution();
  const originOffset =
    image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  const isSouthUp = latStep > 0;
  const noDataValue = image.getGDALNoData();
  const elevationsM = await image.readRasters({interleave: true});

  const values = createSharedArray(Uint16Array, width * height * 2);
  for (let row = 0; row < height; row++) {
    const sourceOffset = (isSouthUp ? height - 1 - row : row) * width;
    for (let column = 0; column < width; column++) {
      const elevationM = elevationsM[sourceOffset + column];
      if (
        elevationM !== noDataValue &&
        elevationM > MIN_ELEVATION_M &&
        elevationM < MAX_ELEVATION_M
      ) {
        const offset = (row * width + column) * 2;
        values[offset] = Math.sqrt(Math.max(0, elevationM)) * PATCH_VALUE_SCALE;
        values[offset + 1] = PATCH_VALUE_SCALE;
      }
    }
  }
  if (!values.includes(PATCH_VALUE_SCALE)) {
    throw new Error(
      `no cell is between ${MIN_ELEVATION_M} and ${MAX_ELEVATION_M} metres`,
    );
  }
  return {
    values,
    width,
    height,
    channelCount: 2,
    west: originLon - originOffset * lonStep,
    north: originLat + ((isSouthUp ? height : 0) - originOffset) * latStep,
    cellWidthDeg: lonStep,
    cellHeightDeg: Math.abs(latStep),
  };
}

/** geotiff reads missing bytes as zeros, which would pass for sea level. */
async function validateFileSize(
  {isTiled, fileDirectory}: GeoTIFFImage,
  sizeBytes: number,
): Promise<void> {
  const offsets = await fileDirectory.loadValue(
    isTiled ? 'TileOffsets' : 'StripOffsets',
  );
  const byteCounts = await fileDirectory.loadValue(
    isTiled ? 'TileByteCounts' : 'StripByteCounts',
  );
  if (
    offsets?.some(
      (offset, index) => offset + (byteCounts?.[index] ?? 0) > sizeBytes,
    )
  ) {
    throw new Error(`the file is truncated at ${sizeBytes} bytes`);
  }
}

function rejectUnreadableFile(cause: unknown): never {
  throw new Error('not a readable GeoTIFF', {cause});
}

/** Reads an EPSG:4326 GeoTIFF of metres as a patch for the built-in grid. */
export async function readElevationFile(filePath: string): Promise<Raster> {
  let tiff: GeoTIFF | undefined;
  try {
    const {size} = await stat(filePath);
    tiff = await fromFile(filePath).catch(rejectUnreadableFile);
    const image = await tiff.getImage().catch(rejectUnreadableFile);
    validateImage(image);
    await validateFileSize(image, size);
    return await convertImage(image);
  } catch (error) {
    throw new InputFileError('--elevation-file', filePath, error);
  } finally {
    await tiff?.close();
  }
}
