import type {Services} from '@/services/Services';

import {DownloadError} from './DownloadError';
import {createTemporaryPath} from './packFiles';

const HTTP_OK = 200;
const HTTP_PARTIAL_CONTENT = 206;

export type DownloadServices = Pick<Services, 'clock' | 'config' | 'fileStore'>;

interface RangeRequest {
  fileName: string;
  offset: number;
  length: number;
  timeoutMs: number;
  signal?: AbortSignal;
}

interface RangeResponse {
  /** The temporary file that holds the body. */
  path: string;
  sizeBytes: number;
  /** False when the server answered with a whole document instead of the range. */
  isPartial: boolean;
}

/** Requests part of a file on the pack host. The body is removed after `readResponse`. */
export async function requestRange<T>(
  services: DownloadServices,
  request: RangeRequest,
  readResponse: (response: RangeResponse) => Promise<T>,
): Promise<T> {
  const path = createTemporaryPath();
  try {
    const {statusCode} = await downloadWithTimeout(services, request, path);
    if (statusCode !== HTTP_OK && statusCode !== HTTP_PARTIAL_CONTENT) {
      throw new DownloadError(
        {reason: 'http_status', statusCode},
        `Request for fileName=${request.fileName} returned statusCode=${statusCode}`,
      );
    }
    return await readResponse({
      path,
      sizeBytes: (await services.fileStore.getSizeBytes(path)) ?? 0,
      isPartial: statusCode === HTTP_PARTIAL_CONTENT,
    });
  } finally {
    await services.fileStore.removeFile(path);
  }
}

async function downloadWithTimeout(
  {clock, config, fileStore}: DownloadServices,
  {fileName, offset, length, timeoutMs, signal}: RangeRequest,
  path: string,
) {
  // React Native has neither AbortSignal.any nor AbortSignal.timeout.
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const cancelTimeout = clock.startTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await fileStore.downloadFile({
      url: `${config.packBaseUrl}/${fileName}`,
      path,
      headers: {
        'Accept-Encoding': 'identity',
        'Cache-Control': 'no-cache',
        Range: `bytes=${offset}-${offset + length - 1}`,
      },
      signal: controller.signal,
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw new DownloadError(
      {reason: isTimeout ? 'timeout' : 'unreachable'},
      `Request for fileName=${fileName} at offset=${offset} failed: ${error}`,
    );
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abortRequest);
  }
}
