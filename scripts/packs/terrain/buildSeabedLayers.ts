import {blurGrid, mapSmoothstep} from '../raster/gridFilters';
import {sampleRaster} from '../raster/sampleRaster';
import {
  ROOT_METERS_PER_DEPTH_VALUE,
  type RasterSources,
} from '../sources/readRasterSources';
import type {TileGeometry} from '../tiles/buildVectorLayers';
import type {TileLayer} from '../tiles/encodeLayers';
import type {TileAddress} from '@/features/map/pack/tileAddress';
import {buildBandEdges, type BandStyle} from './buildBandEdges';
import {buildImageLayer} from './buildImageLayer';
import {paintSeabed} from './paintSeabed';
import {createTileGrid, rasterizeLayers, SOURCE_BUFFER} from './tileGrid';

interface SeabedDetail {
  resolution: number;
  /** Finer, so that the image fades out close to the shore. */
  coastalResolution: number;
  quality: number;
  bands?: BandStyle;
}

const OVERVIEW_DETAIL: SeabedDetail = {
  resolution: 320,
  coastalResolution: 320,
  quality: 82,
};
const DETAIL_BY_ZOOM: Partial<Record<number, SeabedDetail>> = {
  5: {resolution: 192, coastalResolution: 256, quality: 88},
  6: {resolution: 128, coastalResolution: 192, quality: 90},
  7: {resolution: 64, coastalResolution: 128, quality: 94},
  8: {
    resolution: 64,
    coastalResolution: 128,
    quality: 94,
    bands: {interval: 2, shadowOffset: 10, tolerance: 1.5},
  },
};
const SHORE_BLUR_RADIUS_CELLS = 0.6;
/** The image is transparent where the blurred land mask exceeds this. */
const TRANSPARENT_LAND_FRACTION = 0.35;
const MIN_BANDED_OPACITY = 0.9;

export async function buildSeabedLayers(
  tile: TileAddress,
  geometry: TileGeometry,
  {depth}: RasterSources,
): Promise<TileLayer[]> {
  const {resolution, coastalResolution, quality, bands} =
    DETAIL_BY_ZOOM[tile.zoom] ?? OVERVIEW_DETAIL;
  const isCoastal = Boolean(geometry.get('land')?.paths.length);
  const grid = createTileGrid(
    tile,
    isCoastal ? coastalResolution : resolution,
    SOURCE_BUFFER,
  );
  const [heights] = sampleRaster(depth, grid, -ROOT_METERS_PER_DEPTH_VALUE);
  const land = rasterizeLayers(grid, geometry, ['land']);
  const opacities = mapSmoothstep(
    isCoastal ? blurGrid(land, SHORE_BLUR_RADIUS_CELLS) : land,
    TRANSPARENT_LAND_FRACTION,
    0,
  );

  const layers = [
    await buildImageLayer(
      'seabed',
      paintSeabed(heights, opacities, grid),
      grid,
      quality,
    ),
  ];
  if (bands) {
    const offshoreHeights = heights.map((height, index) =>
      opacities[index] > MIN_BANDED_OPACITY ? height : NaN,
    );
    const {shadows, highlights} = buildBandEdges(offshoreHeights, grid, bands);
    layers.push(
      {name: 'depthShadows', features: [shadows]},
      {name: 'depthHighlights', features: [highlights]},
    );
  }
  return layers;
}
