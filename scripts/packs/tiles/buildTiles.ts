import {constants, gzipSync} from 'node:zlib';

import type {TileAddress} from '@/features/map/pack/tileAddress';
import {OCEAN_LAYER, TILE_EXTENT} from '@/features/map/tileSchema';

import {clipPaths} from '../geometry/clipPaths';
import {calculateBounds, transformPath, type Path} from '../geometry/path';
import {queryPathStore} from '../geometry/pathStore';
import {buildGlobeTintLayer} from '../globe/buildGlobeTintLayer';
import type {RasterSources} from '../sources/readRasterSources';
import type {VectorSource} from '../sources/readVectorSources';
import {buildReliefLayers} from '../terrain/buildReliefLayers';
import {buildSeabedLayers} from '../terrain/buildSeabedLayers';
import type {Summit} from '../terrain/raiseSummits';
import {SOURCE_BUFFER} from '../terrain/tileGrid';
import {buildVectorLayers, type TileGeometry} from './buildVectorLayers';
import {encodeLayers} from './encodeLayers';
import {getWorldBounds} from './getWorldBounds';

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

type QueriedSource = VectorSource & {paths: Path[]};

/**
 * Lower zooms are mostly image data, and a view reads many of their tiles.
 * Stored gzip blocks spare the phone from inflating them in JavaScript.
 */
const MIN_DEFLATED_ZOOM = 5;

function extractTileGeometry(
  sources: QueriedSource[],
  tile: TileAddress,
): TileGeometry {
  const bounds = getWorldBounds(tile, SOURCE_BUFFER);
  const geometry: TileGeometry = new Map();
  for (const {layer, minZoom, maxZoom, store, paths} of sources) {
    if (tile.zoom >= minZoom && tile.zoom <= maxZoom) {
      const tilePaths = clipPaths(paths, store.type, bounds).map(path =>
        transformPath(
          path,
          TILE_EXTENT * 2 ** tile.zoom,
          -tile.x * TILE_EXTENT,
          -tile.y * TILE_EXTENT,
        ),
      );
      geometry.set(layer, {
        type: store.type,
        paths: [...(geometry.get(layer)?.paths ?? []), ...tilePaths],
      });
    }
  }
  return geometry;
}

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
export async function buildTiles(
  requests: TileRequest[],
  sources: TileSources,
): Promise<Uint8Array[]> {
  const bounds = calculateBounds(
    requests
      .map(({tile}) => getWorldBounds(tile, SOURCE_BUFFER))
      .flatMap(({minX, minY, maxX, maxY}) => [minX, minY, maxX, maxY]),
  );
  const maxZoom = Math.max(...requests.map(({tile}) => tile.zoom));
  const queriedSources = sources.vectors
    .filter(({minZoom}) => minZoom <= maxZoom)
    .map(source => ({...source, paths: queryPathStore(source.store, bounds)}));
  const tiles: Uint8Array[] = [];
  for (const request of requests) {
    tiles.push(
      await buildTile(
        request,
        extractTileGeometry(queriedSources, request.tile),
        sources,
      ),
    );
  }
  return tiles;
}
