import * as fs from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';

import {PACK_DIRECTORY} from '@/constants/regions';
import {createId} from '@/utils/createId';

import type {FileStore} from '../FileStore';
import {runDownloadJob} from './runDownloadJob';

function resolvePath(relativePath: string): string {
  return `${fs.DocumentDirectoryPath}/${relativePath}`;
}

/** Android excludes the packs from backups in res/xml/data_extraction_rules.xml. */
async function createParentDirectory(relativePath: string) {
  const directories = relativePath.split('/').slice(0, -1);
  await fs.mkdir(resolvePath(directories.join('/')), {
    NSURLIsExcludedFromBackupKey: directories[0] === PACK_DIRECTORY,
  });
}

async function unlinkIfExists(absolutePath: string) {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Android replaces an existing target by itself. iOS rejects a move or copy onto one. */
async function prepareTarget(relativePath: string) {
  await createParentDirectory(relativePath);
  if (Platform.OS === 'ios') {
    await unlinkIfExists(resolvePath(relativePath));
  }
}

export const nativeFileStore: FileStore = {
  async getFreeBytes() {
    return (await fs.getFSInfo()).freeSpace;
  },

  async getSizeBytes(path) {
    const absolutePath = resolvePath(path);
    return (await fs.exists(absolutePath))
      ? (await fs.stat(absolutePath)).size
      : null;
  },

  async listFileNames(directory) {
    const absolutePath = resolvePath(directory);
    return (await fs.exists(absolutePath)) ? fs.readdir(absolutePath) : [];
  },

  async readBytes(path, offset, length) {
    // iOS reads to the end of the file when length is 0.
    if (length === 0) {
      return new Uint8Array();
    }
    return toByteArray(
      await fs.read(resolvePath(path), length, offset, 'base64'),
    );
  },

  calculateSha256: path => fs.hash(resolvePath(path), 'sha256'),

  async downloadFile(request) {
    // A stopped Android job can still truncate its file, so each job gets its own.
    const temporaryPath = `${fs.CachesDirectoryPath}/${createId()}.download`;
    try {
      const statusCode = await runDownloadJob({
        ...request,
        path: temporaryPath,
      });
      if (statusCode >= 200 && statusCode < 300) {
        await prepareTarget(request.path);
        await fs.moveFile(temporaryPath, resolvePath(request.path));
      }
      return {statusCode};
    } finally {
      await unlinkIfExists(temporaryPath);
    }
  },

  async copyIntoFile(sourcePath, targetPath, offset) {
    const contents = await fs.readFile(resolvePath(sourcePath), 'base64');
    await createParentDirectory(targetPath);
    // iOS ignores the offset when it has to create the target.
    if (offset > 0 && !(await fs.exists(resolvePath(targetPath)))) {
      throw new Error(
        `Cannot write at offset=${offset} of missing ${targetPath}`,
      );
    }
    await fs.write(resolvePath(targetPath), contents, offset, 'base64');
  },

  removeFile: path => unlinkIfExists(resolvePath(path)),

  async importImage(sourceUri, targetPath) {
    await prepareTarget(targetPath);
    await fs.copyFile(sourceUri, resolvePath(targetPath));
  },

  getImageUri: path => `file://${resolvePath(path)}`,
};
