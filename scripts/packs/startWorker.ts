import {Worker} from 'node:worker_threads';

/** Four times the default, so that the garbage collector copies fewer short-lived paths. */
const MAX_YOUNG_GENERATION_SIZE_MB = 192;

/** Runs a TypeScript module in a thread, which does not inherit tsx's hooks. */
export function startWorker(modulePath: string, workerData: unknown): Worker {
  return new Worker(modulePath, {
    workerData,
    resourceLimits: {maxYoungGenerationSizeMb: MAX_YOUNG_GENERATION_SIZE_MB},
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
}
