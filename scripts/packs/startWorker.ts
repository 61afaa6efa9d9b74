import {Worker} from 'node:worker_threads';

/** Runs a TypeScript module in a thread, which does not inherit tsx's hooks. */
export function startWorker(modulePath: string, workerData: unknown): Worker {
  return new Worker(modulePath, {
    workerData,
    execArgv: ['--require', require.resolve('tsx/cjs')],
  });
}
