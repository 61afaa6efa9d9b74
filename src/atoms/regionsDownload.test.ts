import {PACK_CHUNK_SIZE_BYTES} from '@/models/PackManifest';

import {DownloadFixture} from '../../test/DownloadFixture';
import {seedInstalledRegion} from '../../test/factories/regions';
import {activePackAtom} from './regions';
import {deletePackAtom, pauseDownloadAtom} from './regionsDownload';

let fixture;
let server;
let services;
let europe;

beforeEach(async () => {
  fixture = await DownloadFixture.create();
  ({server, services, europe} = fixture);
});

afterEach(() => server.stop());

describe('a download', () => {
  it('installs the published bytes and leaves no other file', async () => {
    await fixture.startDownload();
    expect(fixture.isInstalled(europe)).toBe(true);
    expect(services.fileStore.files.size).toBe(1);
  });

  it('requests each chunk once when started twice', async () => {
    await Promise.all([fixture.startDownload(), fixture.startDownload()]);
    expect(server.requestedChunkIndexes).toEqual([0, 1, 2]);
  });

  it('keeps downloadedBytes when cancelled', async () => {
    await fixture.startStalledDownload(1);
    await fixture.store.set(pauseDownloadAtom, 'europe');
    expect(fixture.getSummary()).toMatchObject({
      state: 'paused',
      download: {downloadedBytes: PACK_CHUNK_SIZE_BYTES},
    });
  });

  it('resumes from downloadedBytes after cancellation', async () => {
    await fixture.startStalledDownload(1);
    await fixture.store.set(pauseDownloadAtom, 'europe');
    await fixture.startDownload();
    expect(server.requestedChunkIndexes).toEqual([0, 1, 1, 2]);
    expect(fixture.isInstalled(europe)).toBe(true);
  });

  it('leaves no file when deleted in progress', async () => {
    await fixture.startStalledDownload(1);
    await fixture.store.set(deletePackAtom, 'europe', 'download');
    expect(fixture.getSummary().download).toBeNull();
    expect(services.fileStore.files.size).toBe(0);
  });

  it('keeps the identity of the active pack of another region', async () => {
    seedInstalledRegion(services, {regionId: 'asia'});
    const activePack = fixture.store.get(activePackAtom);
    await fixture.startDownload();
    expect(fixture.store.get(activePackAtom)).toBe(activePack);
  });

  it('fails when a write is lost without an error', async () => {
    jest.spyOn(services.fileStore, 'copyIntoFile').mockResolvedValue();
    await fixture.startDownload();
    expect(fixture.getSummary()).toMatchObject({
      installedPack: null,
      failure: {reason: 'storage'},
    });
  });

  it('runs beside the download of another region', async () => {
    const asia = server.publishPack('asia');
    await Promise.all([
      fixture.startDownload(),
      fixture.startDownload(asia.entry),
    ]);
    expect([fixture.isInstalled(europe), fixture.isInstalled(asia)]).toEqual([
      true,
      true,
    ]);
  });
});

describe('free space', () => {
  it('is sufficient at exactly 1.0 GB plus the pack size', async () => {
    services.fileStore.freeBytes = 1e9 + europe.entry.sizeBytes;
    await fixture.startDownload();
    expect(fixture.isInstalled(europe)).toBe(true);
  });

  it('prevents any request when it is one byte short', async () => {
    services.fileStore.freeBytes = 1e9 + europe.entry.sizeBytes - 1;
    await fixture.startDownload();
    expect(fixture.getSummary().failure.reason).toBe('insufficient_space');
    expect(server.requestedChunkIndexes).toEqual([]);
  });

  it('is reported when the disk fills during a download', async () => {
    fixture.fillDiskAtChunk(1);
    await fixture.startDownload();
    expect(fixture.getSummary()).toMatchObject({
      state: 'failed',
      failure: {reason: 'insufficient_space', freeBytes: 0},
    });
  });

  it('lets a retry repair a partly written chunk once it is restored', async () => {
    fixture.fillDiskAtChunk(1);
    await fixture.startDownload();
    services.fileStore.freeBytes = 40e9;
    await fixture.startDownload();
    expect(fixture.isInstalled(europe)).toBe(true);
  });

  it('fails the download when progress cannot be recorded', async () => {
    server.chunkFaults.set(1, (response, chunk) => {
      jest.spyOn(services.keyValueStore, 'set').mockImplementation(() => {
        throw new Error('ENOSPC');
      });
      response.writeHead(206).end(chunk);
    });
    await fixture.startDownload();
    expect(fixture.getSummary()).toMatchObject({
      state: 'failed',
      failure: {reason: 'storage'},
    });
  });
});

describe('an update', () => {
  it('keeps the old pack until the new one is verified', async () => {
    await fixture.startDownload();
    server.chunkFaults.set(2, response =>
      response.writeHead(206).end('corrupt'),
    );
    await fixture.startDownload(server.publishPack('europe', '2').entry);
    expect(fixture.isInstalled(europe)).toBe(true);
  });

  it('replaces the file of the old pack', async () => {
    await fixture.startDownload();
    const update = server.publishPack('europe', '2');
    await fixture.startDownload(update.entry);
    expect(fixture.isInstalled(update)).toBe(true);
    expect(services.fileStore.files.size).toBe(1);
  });
});
