import {
  formatTileAddress,
  getAncestorAddress,
  type TileAddress,
} from '@/features/map/pack/tileAddress';
import {TILE_EXTENT} from '@/features/map/tileSchema';

import {clipPaths} from '../geometry/clipPaths';
import {transformPath, type Path} from '../geometry/path';
import {queryPathStore} from '../geometry/pathStore';
import type {VectorSource} from '../sources/readVectorSources';
import {SOURCE_BUFFER} from '../terrain/tileGrid';
import type {TileGeometry} from './buildVectorLayers';
import {getWorldBounds} from './getWorldBounds';

/** Tiles up to this zoom query the sources. Deeper ones clip their parent's paths. */
export const MAX_QUERY_ZOOM = 5;

type ClippedSource = VectorSource & {paths: Path[]};

function convertToTileGeometry(
  sources: ClippedSource[],
  tile: TileAddress,
): TileGeometry {
  const scale = TILE_EXTENT * 2 ** tile.zoom;
  const offsetX = -tile.x * TILE_EXTENT;
  const offsetY = -tile.y * TILE_EXTENT;
  const geometry: TileGeometry = new Map();
  for (const {layer, minZoom, maxZoom, store, paths} of sources) {
    if (tile.zoom >= minZoom && tile.zoom <= maxZoom) {
      const tilePaths = paths.map(path =>
        transformPath(path, scale, offsetX, offsetY),
      );
      geometry.set(layer, {
        type: store.type,
        paths: [...(geometry.get(layer)?.paths ?? []), ...tilePaths],
      });
    }
  }
  return geometry;
}

/** The returned function caches the paths of every tile that it reads, and of their ancestors. */
export function createGeometryReader(
  sources: VectorSource[],
): (tile: TileAddress) => TileGeometry {
  const cache = new Map<string, ClippedSource[]>();

  function clipSources(tile: TileAddress): ClippedSource[] {
    const bounds = getWorldBounds(tile, SOURCE_BUFFER);
    if (tile.zoom <= MAX_QUERY_ZOOM) {
      return sources.map(source => ({
        ...source,
        paths: queryPathStore(source.store, bounds),
      }));
    }
    const parent = getAncestorAddress(tile, tile.zoom - 1);
    return getClippedSources(parent).map(source => ({
      ...source,
      paths: clipPaths(source.paths, source.store.type, bounds),
    }));
  }

  function getClippedSources(tile: TileAddress): ClippedSource[] {
    const key = formatTileAddress(tile);
    const clippedSources = cache.get(key) ?? clipSources(tile);
    cache.set(key, clippedSources);
    return clippedSources;
  }

  return tile => convertToTileGeometry(getClippedSources(tile), tile);
}
