import QuickLRU from 'quick-lru';

import type {BoundingBox} from '@/models/Position';

import type {ErrorListener, MapSource, MapTile} from './MapSource';
import type {PackReader} from './PackReader';
import {
  formatTileAddress,
  getAncestorAddress,
  listTileAddresses,
  type TileAddress,
} from './tileAddress';

/** Holds both map pages of a large tablet and the nearby features' tiles. quick-lru keeps up to twice as many. */
export const CACHED_TILE_COUNT = 42;

export class PackMapSource implements MapSource {
  private readonly cache = new QuickLRU<string, Promise<MapTile | null>>({
    maxSize: CACHED_TILE_COUNT,
  });

  constructor(private readonly reader: Pick<PackReader, 'readTile'>) {}

  async getTiles(
    bbox: BoundingBox,
    zoom: number,
    onError?: ErrorListener,
  ): Promise<MapTile[]> {
    const tiles = new Set<MapTile>();
    // One at a time, so that a file read separates each decode from the next.
    for (const address of listTileAddresses(bbox, zoom)) {
      const tile = await this.findTileOrAncestor(address, onError);
      if (tile) {
        tiles.add(tile);
      }
    }
    return [...tiles].sort(
      (first, second) => second.address.zoom - first.address.zoom,
    );
  }

  private async findTileOrAncestor(
    address: TileAddress,
    onError?: ErrorListener,
  ) {
    for (let zoom = address.zoom; zoom >= 0; zoom--) {
      const tile = await this.getTile(getAncestorAddress(address, zoom)).catch(
        error => onError?.(error),
      );
      if (tile) {
        return tile;
      }
    }
    return null;
  }

  private getTile(address: TileAddress): Promise<MapTile | null> {
    const key = formatTileAddress(address);
    const tile = this.cache.get(key) ?? this.readTile(address);
    this.cache.set(key, tile);
    return tile;
  }

  private async readTile(address: TileAddress): Promise<MapTile | null> {
    try {
      return await this.reader.readTile(address);
    } catch (error) {
      // The failure may be transient, so the next request reads the tile again.
      this.cache.delete(formatTileAddress(address));
      throw error;
    }
  }
}
