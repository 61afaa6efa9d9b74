import type {TileAddress} from '@/features/map/pack/tileAddress';
import {TILE_EXTENT} from '@/features/map/tileSchema';

import type {Bounds} from '../geometry/path';

/** A tile and `buffer` tile units around it, in world coordinates (0 to 1). */
export function getWorldBounds(
  {zoom, x, y}: TileAddress,
  buffer: number,
): Bounds {
  const margin = buffer / TILE_EXTENT;
  return {
    minX: (x - margin) / 2 ** zoom,
    minY: (y - margin) / 2 ** zoom,
    maxX: (x + 1 + margin) / 2 ** zoom,
    maxY: (y + 1 + margin) / 2 ** zoom,
  };
}
