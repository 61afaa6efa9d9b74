import type {TileAddress} from '@/features/map/pack/tileAddress';
import {TILE_EXTENT} from '@/features/map/tileSchema';

import {halveGrid} from '../raster/gridFilters';
import {sampleRaster} from '../raster/sampleRaster';
import {
  ROOT_METERS_PER_ELEVATION_VALUE,
  type RasterSources,
} from '../sources/readRasterSources';
import type {TileSources} from '../tiles/buildTiles';
import type {TileGeometry} from '../tiles/buildVectorLayers';
import type {TileLayer} from '../tiles/encodeLayers';
import {addAmbientOcclusion} from './addAmbientOcclusion';
import {buildContourLayer} from './buildContourLayer';
import {buildImageLayer, buildTintLayer} from './buildImageLayer';
import {calculateHillshade, LAND_SLOPE_GAIN} from './calculateHillshade';
import {paintRelief} from './paintRelief';
import {sampleLandCover} from './sampleLandCover';
import {MIN_CONTOUR_ZOOM, sampleTerrain, type Terrain} from './sampleTerrain';
import {createTileGrid} from './tileGrid';

const IMAGE_QUALITY = 84;

function buildHillshadeLayer(
  {grid, heights}: Terrain,
  geometry: TileGeometry,
  {landCover}: RasterSources,
): Promise<TileLayer> {
  const pixels = paintRelief(
    heights,
    calculateHillshade(heights, grid, LAND_SLOPE_GAIN),
    sampleLandCover(landCover, grid, geometry),
    grid,
  );
  return buildImageLayer('relief', pixels, grid, IMAGE_QUALITY);
}

/** The contours carry the detail, so their tint needs only half the resolution. */
function buildContourTintLayer(
  tile: TileAddress,
  terrain: Terrain,
  geometry: TileGeometry,
  {landCover, meanElevation}: RasterSources,
): Promise<TileLayer> {
  const {cellSize, buffer} = terrain.grid;
  const grid = createTileGrid(tile, TILE_EXTENT / cellSize / 2, buffer);
  const heights = halveGrid(terrain.heights);
  const illuminations = calculateHillshade(heights, grid, LAND_SLOPE_GAIN);
  const [meanHeights] = sampleRaster(
    meanElevation,
    grid,
    ROOT_METERS_PER_ELEVATION_VALUE,
  );
  addAmbientOcclusion(
    illuminations,
    heights,
    meanHeights,
    grid.cellSize,
    tile.zoom,
  );
  const pixels = paintRelief(
    heights,
    illuminations,
    sampleLandCover(landCover, grid, geometry),
    grid,
  );
  return buildTintLayer('relief', pixels, grid);
}

export async function buildReliefLayers(
  tile: TileAddress,
  geometry: TileGeometry,
  sources: TileSources,
): Promise<TileLayer[]> {
  const terrain = sampleTerrain(tile, geometry, sources);
  if (tile.zoom < MIN_CONTOUR_ZOOM) {
    return [await buildHillshadeLayer(terrain, geometry, sources.rasters)];
  }
  return [
    await buildContourTintLayer(tile, terrain, geometry, sources.rasters),
    buildContourLayer(terrain, tile.zoom),
  ];
}
