import {isMatching, P} from 'ts-pattern';

import {MINUTE_MS, SECOND_MS} from '@/constants/time';
import type {PackDownload} from '@/models/MapRegion';
import {PACK_CHUNK_SIZE_BYTES} from '@/models/PackManifest';
import type {Clock} from '@/services/Clock';

import {DownloadError, getDownloadFailure} from './DownloadError';
import {requestRange, type DownloadServices} from './requestRange';

/** Limits a chunk to a minimum of 280 kbit/s. The platform itself fails a request after 15 s without data. */
const CHUNK_TIMEOUT_MS = 2 * MINUTE_MS;
export const RETRY_DELAYS_MS = [SECOND_MS, 3 * SECOND_MS];

const isTransientFailure = isMatching(
  P.union(
    {reason: P.union('unreachable', 'corrupt_data')},
    {reason: 'http_status', statusCode: P.number.gte(500)},
  ),
);

/** Verifies and writes the chunk that starts at `downloadedBytes`. Resolves to its length. */
export async function downloadChunk(
  services: DownloadServices,
  download: PackDownload,
  signal: AbortSignal,
): Promise<number> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await requestChunk(services, download, signal);
    } catch (error) {
      if (signal.aborted || !isTransientFailure(getDownloadFailure(error))) {
        throw error;
      }
      await waitForRetry(services.clock, delayMs, signal);
    }
  }
  return requestChunk(services, download, signal);
}

function requestChunk(
  services: DownloadServices,
  {pack, filePath, downloadedBytes: offset}: PackDownload,
  signal: AbortSignal,
): Promise<number> {
  const {fileName} = pack;
  const length = Math.min(PACK_CHUNK_SIZE_BYTES, pack.sizeBytes - offset);
  const request = {
    fileName,
    offset,
    length,
    timeoutMs: CHUNK_TIMEOUT_MS,
    signal,
  };

  return requestRange(
    services,
    request,
    async ({path, sizeBytes, isPartial}) => {
      if (!isPartial) {
        const isWholePack = sizeBytes === pack.sizeBytes;
        throw new DownloadError(
          {reason: isWholePack ? 'range_ignored' : 'unexpected_response'},
          `Range request for fileName=${fileName} returned a whole document of sizeBytes=${sizeBytes}`,
        );
      }
      const expectedHash = pack.chunkHashes[offset / PACK_CHUNK_SIZE_BYTES];
      if (
        sizeBytes !== length ||
        (await services.fileStore.calculateSha256(path)) !== expectedHash
      ) {
        throw new DownloadError(
          {reason: 'corrupt_data'},
          `Chunk at offset=${offset} of fileName=${fileName} does not match the manifest`,
        );
      }
      await services.fileStore.copyIntoFile(path, filePath, offset);
      const fileSizeBytes =
        (await services.fileStore.getSizeBytes(filePath)) ?? 0;
      if (fileSizeBytes < offset + length) {
        throw new Error(
          `Write of length=${length} at offset=${offset} left fileSizeBytes=${fileSizeBytes}`,
        );
      }
      return length;
    },
  );
}

function waitForRetry(clock: Clock, delayMs: number, signal: AbortSignal) {
  return new Promise<void>((resolve, reject) => {
    const cancelTimeout = clock.startTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      cancelTimeout();
      reject(new Error(`Aborted during a retry delay of delayMs=${delayMs}`));
    });
  });
}
