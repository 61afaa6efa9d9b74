import {strFromU8} from 'fflate';

import {SECOND_MS} from '@/constants/time';
import {
  MANIFEST_FILE_NAME,
  PACK_FORMAT_VERSION,
  packManifestSchema,
  type PackEntry,
  type PackManifest,
} from '@/models/PackManifest';
import type {RegionId} from '@/models/RegionId';

import {DownloadError} from './DownloadError';
import {requestRange, type DownloadServices} from './requestRange';

/** Four packs of the maximum size need about 160 KiB. */
export const MAX_MANIFEST_SIZE_BYTES = 256 * 1024;
const MANIFEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Throws a `DownloadError` for anything other than a valid manifest. */
export function parseManifest(bytes: Uint8Array): PackManifest {
  // Trimming also removes a byte order mark.
  const text = strFromU8(bytes).trim();
  try {
    return packManifestSchema.parse(JSON.parse(text));
  } catch (error) {
    const isHtml = text.startsWith('<');
    throw new DownloadError(
      {reason: isHtml ? 'unexpected_response' : 'invalid_manifest'},
      `${MANIFEST_FILE_NAME} is invalid: ${error}`,
    );
  }
}

export function fetchManifest(
  services: DownloadServices,
  signal?: AbortSignal,
): Promise<PackManifest> {
  const request = {
    fileName: MANIFEST_FILE_NAME,
    offset: 0,
    // One extra byte reveals an oversized manifest without transferring it.
    length: MAX_MANIFEST_SIZE_BYTES + 1,
    timeoutMs: MANIFEST_TIMEOUT_MS,
    signal,
  };
  return requestRange(services, request, async ({path, sizeBytes}) => {
    if (sizeBytes === 0 || sizeBytes > MAX_MANIFEST_SIZE_BYTES) {
      throw new DownloadError(
        {reason: 'invalid_manifest'},
        `${MANIFEST_FILE_NAME} has sizeBytes=${sizeBytes}, expected 1 to ${MAX_MANIFEST_SIZE_BYTES}`,
      );
    }
    return parseManifest(
      await services.fileStore.readBytes(path, 0, sizeBytes),
    );
  });
}

/** Skips packs in a format that this version of the app cannot read. */
export function findSupportedPack(
  manifest: PackManifest,
  regionId: RegionId,
): PackEntry | null {
  return (
    manifest.packs.find(
      pack =>
        pack.regionId === regionId &&
        pack.formatVersion === PACK_FORMAT_VERSION,
    ) ?? null
  );
}

export function isSamePack(first: PackEntry, second: PackEntry): boolean {
  return (
    first.fileName === second.fileName &&
    first.chunkHashes.join() === second.chunkHashes.join()
  );
}
