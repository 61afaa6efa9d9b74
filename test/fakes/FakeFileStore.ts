import {createHash} from 'node:crypto';

import type {DownloadRequest, FileStore} from '@/services/FileStore';

/** Keeps files in memory. Downloads are real HTTP requests. */
export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  freeBytes = 40e9;

  async getFreeBytes() {
    return this.freeBytes;
  }

  async getSizeBytes(path: string) {
    return this.files.get(path)?.length ?? null;
  }

  async listFileNames(directory: string) {
    const prefix = `${directory}/`;
    return [...this.files.keys()]
      .filter(path => path.startsWith(prefix))
      .map(path => path.slice(prefix.length));
  }

  async readBytes(path: string, offset: number, length: number) {
    return new Uint8Array(this.getFile(path).subarray(offset, offset + length));
  }

  async calculateSha256(path: string) {
    return createHash('sha256').update(this.getFile(path)).digest('hex');
  }

  async downloadFile({url, path, headers, signal}: DownloadRequest) {
    const response = await fetch(url, {headers, signal});
    const body = new Uint8Array(await response.arrayBuffer());
    if (response.ok) {
      this.files.set(path, body);
    }
    return {statusCode: response.status};
  }

  async copyIntoFile(sourcePath: string, targetPath: string, offset: number) {
    const source = this.getFile(sourcePath);
    const previous = this.files.get(targetPath) ?? new Uint8Array();
    if (offset > previous.length) {
      throw new Error(`offset=${offset} exceeds the size of ${targetPath}`);
    }
    const target = new Uint8Array(
      Math.max(previous.length, offset + source.length),
    );
    target.set(previous);
    target.set(source, offset);
    this.files.set(targetPath, target);
  }

  async removeFile(path: string) {
    this.files.delete(path);
  }

  async importImage(sourceUri: string, targetPath: string) {
    this.files.set(targetPath, new TextEncoder().encode(sourceUri));
  }

  getImageUri(path: string) {
    return `file:///documents/${path}`;
  }

  private getFile(path: string) {
    const file = this.files.get(path);
    if (!file) {
      throw new Error(`No file at path=${path}`);
    }
    return file;
  }
}
