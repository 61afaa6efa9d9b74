import type {BoundingBox, Position} from '@/models/Position';

import type {Point} from '../geometry';
import type {ErrorListener, MapSource, MapTile} from '../pack/MapSource';
import {GLOBE_UNITS_PER_DEGREE} from '../tileSchema';

const WORLD: BoundingBox = [-180, -90, 180, 90];

/** Tile 0/0/0, which holds the `GLOBE_LAYERS`. */
export async function loadGlobeTile(
  source: MapSource | null,
  onError?: ErrorListener,
): Promise<MapTile | null> {
  const tiles = await source?.getTiles(WORLD, 0, onError);
  return tiles?.[0] ?? null;
}

export function convertFromGlobeUnits({x, y}: Point): Position {
  return {
    lat: 90 - y / GLOBE_UNITS_PER_DEGREE,
    lon: x / GLOBE_UNITS_PER_DEGREE - 180,
  };
}

export function convertToGlobeUnits({lat, lon}: Position): Point {
  return {
    x: (lon + 180) * GLOBE_UNITS_PER_DEGREE,
    y: (90 - lat) * GLOBE_UNITS_PER_DEGREE,
  };
}
