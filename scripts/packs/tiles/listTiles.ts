import {range} from 'd3-array';

import {REGION_COVERAGE} from '@/constants/regions';
import {
  listTileAddresses,
  type TileAddress,
} from '@/features/map/pack/tileAddress';
import {MAX_TILE_ZOOM, MAX_WORLDWIDE_ZOOM} from '@/features/map/tileSchema';
import type {BoundingBox} from '@/models/Position';

type LatitudeRange = [south: number, north: number];

/** Mercator magnifies high latitudes, so a lower zoom has the same detail. */
const LATITUDE_RANGE_BY_ZOOM: Partial<Record<number, LatitudeRange>> = {
  6: [-80, 84],
  7: [-70, 80],
  8: [-57, 71.4],
};

export function getLatitudeRange(zoom: number): LatitudeRange {
  return LATITUDE_RANGE_BY_ZOOM[zoom] ?? [-90, 90];
}

/** Lists the tiles of a pack, from the lowest zoom to the highest. */
export function listTiles(coverage: BoundingBox): TileAddress[] {
  return range(MAX_TILE_ZOOM + 1).flatMap(zoom => {
    const [west, south, east, north] =
      zoom <= MAX_WORLDWIDE_ZOOM ? REGION_COVERAGE.world : coverage;
    const [minLat, maxLat] = getLatitudeRange(zoom);
    return listTileAddresses(
      [west, Math.max(south, minLat), east, Math.min(north, maxLat)],
      zoom,
    );
  });
}
