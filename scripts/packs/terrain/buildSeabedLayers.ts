import {range} from 'd3-array';

import {DEPTH_BANDS} from '@/features/map/depthBands';
import type {TileAddress} from '@/features/map/pack/tileAddress';

import {blurMask} from '../raster/blurMask';
import {mapSmoothstep} from '../raster/gridFilters';
import {sampleRaster} from '../raster/sampleRaster';
import {
  ROOT_METERS_PER_DEPTH_VALUE,
  type RasterSources,
} from '../sources/readRasterSources';
import type {TileGeometry} from '../tiles/buildVectorLayers';
import type {TileLayer} from '../tiles/encodeLayers';
import {buildImageLayer} from './buildImageLayer';
import {getDepthBandIndex, MAX_ROOT_DEPTH, paintSeabed} from './paintSeabed';
import {
  createTileGrid,
  rasterizeLayers,
  SOURCE_BUFFER,
  type TileGrid,
} from './tileGrid';
import {traceBands} from './traceBands';

interface SeabedDetail {
  resolution: number;
  /** Finer, so that the seabed comes close to the shore. */
  coastalResolution: number;
  shoreBlurCells: number;
  /** Rounds the shallows of an islet, which would have the shape of its cells. */
  isletBlurCells?: number;
  /** Without it, the zoom has vector bands in place of an image. */
  imageQuality?: number;
}

const OVERVIEW_DETAIL: SeabedDetail = {
  resolution: 320,
  coastalResolution: 384,
  shoreBlurCells: 0.3,
  imageQuality: 86,
};
// prettier-ignore
const DETAIL_BY_ZOOM: Partial<Record<number, SeabedDetail>> = {
  5: {resolution: 192, coastalResolution: 320, shoreBlurCells: 0.4, imageQuality: 90},
  6: {resolution: 128, coastalResolution: 192, shoreBlurCells: 0.6, imageQuality: 95},
  7: {resolution: 64, coastalResolution: 128, shoreBlurCells: 1, imageQuality: 97},
  8: {resolution: 64, coastalResolution: 128, shoreBlurCells: 2.2, isletBlurCells: 0.9},
};
/** The seabed ends where the blurred land mask exceeds this. */
const MAX_LAND_FRACTION = 0.4;
const ISLET_FRACTION_RANGE = [0.26, 0.03] as const;

const BAND_DETAIL = {interval: 1, tolerance: 1.7, minRingArea: 1500};
const LOOKUP_STEPS_PER_ROOT_METER = 200;
const BAND_INDEX_LOOKUP = range(
  0,
  MAX_ROOT_DEPTH,
  1 / LOOKUP_STEPS_PER_ROOT_METER,
).map(getDepthBandIndex);

function buildDepthBands(
  heights: Float32Array,
  offshore: Float32Array,
  grid: TileGrid,
): TileLayer[] {
  const indexes = new Float32Array(heights.length);
  for (let cell = 0; cell < heights.length; cell++) {
    const rootDepth = Math.abs(heights[cell]) * offshore[cell];
    indexes[cell] =
      BAND_INDEX_LOOKUP[Math.floor(rootDepth * LOOKUP_STEPS_PER_ROOT_METER)];
  }
  return traceBands(indexes, grid, BAND_DETAIL)
    .filter(({index}) => index > DEPTH_BANDS.shoreIndex)
    .map(({index, rings}) => ({
      name: DEPTH_BANDS.getLayer(index),
      features: [{type: 'polygon', paths: rings}],
    }));
}

function binarizeMask(mask: Float32Array): Float32Array {
  const binarized = new Float32Array(mask.length);
  for (let cell = 0; cell < mask.length; cell++) {
    binarized[cell] = Math.ceil(mask[cell]);
  }
  return binarized;
}

/** Returns 0 on land, however small, rising to 1 away from the shore. */
function createOffshoreMask(
  grid: TileGrid,
  geometry: TileGeometry,
  {shoreBlurCells, isletBlurCells}: SeabedDetail,
): Float32Array {
  const land = rasterizeLayers(grid, geometry, ['land']);
  const offshore = mapSmoothstep(
    blurMask(land, shoreBlurCells),
    MAX_LAND_FRACTION,
    0,
  );
  const isletFactors = isletBlurCells
    ? mapSmoothstep(
        blurMask(binarizeMask(land), isletBlurCells),
        ...ISLET_FRACTION_RANGE,
      )
    : null;
  for (let cell = 0; cell < land.length; cell++) {
    offshore[cell] *= land[cell] > 0 ? 0 : (isletFactors?.[cell] ?? 1);
  }
  return offshore;
}

export async function buildSeabedLayers(
  tile: TileAddress,
  geometry: TileGeometry,
  {depth}: RasterSources,
): Promise<TileLayer[]> {
  const detail = DETAIL_BY_ZOOM[tile.zoom] ?? OVERVIEW_DETAIL;
  const {resolution, coastalResolution, imageQuality} = detail;
  const isCoastal = Boolean(geometry.get('land')?.paths.length);
  const grid = createTileGrid(
    tile,
    isCoastal ? coastalResolution : resolution,
    SOURCE_BUFFER,
  );
  const [heights] = sampleRaster(depth, grid, -ROOT_METERS_PER_DEPTH_VALUE);
  const offshore = isCoastal
    ? createOffshoreMask(grid, geometry, detail)
    : new Float32Array(heights.length).fill(1);
  if (imageQuality === undefined) {
    return buildDepthBands(heights, offshore, grid);
  }
  const pixels = paintSeabed(heights, offshore, grid);
  return [await buildImageLayer('seabed', pixels, grid, imageQuality)];
}
