import {regionSummariesAtom} from '@/atoms/regionsCatalog';
import {startDownloadAtom} from '@/atoms/regionsDownload';
import {createAppStore} from '@/atoms/services';
import {RETRY_DELAYS_MS} from '@/features/regions/downloadChunk';

import {createFakeServices} from './fakes/createFakeServices';
import {PackServer} from './PackServer';

/** The app's store, without screens, connected to a loopback server that publishes Europe. */
export class DownloadFixture {
  pendingTimeouts = new Set();

  static async create() {
    const server = new PackServer();
    return new DownloadFixture(
      server,
      await server.start(),
      server.publishPack('europe'),
    );
  }

  constructor(server, config, europe) {
    // Retry delays elapse at once, and request timeouts only through `expireTimeouts`.
    const startTimeout = (callback, delayMs) => {
      if (RETRY_DELAYS_MS.includes(delayMs)) {
        callback();
      } else {
        this.pendingTimeouts.add(callback);
      }
      return () => this.pendingTimeouts.delete(callback);
    };
    this.server = server;
    this.europe = europe;
    this.services = createFakeServices({
      config,
      clock: {getTimeMs: Date.now, startTimeout},
    });
    this.store = createAppStore(this.services);
  }

  /** Returns the fixture of a new process that starts from a copy of the stored data. */
  cloneStoredState() {
    const {config, fileStore, keyValueStore} = this.services;
    const clone = new DownloadFixture(this.server, config, this.europe);
    fileStore.files.forEach((bytes, path) =>
      clone.services.fileStore.files.set(path, bytes),
    );
    keyValueStore.entries.forEach((value, key) =>
      clone.services.keyValueStore.set(key, value),
    );
    return clone;
  }

  expireTimeouts() {
    this.pendingTimeouts.forEach(callback => callback());
  }

  /** Makes the write of the chunk stop halfway with no free space left. */
  fillDiskAtChunk(chunkIndex) {
    const {fileStore} = this.services;
    this.server.chunkFaults.set(chunkIndex, (response, chunk) => {
      this.server.chunkFaults.clear();
      jest
        .spyOn(fileStore, 'copyIntoFile')
        .mockImplementationOnce(async (sourcePath, targetPath, offset) => {
          fileStore.files.set(sourcePath, chunk.subarray(0, chunk.length / 2));
          await fileStore.copyIntoFile(sourcePath, targetPath, offset);
          fileStore.freeBytes = 0;
          throw new Error('ENOSPC');
        });
      response.writeHead(206).end(chunk);
    });
  }

  startDownload(packEntry = this.europe.entry) {
    return this.store.set(startDownloadAtom, packEntry);
  }

  /** Resolves while the request for the chunk is pending. */
  startStalledDownload(chunkIndex) {
    const request = this.server.stallChunk(chunkIndex);
    this.startDownload();
    return request;
  }

  getSummary(regionId = 'europe') {
    return this.store.get(regionSummariesAtom).find(({id}) => id === regionId);
  }

  /** True when the region's installed file holds exactly the bytes of `pack`. */
  isInstalled({entry, bytes}) {
    const {installedPack} = this.getSummary(entry.regionId);
    const file = this.services.fileStore.files.get(installedPack?.filePath);
    return (
      file !== undefined &&
      installedPack.version === entry.version &&
      bytes.equals(file)
    );
  }
}
