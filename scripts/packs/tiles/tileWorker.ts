import {parentPort, workerData} from 'node:worker_threads';
import sharp from 'sharp';

import {buildTiles, type TileRequest} from './buildTiles';

// Tile images are small and distinct, and every core already has a worker.
sharp.cache(false);
sharp.concurrency(1);

parentPort?.on('message', async (requests: TileRequest[]) => {
  parentPort?.postMessage(await buildTiles(requests, workerData));
});
