import {parentPort, workerData} from 'node:worker_threads';

import {encodePointLayers} from './encodePointLayers';

encodePointLayers(workerData.peaks, workerData.tileIds).then(layers =>
  parentPort?.postMessage(layers),
);
