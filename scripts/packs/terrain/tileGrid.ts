import {range} from 'd3-array';

import {convertFromMercator} from '@/features/map/mercator';
import type {TileAddress} from '@/features/map/pack/tileAddress';
import {IMAGE_BUFFER, TILE_EXTENT} from '@/features/map/tileSchema';

import {transformPath, type Path} from '../geometry/path';
import {fillRings, strokePaths} from '../raster/rasterizePaths';
import type {SampleAxes} from '../raster/sampleRaster';
import type {VectorLayerName} from '../sources/readVectorSources';
import type {TileGeometry} from '../tiles/buildVectorLayers';

/** Tile units around a tile that blurs read, so that neighbouring tiles agree. */
export const SOURCE_BUFFER = 256;

/** A square grid of samples over a tile and its buffer. */
export interface TileGrid extends SampleAxes {
  size: number;
  /** The cell count on each side that lies outside the tile's image. */
  imageMargin: number;
  /** These two are in tile units. */
  cellSize: number;
  buffer: number;
}

/** `resolution` is the cell count across the tile itself, a multiple of 64. */
export function createTileGrid(
  {zoom, x, y}: TileAddress,
  resolution: number,
  buffer: number,
): TileGrid {
  const cellSize = TILE_EXTENT / resolution;
  const size = resolution + Math.round((2 * buffer) / cellSize);
  const offsets = range(size).map(
    index => ((index + 0.5) * cellSize - buffer) / TILE_EXTENT,
  );
  return {
    size,
    imageMargin: Math.round((buffer - IMAGE_BUFFER) / cellSize),
    cellSize,
    buffer,
    // Unwrapped, so that they keep rising across the antimeridian.
    lons: offsets.map(offset => ((x + offset) / 2 ** zoom) * 360 - 180),
    lats: offsets.map(
      offset => convertFromMercator({x: 0, y: (y + offset) / 2 ** zoom}).lat,
    ),
  };
}

/** Returns a mask that is 1 on the given layers and 0 elsewhere. */
export function rasterizeLayers(
  {size, cellSize, buffer}: TileGrid,
  geometry: TileGeometry,
  layerNames: VectorLayerName[],
): Float32Array {
  const mask = new Float32Array(size * size);
  const offset = buffer / cellSize - 0.5;
  const convertToCells = (path: Path) =>
    transformPath(path, 1 / cellSize, offset, offset);
  for (const {type, paths} of layerNames.flatMap(
    name => geometry.get(name) ?? [],
  )) {
    const cellPaths = paths.map(convertToCells);
    // The outline keeps islands and lakes that are smaller than a cell.
    strokePaths(mask, size, cellPaths);
    if (type === 'polygon') {
      fillRings(mask, size, cellPaths);
    }
  }
  return mask;
}
