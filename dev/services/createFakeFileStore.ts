import {bytesToHex} from '@noble/hashes/utils.js';

import type {FileStore} from '@/services/FileStore';

import {getPreviewSettings} from '../previewSettings';

const SLOW_NETWORK_DELAY_MS = 2500;

/** Keeps files in the browser's origin private file system, named by their encoded path. */
export async function createFakeFileStore(): Promise<FileStore> {
  const root = await navigator.storage.getDirectory();
  const objectUrls = new Map<string, string>();

  async function readFile(path: string) {
    const handle = await root.getFileHandle(encodeURIComponent(path));
    return handle.getFile();
  }

  async function writeFile(path: string, data: Blob, position?: number) {
    const handle = await root.getFileHandle(encodeURIComponent(path), {
      create: true,
    });
    const stream = await handle.createWritable({
      keepExistingData: position !== undefined,
    });
    await stream.write({type: 'write', data, position});
    await stream.close();
    objectUrls.set(path, URL.createObjectURL(await handle.getFile()));
  }

  async function removeFile(path: string) {
    if (objectUrls.delete(path)) {
      await root.removeEntry(encodeURIComponent(path));
    }
  }

  for await (const name of root.keys()) {
    const path = decodeURIComponent(name);
    objectUrls.set(path, URL.createObjectURL(await readFile(path)));
  }

  return {
    getFreeBytes: async () => getPreviewSettings().freeSpaceGb * 1e9,
    getSizeBytes: async path =>
      objectUrls.has(path) ? (await readFile(path)).size : null,
    listFileNames: async directory =>
      [...objectUrls.keys()]
        .filter(path => path.startsWith(`${directory}/`))
        .map(path => path.slice(directory.length + 1)),
    async readBytes(path, offset, length) {
      const file = await readFile(path);
      return new Uint8Array(
        await file.slice(offset, offset + length).arrayBuffer(),
      );
    },
    async calculateSha256(path) {
      const file = await readFile(path);
      return bytesToHex(
        new Uint8Array(
          await crypto.subtle.digest('SHA-256', await file.arrayBuffer()),
        ),
      );
    },
    async downloadFile({url, path, headers, signal}) {
      if (getPreviewSettings().network === 'slow') {
        await new Promise(resolve => {
          setTimeout(resolve, SLOW_NETWORK_DELAY_MS);
          signal.addEventListener('abort', resolve);
        });
      }
      if (getPreviewSettings().network === 'offline') {
        throw new Error(`The simulated network is offline: url=${url}`);
      }
      const response = await fetch(url, {headers, signal, cache: 'no-store'});
      if (response.ok) {
        await writeFile(path, await response.blob());
      }
      return {statusCode: response.status};
    },
    copyIntoFile: async (sourcePath, targetPath, offset) =>
      writeFile(targetPath, await readFile(sourcePath), offset),
    removeFile,
    async importImage(sourceUri, targetPath) {
      const response = await fetch(sourceUri);
      await writeFile(targetPath, await response.blob());
    },
    getImageUri: path => objectUrls.get(path) ?? 'data:,',
  };
}
