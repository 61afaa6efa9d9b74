import * as fs from '../../../test/native/fakeReactNativeFs';
import {PLATFORMS, setPlatform} from '../../../test/native/setPlatform';
import {nativeFileStore as fileStore} from './nativeFileStore';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/native/fakeReactNativeFs'),
);

function writeText(path, text) {
  fs.files.set(`/documents/${path}`, Buffer.from(text));
}

function readText(path) {
  return fs.files.get(`/documents/${path}`)?.toString();
}

function stubResponse(statusCode, body) {
  fs.downloadFile.mockImplementation(({toFile}) => {
    if (body) {
      fs.files.set(toFile, Buffer.from(body));
    }
    return {jobId: 1, promise: Promise.resolve({statusCode})};
  });
}

function stubPendingJob() {
  fs.downloadFile.mockImplementation(({toFile}) => {
    fs.files.set(toFile, Buffer.from('partial'));
    return {jobId: 7, promise: new Promise(() => {})};
  });
}

function downloadChunk(signal = new AbortController().signal) {
  return fileStore.downloadFile({
    url: 'https://packs.example/europe.pmtiles',
    path: 'packs/chunk',
    headers: {Range: 'bytes=0-3'},
    signal,
  });
}

async function abortPendingDownload() {
  stubPendingJob();
  const controller = new AbortController();
  const download = downloadChunk(controller.signal);
  controller.abort();
  return download.catch(error => error);
}

beforeEach(() => {
  jest.resetAllMocks();
  fs.files.clear();
  fs.directories.clear();
});

describe.each(PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it('reports a missing file as a null size', async () => {
    expect(await fileStore.getSizeBytes('packs/missing')).toBeNull();
  });

  it('lists a missing directory as empty', async () => {
    expect(await fileStore.listFileNames('packs')).toEqual([]);
  });

  it('removes a missing file without an error', async () => {
    await expect(
      fileStore.removeFile('packs/missing'),
    ).resolves.toBeUndefined();
  });

  it('reads a byte range that is not valid UTF-8', async () => {
    fs.files.set('/documents/packs/a', Buffer.from([1, 0xff, 0x80, 2]));

    expect([...(await fileStore.readBytes('packs/a', 1, 2))]).toEqual([
      0xff, 0x80,
    ]);
  });

  it('reads no bytes when length is 0', async () => {
    writeText('packs/a', 'contents');

    expect(await fileStore.readBytes('packs/a', 0, 0)).toHaveLength(0);
  });

  it('overwrites a partly written chunk at its offset', async () => {
    writeText('packs/partial', 'aaaab');
    writeText('packs/chunk', 'bbbb');

    await fileStore.copyIntoFile('packs/chunk', 'packs/partial', 4);

    expect(readText('packs/partial')).toBe('aaaabbbb');
  });

  it('rejects a write at an offset of a missing file', async () => {
    writeText('packs/chunk', 'bbbb');

    await expect(
      fileStore.copyIntoFile('packs/chunk', 'packs/partial', 4),
    ).rejects.toThrow('offset=4');
  });

  it('imports an image into a directory that does not exist yet', async () => {
    fs.files.set('/caches/photo.jpg', Buffer.from('jpeg'));

    await fileStore.importImage('file:///caches/photo.jpg', 'images/a.jpg');

    expect(readText('images/a.jpg')).toBe('jpeg');
  });
});

it.each([
  ['packs', true],
  ['images', false],
])('creates %s/ with iOS backup exclusion %s', async (directory, expected) => {
  writeText('source', 'contents');

  await fileStore.importImage(
    'file:///documents/source',
    `${directory}/target`,
  );

  expect(fs.directories.get(`/documents/${directory}`)).toEqual({
    NSURLIsExcludedFromBackupKey: expected,
  });
});

describe('downloadFile', () => {
  it('requests the range without compression', async () => {
    stubResponse(206, 'body');

    await downloadChunk();

    expect(fs.downloadFile.mock.lastCall[0].headers).toEqual({
      Range: 'bytes=0-3',
      'Accept-Encoding': 'identity',
    });
  });

  it.each(PLATFORMS)(
    'moves a 206 body onto an existing file on %s',
    async platform => {
      setPlatform(platform);
      writeText('packs/chunk', 'old');
      stubResponse(206, 'new');

      await downloadChunk();

      expect(readText('packs/chunk')).toBe('new');
    },
  );

  it('resolves with the status code of an HTTP error', async () => {
    stubResponse(404);

    expect(await downloadChunk()).toEqual({statusCode: 404});
  });

  it('rejects on abort although the job never settles', async () => {
    expect((await abortPendingDownload()).message).toContain('aborted');
  });

  it('stops the native job on abort', async () => {
    await abortPendingDownload();

    expect(fs.stopDownload).toHaveBeenCalledWith(7);
  });

  it('leaves no file after an abort', async () => {
    await abortPendingDownload();

    expect(fs.files.size).toBe(0);
  });

  it('keeps a later download when an aborted job writes late', async () => {
    await abortPendingDownload();
    const abortedJobPath = fs.downloadFile.mock.lastCall[0].toFile;
    stubResponse(206, 'complete');
    await downloadChunk();

    fs.files.set(abortedJobPath, Buffer.alloc(0));

    expect(readText('packs/chunk')).toBe('complete');
  });

  it('starts no job when the signal is already aborted', async () => {
    await expect(downloadChunk(AbortSignal.abort())).rejects.toThrow('aborted');

    expect(fs.downloadFile).not.toHaveBeenCalled();
  });

  it('rejects when iOS loses the connection and never settles', async () => {
    stubPendingJob();
    const download = downloadChunk();

    fs.downloadFile.mock.lastCall[0].resumable({jobId: 7});

    await expect(download).rejects.toThrow('was lost');
  });
});
