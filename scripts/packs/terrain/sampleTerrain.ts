import {sum} from 'd3-array';

import type {TileAddress} from '@/features/map/pack/tileAddress';
import {IMAGE_BUFFER, TILE_EXTENT} from '@/features/map/tileSchema';

import {calculateSignedArea} from '../geometry/path';
import {sampleRaster} from '../raster/sampleRaster';
import {ROOT_METERS_PER_ELEVATION_VALUE} from '../sources/readRasterSources';
import type {TileSources} from '../tiles/buildTiles';
import type {TileGeometry} from '../tiles/buildVectorLayers';
import {raiseSummits} from './raiseSummits';
import {
  applyPatch,
  hasPatchCoverage,
  lowerShores,
  lowerValleys,
  sharpenHeights,
} from './refineHeights';
import {createTileGrid, SOURCE_BUFFER, type TileGrid} from './tileGrid';

export const MIN_CONTOUR_ZOOM = 7;

const OVERVIEW_RESOLUTION = 512;
/** Higher zooms need fewer cells to hold all that the built-in grid has. */
const RESOLUTION_BY_ZOOM: Partial<Record<number, number>> = {
  5: 448,
  6: 256,
  7: 128,
  8: 128,
};
const MIN_PATCHED_RESOLUTION = 384;
/** A tile with less land than this, in square tile units, has only islets. */
const MAX_ISLET_AREA = TILE_EXTENT ** 2 / 1000;
const ISLET_RESOLUTION = 128;

export interface Terrain {
  grid: TileGrid;
  /** In root metres. */
  heights: Float32Array;
}

function selectResolution(zoom: number, geometry: TileGeometry): number {
  const landArea = sum(geometry.get('land')?.paths ?? [], calculateSignedArea);
  return landArea < MAX_ISLET_AREA
    ? ISLET_RESOLUTION
    : (RESOLUTION_BY_ZOOM[zoom] ?? OVERVIEW_RESOLUTION);
}

export function sampleTerrain(
  tile: TileAddress,
  geometry: TileGeometry,
  {rasters: {elevation, elevationPatch}, summits}: TileSources,
): Terrain {
  const hasContours = tile.zoom >= MIN_CONTOUR_ZOOM;
  const resolution = selectResolution(tile.zoom, geometry);
  const buffer = hasContours ? SOURCE_BUFFER : 2 * IMAGE_BUFFER;
  const defaultGrid = createTileGrid(tile, resolution, buffer);
  const isPatched =
    elevationPatch && hasPatchCoverage(elevationPatch, defaultGrid);
  const grid = isPatched
    ? createTileGrid(tile, Math.max(resolution, MIN_PATCHED_RESOLUTION), buffer)
    : defaultGrid;

  const [heights] = sampleRaster(
    elevation,
    grid,
    ROOT_METERS_PER_ELEVATION_VALUE,
  );
  if (hasContours) {
    sharpenHeights(heights, grid, tile.zoom);
    raiseSummits(heights, grid, summits);
    lowerShores(heights, grid, geometry);
    lowerValleys(heights, grid, geometry);
  }
  if (isPatched) {
    applyPatch(heights, grid, elevationPatch);
  }
  return {grid, heights};
}
