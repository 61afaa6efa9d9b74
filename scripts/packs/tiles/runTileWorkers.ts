import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import type {Worker} from 'node:worker_threads';
import {groups} from 'd3-array';

import {
  formatTileAddress,
  getAncestorAddress,
} from '@/features/map/pack/tileAddress';

import {startWorker} from '../startWorker';
import type {TileRequest, TileSources} from './buildTiles';
import {MAX_QUERY_ZOOM} from './createGeometryReader';

const MAX_WORKER_COUNT = 6;

/** The caller terminates the workers. */
export function startTileWorkers(sources: TileSources): Worker[] {
  return Array.from(
    {length: Math.min(availableParallelism(), MAX_WORKER_COUNT)},
    () => startWorker(require.resolve('./tileWorker'), sources),
  );
}

export async function runTileWorkers(
  workers: Worker[],
  requests: TileRequest[],
  onTile: (request: TileRequest, data: Uint8Array) => void,
): Promise<void> {
  const batches = groups(requests, ({tile}) =>
    formatTileAddress(
      getAncestorAddress(tile, Math.min(tile.zoom, MAX_QUERY_ZOOM)),
    ),
  );
  // The workers share one iterator, so each batch goes to the first idle one.
  const queue = batches.values();
  await Promise.all(
    workers.map(async worker => {
      for (const [, batch] of queue) {
        worker.postMessage(batch);
        const [tiles]: Uint8Array[][] = await once(worker, 'message');
        batch.forEach((request, index) => onTile(request, tiles[index]));
      }
    }),
  );
}
