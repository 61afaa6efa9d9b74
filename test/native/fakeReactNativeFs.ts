/** An in-memory @dr.pogodin/react-native-fs with the platform differences of its native code. */
import {createHash} from 'node:crypto';
import {posix} from 'node:path';

import {Platform} from 'react-native';

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';

export const files = new Map();
/** Maps each directory to the options of its last `mkdir`. */
export const directories = new Map();

export const downloadFile = jest.fn();
export const stopDownload = jest.fn();

function getFile(path) {
  if (!files.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return files.get(path);
}

function setFile(path, bytes) {
  if (!directories.has(posix.dirname(path))) {
    throw new Error(`ENOENT: ${posix.dirname(path)}`);
  }
  files.set(path, bytes);
}

export async function getFSInfo() {
  return {totalSpace: 64e9, freeSpace: 40e9};
}

export async function exists(path) {
  return files.has(path) || directories.has(path);
}

export async function stat(path) {
  return {size: getFile(path).length};
}

export async function mkdir(path, options) {
  directories.set(path, options);
}

export async function readdir(directory) {
  if (!directories.has(directory)) {
    throw new Error(`ENOENT: ${directory}`);
  }
  return [...files.keys()]
    .filter(path => posix.dirname(path) === directory)
    .map(path => posix.basename(path));
}

export async function read(path, length, position, encoding = 'utf8') {
  const readsToEnd = Platform.OS === 'ios' && length === 0;
  const end = readsToEnd ? undefined : position + length;
  return getFile(path).subarray(position, end).toString(encoding);
}

export async function readFile(path, encoding = 'utf8') {
  return getFile(path).toString(encoding);
}

export async function write(path, contents, position, encoding = 'utf8') {
  const bytes = Buffer.from(contents, encoding);
  const offset = Platform.OS === 'ios' && !files.has(path) ? 0 : position;
  const previous = files.get(path) ?? Buffer.alloc(0);
  const target = Buffer.alloc(Math.max(previous.length, offset + bytes.length));
  previous.copy(target);
  bytes.copy(target, offset);
  setFile(path, target);
}

export async function hash(path, algorithm) {
  return createHash(algorithm).update(getFile(path)).digest('hex');
}

export async function unlink(path) {
  getFile(path);
  files.delete(path);
}

export async function copyFile(source, target) {
  if (Platform.OS === 'ios' && files.has(target)) {
    throw new Error(`An item with the same name already exists: ${target}`);
  }
  setFile(target, getFile(source.replace('file://', '')));
}

export async function moveFile(source, target) {
  await copyFile(source, target);
  files.delete(source);
}
