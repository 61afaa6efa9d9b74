import {PACK_DIRECTORY} from '@/constants/regions';
import type {MapRegion} from '@/models/MapRegion';
import type {RegionId} from '@/models/RegionId';
import type {FileStore} from '@/services/FileStore';
import {createId} from '@/utils/createId';

/**
 * The path contains no text from the manifest, and is unique, so that an update
 * never writes to the file of the installed pack.
 */
export function createPackPath(regionId: RegionId): string {
  return `${PACK_DIRECTORY}/${regionId}-${createId()}.pmtiles`;
}

/** Unique, because an abandoned native request can still write to its target. */
export function createTemporaryPath(): string {
  return `${PACK_DIRECTORY}/${createId()}.tmp`;
}

/** Removes temporary files too, so no request may be in progress. */
export async function removeOrphanedFiles(
  fileStore: FileStore,
  regions: MapRegion[],
): Promise<void> {
  const referencedPaths = regions.flatMap(region => [
    region.installedPack?.filePath,
    region.download?.filePath,
  ]);
  for (const fileName of await fileStore.listFileNames(PACK_DIRECTORY)) {
    const filePath = `${PACK_DIRECTORY}/${fileName}`;
    if (!referencedPaths.includes(filePath)) {
      await fileStore.removeFile(filePath);
    }
  }
}
