export interface DownloadRequest {
  url: string;
  path: string;
  headers: Record<string, string>;
  /** Aborting rejects the download at once. */
  signal: AbortSignal;
}

/** Paths are relative to the app's private storage. Writes create missing directories. */
export interface FileStore {
  getFreeBytes(): Promise<number>;
  /** Resolves to null when the file does not exist. */
  getSizeBytes(path: string): Promise<number | null>;
  /** Resolves to an empty list when the directory does not exist. */
  listFileNames(directory: string): Promise<string[]>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Resolves to lowercase hexadecimal. */
  calculateSha256(path: string): Promise<string>;
  /** Resolves for any HTTP status and rejects on a network failure. A 2xx body replaces `path`. */
  downloadFile(request: DownloadRequest): Promise<{statusCode: number}>;
  /** Writes the whole source file into the target at `offset`, which is at most the target's size. */
  copyIntoFile(
    sourcePath: string,
    targetPath: string,
    offset: number,
  ): Promise<void>;
  /** Resolves when the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** Copies a temporary file from the image picker or the camera. */
  importImage(sourceUri: string, targetPath: string): Promise<void>;
  getImageUri(path: string): string;
}
