import {SECOND_MS} from '@/constants/time';
import type {PackDownload} from '@/models/MapRegion';
import {PACK_CHUNK_SIZE_BYTES, type PackEntry} from '@/models/PackManifest';
import type {FileStore} from '@/services/FileStore';

import {assertFreeSpace} from './assertFreeSpace';
import {downloadChunk} from './downloadChunk';
import {DownloadError, getDownloadFailure} from './DownloadError';
import {fetchManifest, findSupportedPack, isSamePack} from './manifest';
import {createPackPath} from './packFiles';
import type {DownloadServices} from './requestRange';

/**
 * Continues `previous` when it is a download of the same pack, and starts a new
 * file otherwise. Rejects when the device has too little free space.
 */
export async function prepareDownload(
  fileStore: FileStore,
  pack: PackEntry,
  previous: PackDownload | null,
): Promise<PackDownload> {
  const isResumed = previous !== null && isSamePack(previous.pack, pack);
  const download = {
    pack,
    filePath: isResumed ? previous.filePath : createPackPath(pack.regionId),
    downloadedBytes: isResumed
      ? await findResumeOffset(fileStore, previous)
      : 0,
    isPaused: false,
  };
  await assertFreeSpace(fileStore, download);
  return download;
}

/** After a power loss, the file can be shorter than the recorded `downloadedBytes`. */
async function findResumeOffset(
  fileStore: FileStore,
  {filePath, downloadedBytes}: PackDownload,
): Promise<number> {
  const sizeBytes = (await fileStore.getSizeBytes(filePath)) ?? 0;
  return sizeBytes >= downloadedBytes
    ? downloadedBytes
    : sizeBytes - (sizeBytes % PACK_CHUNK_SIZE_BYTES);
}

/** Resolves when every chunk is verified and written, or early when `signal` is aborted. */
export async function downloadPack(
  services: DownloadServices,
  download: PackDownload,
  signal: AbortSignal,
  onProgress: (downloadedBytes: number, bytesPerSecond: number) => void,
): Promise<void> {
  const startTimeMs = services.clock.getTimeMs();
  let {downloadedBytes} = download;
  try {
    while (downloadedBytes < download.pack.sizeBytes && !signal.aborted) {
      downloadedBytes += await downloadChunk(
        services,
        {...download, downloadedBytes},
        signal,
      );
      const elapsedMs = Math.max(1, services.clock.getTimeMs() - startTimeMs);
      const receivedBytes = downloadedBytes - download.downloadedBytes;
      if (!signal.aborted) {
        onProgress(downloadedBytes, (receivedBytes / elapsedMs) * SECOND_MS);
      }
    }
  } catch (error) {
    if (signal.aborted) {
      return;
    }
    // A full disk fails like a lost connection, and a replaced pack like a missing or corrupt one.
    await assertFreeSpace(services.fileStore, {...download, downloadedBytes});
    const {reason} = getDownloadFailure(error);
    if (reason === 'http_status' || reason === 'corrupt_data') {
      await assertPackUnchanged(services, download.pack, signal);
    }
    throw error;
  }
}

async function assertPackUnchanged(
  services: DownloadServices,
  pack: PackEntry,
  signal: AbortSignal,
): Promise<void> {
  // Without a manifest, the caller's own error is the one to report.
  const manifest = await fetchManifest(services, signal).catch(() => null);
  const publishedPack = manifest && findSupportedPack(manifest, pack.regionId);
  if (publishedPack && !isSamePack(publishedPack, pack)) {
    throw new DownloadError(
      {reason: 'version_changed', publishedPack},
      `version=${pack.version} of regionId=${pack.regionId} was replaced by version=${publishedPack.version}`,
    );
  }
}
