import {PACK_CHUNK_SIZE_BYTES} from '@/models/PackManifest';

import {DownloadFixture} from '../../test/DownloadFixture';

let fixture;
let server;

beforeEach(async () => {
  fixture = await DownloadFixture.create();
  ({server} = fixture);
});

afterEach(() => server.stop());

function dropConnection(response, chunk) {
  response.writeHead(206, {'Content-Length': chunk.length});
  response.write(chunk.subarray(0, 1000), () => response.destroy());
}

const FAULTS = [
  ['a dropped connection', dropConnection, {reason: 'unreachable'}],
  ['a stall', () => fixture.expireTimeouts(), {reason: 'timeout'}],
  [
    'a server that ignores Range',
    (response, _chunk, packBytes) => response.end(packBytes),
    {reason: 'range_ignored'},
  ],
  [
    'a captive portal',
    response => response.end('<html>Sign in</html>'),
    {reason: 'unexpected_response'},
  ],
  [
    'a corrupt chunk',
    (response, chunk) =>
      response.writeHead(206).end(Buffer.from(chunk).fill(0, 500, 501)),
    {reason: 'corrupt_data'},
  ],
  [
    'a short chunk',
    (response, chunk) => response.writeHead(206).end(chunk.subarray(1)),
    {reason: 'corrupt_data'},
  ],
  ...[404, 416, 500].map(statusCode => [
    `status ${statusCode}`,
    response => response.writeHead(statusCode).end(),
    {reason: 'http_status', statusCode},
  ]),
];

describe.each(FAULTS)('%s', (_name, fault, expectedFailure) => {
  beforeEach(async () => {
    server.chunkFaults.set(1, fault);
    await fixture.startDownload();
  });

  it('fails the download and keeps the verified bytes', () => {
    expect(fixture.getSummary()).toMatchObject({
      state: 'failed',
      failure: expectedFailure,
      installedPack: null,
      download: {downloadedBytes: PACK_CHUNK_SIZE_BYTES},
    });
  });

  it('leaves a download that a retry completes from downloadedBytes', async () => {
    server.chunkFaults.clear();
    server.requestedChunkIndexes = [];
    await fixture.startDownload();
    expect(server.requestedChunkIndexes).toEqual([1, 2]);
    expect(fixture.isInstalled(fixture.europe)).toBe(true);
  });
});

it('retries a single dropped connection without the user', async () => {
  server.chunkFaults.set(1, (response, chunk) => {
    server.chunkFaults.clear();
    dropConnection(response, chunk);
  });
  await fixture.startDownload();
  expect(fixture.isInstalled(fixture.europe)).toBe(true);
});

it('reports a timeout without repeating the request', async () => {
  server.chunkFaults.set(1, () => fixture.expireTimeouts());
  await fixture.startDownload();
  expect(server.requestedChunkIndexes).toEqual([0, 1]);
});

describe.each([
  ['a new file name', 'europe-2.pmtiles'],
  ['the same file name', 'europe-1.pmtiles'],
])('a version published mid-download under %s', (_name, fileName) => {
  let update;

  beforeEach(async () => {
    server.chunkFaults.set(0, (response, chunk) => {
      server.chunkFaults.clear();
      update = server.publishPack('europe', '2');
      update.entry.fileName = fileName;
      response.writeHead(206).end(chunk);
    });
    await fixture.startDownload();
  });

  it('fails the download as version_changed', () => {
    expect(fixture.getSummary()).toMatchObject({
      state: 'failed',
      failure: {reason: 'version_changed'},
    });
  });

  it('replaces the partial file on a retry', async () => {
    await fixture.startDownload(fixture.getSummary().targetPack);
    expect(fixture.isInstalled(update)).toBe(true);
    expect(fixture.services.fileStore.files.size).toBe(1);
  });
});
