import {group} from 'd3-array';
import {zxyToTileId} from 'pmtiles';

import {convertToMercator} from '@/features/map/mercator';
import {TILE_EXTENT} from '@/features/map/tileSchema';
import type {Position} from '@/models/Position';

const MAX_MERCATOR_LATITUDE = 85;

/** In the integer units of the tile that contains it. */
export interface TilePoint<Source> {
  x: number;
  y: number;
  source: Source;
}

/** Groups positions by PMTiles tile id, keeping their order. */
export function groupPointsByTile<Source extends Position>(
  sources: Source[],
  zoom: number,
): Map<number, TilePoint<Source>[]> {
  const worldSize = TILE_EXTENT * 2 ** zoom;
  const points = sources
    .filter(({lat}) => Math.abs(lat) < MAX_MERCATOR_LATITUDE)
    .map(source => {
      const point = convertToMercator(source);
      const x = Math.floor(point.x * worldSize) % worldSize;
      const y = Math.floor(point.y * worldSize);
      const tileId = zxyToTileId(
        zoom,
        Math.floor(x / TILE_EXTENT),
        Math.floor(y / TILE_EXTENT),
      );
      return {tileId, x: x % TILE_EXTENT, y: y % TILE_EXTENT, source};
    });
  return group(points, ({tileId}) => tileId);
}
