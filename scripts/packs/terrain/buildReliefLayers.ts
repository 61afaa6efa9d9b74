import {IMAGE_BUFFER} from '@/features/map/tileSchema';

import {sampleRaster} from '../raster/sampleRaster';
import {
  ROOT_METERS_PER_ELEVATION_VALUE,
  type RasterSources,
} from '../sources/readRasterSources';
import type {TileGeometry} from '../tiles/buildVectorLayers';
import type {TileLayer} from '../tiles/encodeLayers';
import type {TileAddress} from '@/features/map/pack/tileAddress';
import {buildBandEdges, type BandStyle} from './buildBandEdges';
import {buildImageLayer} from './buildImageLayer';
import {paintRelief} from './paintRelief';
import {
  applyPatch,
  hasPatchCoverage,
  lowerShores,
  lowerValleys,
} from './refineHeights';
import {createTileGrid, SOURCE_BUFFER} from './tileGrid';

interface ReliefDetail {
  resolution: number;
  /** The resolution where an elevation file has coverage. */
  patchResolution?: number;
  quality: number;
  bands?: BandStyle;
}

const OVERVIEW_DETAIL: ReliefDetail = {resolution: 512, quality: 82};
const DETAIL_BY_ZOOM: Partial<Record<number, ReliefDetail>> = {
  5: {resolution: 448, patchResolution: 512, quality: 82},
  6: {resolution: 256, patchResolution: 512, quality: 84},
  7: {
    resolution: 128,
    patchResolution: 384,
    quality: 86,
    bands: {interval: 4, shadowOffset: 9, tolerance: 3},
  },
  8: {
    resolution: 128,
    patchResolution: 384,
    quality: 90,
    bands: {interval: 2, shadowOffset: 10, tolerance: 1.5},
  },
};

export async function buildReliefLayers(
  tile: TileAddress,
  geometry: TileGeometry,
  {elevation, elevationPatch, landCover}: RasterSources,
): Promise<TileLayer[]> {
  const {
    resolution,
    patchResolution = resolution,
    quality,
    bands,
  } = DETAIL_BY_ZOOM[tile.zoom] ?? OVERVIEW_DETAIL;
  const buffer = bands ? SOURCE_BUFFER : 2 * IMAGE_BUFFER;
  const defaultGrid = createTileGrid(tile, resolution, buffer);
  const isPatched =
    elevationPatch && hasPatchCoverage(elevationPatch, defaultGrid);
  const grid = isPatched
    ? createTileGrid(tile, patchResolution, buffer)
    : defaultGrid;

  const [heights] = sampleRaster(
    elevation,
    grid,
    ROOT_METERS_PER_ELEVATION_VALUE,
  );
  if (bands) {
    lowerShores(heights, grid, geometry);
    lowerValleys(heights, grid, geometry);
  }
  if (isPatched) {
    applyPatch(heights, grid, elevationPatch);
  }

  const pixels = paintRelief(heights, sampleRaster(landCover, grid), grid);
  const layers = [await buildImageLayer('relief', pixels, grid, quality)];
  if (bands) {
    const {shadows, highlights} = buildBandEdges(heights, grid, bands);
    layers.push(
      {name: 'bandShadows', features: [shadows]},
      {name: 'bandHighlights', features: [highlights]},
    );
  }
  return layers;
}
