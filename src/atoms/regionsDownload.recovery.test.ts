import {PACK_CHUNK_SIZE_BYTES} from '@/models/PackManifest';

import {DownloadFixture} from '../../test/DownloadFixture';
import {seedInstalledRegion} from '../../test/factories/regions';
import {activePackAtom} from './regions';
import {pauseDownloadAtom, recoverRegionsAtom} from './regionsDownload';

let fixture;
let server;
let services;

beforeEach(async () => {
  fixture = await DownloadFixture.create();
  ({server, services} = fixture);
});

afterEach(() => server.stop());

/** Collects the stored state from just before each write: what a kill at that point leaves. */
function recordSnapshots() {
  const snapshots = [];
  for (const entries of [
    services.fileStore.files,
    services.keyValueStore.entries,
  ]) {
    for (const methodName of ['set', 'delete']) {
      entries[methodName] = (...args) => {
        snapshots.push(fixture.cloneStoredState());
        return Map.prototype[methodName].apply(entries, args);
      };
    }
  }
  return snapshots;
}

it('a kill at any write of an update recovers to exactly one intact pack', async () => {
  await fixture.startDownload();
  const update = server.publishPack('europe', '2');
  const snapshots = recordSnapshots();
  await fixture.startDownload(update.entry);

  expect(snapshots.length).toBeGreaterThan(10);
  for (const [index, snapshot] of snapshots.entries()) {
    await snapshot.store.set(recoverRegionsAtom);
    // The first write is the one that records the update.
    expect(snapshot.isInstalled(index === 0 ? fixture.europe : update)).toBe(
      true,
    );
    expect(snapshot.services.fileStore.files.size).toBe(1);
  }
});

it('a partial file shorter than downloadedBytes resumes from its last whole chunk', async () => {
  await fixture.startStalledDownload(2);
  await fixture.store.set(pauseDownloadAtom, 'europe');
  const {filePath} = fixture.getSummary().download;
  const {files} = services.fileStore;
  files.set(filePath, files.get(filePath).slice(0, PACK_CHUNK_SIZE_BYTES + 5));

  await fixture.startDownload();
  expect(server.requestedChunkIndexes).toEqual([0, 1, 2, 1, 2]);
  expect(fixture.isInstalled(fixture.europe)).toBe(true);
});

it('a cancelled download stays paused after a restart', async () => {
  await fixture.startStalledDownload(1);
  await fixture.store.set(pauseDownloadAtom, 'europe');
  const restarted = fixture.cloneStoredState();
  await restarted.store.set(recoverRegionsAtom);
  expect(restarted.getSummary().state).toBe('paused');
});

it('a download that lost its connection resumes on recovery', async () => {
  server.chunkFaults.set(1, response => response.destroy());
  await fixture.startDownload();
  server.chunkFaults.clear();
  await fixture.store.set(recoverRegionsAtom);
  expect(fixture.isInstalled(fixture.europe)).toBe(true);
});

it('recovery does not repeat a request to a server that ignores Range', async () => {
  server.chunkFaults.set(0, (response, _chunk, packBytes) =>
    response.end(packBytes),
  );
  await fixture.startDownload();
  await fixture.store.set(recoverRegionsAtom);
  expect(server.requestedChunkIndexes).toEqual([0]);
});

it('a missing file leaves no active pack', async () => {
  const {filePath} = seedInstalledRegion(services);
  services.fileStore.files.delete(filePath);
  await fixture.store.set(recoverRegionsAtom);
  expect(fixture.store.get(activePackAtom)).toBeNull();
});

it('a truncated file makes another installed pack active', async () => {
  const {filePath} = seedInstalledRegion(services);
  seedInstalledRegion(services, {regionId: 'asia'});
  services.fileStore.files.set(filePath, new Uint8Array(10));
  await fixture.store.set(recoverRegionsAtom);
  expect(fixture.store.get(activePackAtom).regionId).toBe('asia');
});
