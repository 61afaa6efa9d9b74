import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {groups} from 'd3-array';

import {
  formatTileAddress,
  getAncestorAddress,
} from '@/features/map/pack/tileAddress';

import {startWorker} from '../startWorker';
import type {TileRequest, TileSources} from './buildTiles';

const MAX_WORKER_COUNT = 6;
/** Tiles under one tile of this zoom share a query of the vector sources. */
const BATCH_ZOOM = 5;

export async function runTileWorkers(
  requests: TileRequest[],
  sources: TileSources,
  onTile: (request: TileRequest, data: Uint8Array) => void,
): Promise<void> {
  const batches = groups(requests, ({tile}) =>
    formatTileAddress(
      getAncestorAddress(tile, Math.min(tile.zoom, BATCH_ZOOM)),
    ),
  );
  // The workers share one iterator, so each batch goes to the first idle one.
  const queue = batches.values();
  const workers = Array.from(
    {
      length: Math.min(
        availableParallelism(),
        MAX_WORKER_COUNT,
        batches.length,
      ),
    },
    () => startWorker(require.resolve('./tileWorker'), sources),
  );
  try {
    await Promise.all(
      workers.map(async worker => {
        for (const [, batch] of queue) {
          worker.postMessage(batch);
          const [tiles]: Uint8Array[][] = await once(worker, 'message');
          batch.forEach((request, index) => onTile(request, tiles[index]));
        }
      }),
    );
  } finally {
    await Promise.all(workers.map(worker => worker.terminate()));
  }
}
