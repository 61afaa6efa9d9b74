import {constants, gzipSync} from 'node:zlib';

import type {TileAddress} from '@/features/map/pack/tileAddress';
import {OCEAN_LAYER} from '@/features/map/tileSchema';

import {buildGlobeTintLayer} from '../globe/buildGlobeTintLayer';
import type {RasterSources} from '../sources/readRasterSources';
import type {VectorSource} from '../sources/readVectorSources';
import {buildReliefLayers} from '../terrain/buildReliefLayers';
import {buildSeabedLayers} from '../terrain/buildSeabedLayers';
import type {Summit} from '../terrain/raiseSummits';
import {buildVectorLayers, type TileGeometry} from './buildVectorLayers';
import {createGeometryReader} from './createGeometryReader';
import {encodeLayers} from './encodeLayers';

export interface TileSources {
  rasters: RasterSources;
  vectors: VectorSource[];
  summits: Summit[];
}

export interface TileRequest {
  tile: TileAddress;
  /** The tile's encoded labels and lights. */
  pointLayers?: Uint8Array;
}

/**
 * Lower zooms are mostly image data, and a view reads many of their tiles.
 * Stored gzip blocks spare the phone from inflating them in JavaScript.
 */
const MIN_DEFLATED_ZOOM = 5;

async function buildTile(
  {tile, pointLayers = new Uint8Array()}: TileRequest,
  geometry: TileGeometry,
  sources: TileSources,
): Promise<Uint8Array> {
  const layers = buildVectorLayers(geometry, tile.zoom);
  if (layers.some(({name}) => name === OCEAN_LAYER)) {
    layers.push(...(await buildSeabedLayers(tile, geometry, sources.rasters)));
  }
  if (geometry.get('land')?.paths.length) {
    layers.push(...(await buildReliefLayers(tile, geometry, sources)));
  }
  if (tile.zoom === 0) {
    layers.push(buildGlobeTintLayer(sources.rasters, sources.vectors));
  }
  const compressed = gzipSync(
    Buffer.concat([encodeLayers(layers), pointLayers]),
    {
      level:
        tile.zoom < MIN_DEFLATED_ZOOM
          ? constants.Z_NO_COMPRESSION
          : constants.Z_DEFAULT_COMPRESSION,
    },
  );
  // zlib returns a view of a larger buffer, all of which postMessage would copy.
  return new Uint8Array(compressed);
}

/** Builds a batch of gzipped tiles, which should be near each other. */
export function buildTiles(
  requests: TileRequest[],
  sources: TileSources,
): Promise<Uint8Array[]> {
  const maxZoom = Math.max(...requests.map(({tile}) => tile.zoom));
  const readGeometry = createGeometryReader(
    sources.vectors.filter(({minZoom}) => minZoom <= maxZoom),
  );
  // Concurrent, so that this thread paints one tile while sharp encodes another.
  return Promise.all(
    requests.map(request =>
      buildTile(request, readGeometry(request.tile), sources),
    ),
  );
}
