import {parentPort, workerData} from 'node:worker_threads';

import {encodePointLayers} from './encodePointLayers';

encodePointLayers(workerData).then(layers => parentPort?.postMessage(layers));
