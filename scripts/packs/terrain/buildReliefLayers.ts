import type {TileAddress} from '@/features/map/pack/tileAddress';
import {MAX_TILE_ZOOM, TILE_EXTENT} from '@/features/map/tileSchema';

import {simplifyPath} from '../geometry/simplifyPath';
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
import {buildElevationBands} from './buildElevationBands';
import {buildImageLayer, buildTintLayer} from './buildImageLayer';
import {calculateHillshade, LAND_SLOPE_GAIN} from './calculateHillshade';
import {castBandShadows} from './castBandShadows';
import {paintRelief} from './paintRelief';
import {MIN_BANDED_ZOOM, sampleTerrain} from './sampleTerrain';
import {createTileGrid, type TileGrid} from './tileGrid';
import {createPolygonLayer, traceBands} from './traceBands';

const IMAGE_QUALITY = 84;
const MAGNIFIED_IMAGE_QUALITY = 92;
/** Sparse shadows that sharpen a magnified hillshade. */
const SPARSE_BANDS = {intervalRootMeters: 3.5, tolerance: 3, shadowOffset: 6};

async function buildHillshadeLayers(
  zoom: number,
  grid: TileGrid,
  heights: Float32Array,
  {landCover}: RasterSources,
): Promise<TileLayer[]> {
  const pixels = paintRelief(
    heights,
    calculateHillshade(heights, grid, LAND_SLOPE_GAIN),
    sampleRaster(landCover, grid),
    grid,
  );
  if (zoom < MIN_BANDED_ZOOM) {
    return [await buildImageLayer('relief', pixels, grid, IMAGE_QUALITY)];
  }
  const {intervalRootMeters, tolerance, shadowOffset} = SPARSE_BANDS;
  const rings = traceBands(heights, grid, intervalRootMeters)
    .slice(1)
    .flatMap(band => band.rings)
    .map(ring => simplifyPath(ring, tolerance));
  return [
    await buildImageLayer('relief', pixels, grid, MAGNIFIED_IMAGE_QUALITY),
    createPolygonLayer('bandShadows', castBandShadows(rings, shadowOffset)),
  ];
}

/** The bands carry the detail, so their tint needs only half the resolution. */
async function buildBandedLayers(
  tile: TileAddress,
  grid: TileGrid,
  heights: Float32Array,
  {landCover, meanElevation}: RasterSources,
): Promise<TileLayer[]> {
  const tintGrid = createTileGrid(
    tile,
    TILE_EXTENT / grid.cellSize / 2,
    grid.buffer,
  );
  const tintHeights = halveGrid(heights);
  const illuminations = calculateHillshade(
    tintHeights,
    tintGrid,
    LAND_SLOPE_GAIN,
  );
  const [meanHeights] = sampleRaster(
    meanElevation,
    tintGrid,
    ROOT_METERS_PER_ELEVATION_VALUE,
  );
  addAmbientOcclusion(
    illuminations,
    tintHeights,
    meanHeights,
    tintGrid.cellSize,
  );
  const pixels = paintRelief(
    tintHeights,
    illuminations,
    sampleRaster(landCover, tintGrid),
    tintGrid,
  );
  const {layers, underlay} = buildElevationBands(heights, grid, {
    pixels,
    heights: tintHeights,
  });
  return [await buildTintLayer('relief', underlay, tintGrid), ...layers];
}

export function buildReliefLayers(
  tile: TileAddress,
  geometry: TileGeometry,
  sources: TileSources,
): Promise<TileLayer[]> {
  const {grid, heights} = sampleTerrain(tile, geometry, sources);
  return tile.zoom === MAX_TILE_ZOOM
    ? buildBandedLayers(tile, grid, heights, sources.rasters)
    : buildHillshadeLayers(tile.zoom, grid, heights, sources.rasters);
}
