import type {FileStore} from '@/services/FileStore';
import type {KeyValueStore} from '@/services/KeyValueStore';
import type {Services} from '@/services/Services';
import {createId} from '@/utils/createId';

const IMAGE_DIRECTORY = 'images';
const IMAGE_PATH_PATTERN = new RegExp(`${IMAGE_DIRECTORY}/[\\w.-]+`, 'g');

/** The keys and key prefixes of all records that hold an image path. */
export const IMAGE_RECORD_KEYS = {
  airportPhoto: 'airportPhoto/',
  branding: 'branding',
  crewMember: 'crewMember/',
};

/** Copies a temporary image into app storage and resolves to its relative path. */
export async function importImage(
  fileStore: FileStore,
  sourceUri: string,
): Promise<string> {
  const extension = sourceUri.endsWith('.png') ? 'png' : 'jpg';
  const path = `${IMAGE_DIRECTORY}/${createId()}.${extension}`;
  await fileStore.importImage(sourceUri, path);
  return path;
}

/**
 * Removes every image that no record refers to: those that were replaced or
 * deleted, and those of a form that was cancelled or interrupted by a crash.
 * It must not run while a form with an unsaved image stays open.
 */
export async function removeUnusedImages({
  fileStore,
  keyValueStore,
}: Pick<Services, 'fileStore' | 'keyValueStore'>): Promise<void> {
  const fileNames = await fileStore.listFileNames(IMAGE_DIRECTORY);
  const usedPaths = findUsedPaths(keyValueStore);
  await Promise.all(
    fileNames
      .map(fileName => `${IMAGE_DIRECTORY}/${fileName}`)
      .filter(path => !usedPaths.has(path))
      .map(path => fileStore.removeFile(path)),
  );
}

/** Searches the stored text, so that a quarantined record keeps its image too. */
function findUsedPaths(store: KeyValueStore): Set<string> {
  const recordKeys = Object.values(IMAGE_RECORD_KEYS);
  return new Set(
    store
      .getAllKeys()
      .filter(key => recordKeys.some(recordKey => key.includes(recordKey)))
      .flatMap(key => store.getString(key)?.match(IMAGE_PATH_PATTERN) ?? []),
  );
}
