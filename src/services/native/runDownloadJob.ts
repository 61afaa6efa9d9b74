import * as fs from '@dr.pogodin/react-native-fs';

import type {DownloadRequest} from '../FileStore';

/** The library's default of 5 s is too short for satellite links. */
const CONNECTION_TIMEOUT_MS = 15_000;

/**
 * Downloads to the absolute `path` and resolves to the HTTP status code. Unlike
 * the library's promise, the result always settles.
 */
export function runDownloadJob({
  url,
  path,
  headers,
  signal,
}: DownloadRequest): Promise<number> {
  return new Promise((resolve, reject) => {
    const abortError = new Error(`Download of url=${url} was aborted`);
    if (signal.aborted) {
      reject(abortError);
      return;
    }

    function abortJob() {
      fs.stopDownload(job.jobId);
      failJob(abortError);
    }

    function failJob(error: unknown) {
      signal.removeEventListener('abort', abortJob);
      reject(error);
    }

    const job = fs.downloadFile({
      fromUrl: url,
      toFile: path,
      // Byte ranges refer to the stored file, so the server must not compress it.
      headers: {...headers, 'Accept-Encoding': 'identity'},
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // After a lost connection, iOS calls this and leaves the job's promise pending.
      resumable: () => failJob(new Error(`Connection to url=${url} was lost`)),
    });
    signal.addEventListener('abort', abortJob);
    job.promise.then(({statusCode}) => {
      signal.removeEventListener('abort', abortJob);
      resolve(statusCode);
    }, failJob);
  });
}
