import type {PackDownload} from '@/models/MapRegion';
import type {FileStore} from '@/services/FileStore';

import {DownloadError} from './DownloadError';

export const RESERVED_FREE_BYTES = 1e9;

/** Requires the reserve plus the part of the pack that is not yet on the device. */
export async function assertFreeSpace(
  fileStore: FileStore,
  {pack, downloadedBytes}: PackDownload,
): Promise<void> {
  const freeBytes = await fileStore.getFreeBytes();
  const requiredBytes = RESERVED_FREE_BYTES + pack.sizeBytes - downloadedBytes;
  if (freeBytes < requiredBytes) {
    throw new DownloadError(
      {reason: 'insufficient_space', freeBytes, requiredBytes},
      `freeBytes=${freeBytes} is below requiredBytes=${requiredBytes}`,
    );
  }
}
