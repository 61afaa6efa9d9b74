import {gzipSync} from 'node:zlib';
import fc from 'fast-check';

import {
  ALPINE_POSITION,
  createPackBytes,
  createTileBytes,
  encodePack,
  findTileAddress,
} from '../../../../test/factories/packs';
import {FakeFileStore} from '../../../../test/fakes/FakeFileStore';
import {buildDisplayTile} from '../basemap/buildDisplayTile';
import {PackError} from './PackError';
import {MAX_TILE_SIZE_BYTES, PackReader} from './PackReader';

const ADDRESS = findTileAddress(ALPINE_POSITION);
const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 500};
const CELL = {key: '', bounds: {x: 0, y: 0, width: 512, height: 512}};

function createReader(bytes) {
  const fileStore = new FakeFileStore();
  fileStore.files.set('pack', bytes);
  return {fileStore, reader: new PackReader(fileStore, 'pack')};
}

function readStoredTile(storedBytes) {
  return createReader(encodePack([[ADDRESS, storedBytes]])).reader.readTile(
    ADDRESS,
  );
}

/** Resolves to the first error that is not a `PackError`, from reading or drawing the tile. */
async function findUntypedError(packBytes) {
  try {
    const tile = await createReader(packBytes).reader.readTile(ADDRESS);
    if (tile) {
      buildDisplayTile(tile, ADDRESS, CELL);
    }
    return null;
  } catch (error) {
    return error instanceof PackError ? null : error;
  }
}

function createCorruptedBytesArbitrary(bytes) {
  const change = fc.tuple(fc.nat(bytes.length - 1), fc.nat(255));
  return fc.array(change, {minLength: 1, maxLength: 6}).map(changes => {
    const corrupted = new Uint8Array(bytes);
    changes.forEach(([index, value]) => corrupted.set([value], index));
    return corrupted;
  });
}

it('reads the labels of a tile at their positions', async () => {
  const tile = await createReader(createPackBytes()).reader.readTile(ADDRESS);

  expect(tile.labels[0]).toMatchObject({
    kind: 'city',
    name: 'Sion',
    position: {lat: expect.closeTo(46.23), lon: expect.closeTo(7.36)},
  });
});

it('skips a label of an unknown kind', async () => {
  const labels = [{kind: 'volcano', name: 'New', position: ALPINE_POSITION}];

  const tile = await createReader(createPackBytes({labels})).reader.readTile(
    ADDRESS,
  );

  expect(tile.labels).toEqual([]);
});

it('resolves to null for a tile that the pack lacks', async () => {
  const {reader} = createReader(createPackBytes());

  expect(await reader.readTile({zoom: 8, x: 0, y: 0})).toBeNull();
});

it('reads only the byte ranges of the requested tile', async () => {
  const {fileStore, reader} = createReader(
    encodePack([
      [{zoom: 0, x: 0, y: 0}, new Uint8Array(1_000_000)],
      [ADDRESS, gzipSync(createTileBytes(ADDRESS))],
    ]),
  );
  const readBytes = jest.spyOn(fileStore, 'readBytes');

  await reader.readTile(ADDRESS);

  const totalBytes = readBytes.mock.calls.reduce(
    (sum, call) => sum + call[2],
    0,
  );
  expect(totalBytes).toBeLessThan(20_000);
});

it('reports a missing file as read_failed', async () => {
  const reader = new PackReader(new FakeFileStore(), 'missing');

  await expect(reader.readTile(ADDRESS)).rejects.toMatchObject({
    code: 'read_failed',
  });
});

it('recovers after a failed read of the header', async () => {
  const {fileStore, reader} = createReader(createPackBytes());
  jest.spyOn(fileStore, 'readBytes').mockRejectedValueOnce(new Error('Busy'));
  await reader.readTile(ADDRESS).catch(() => {});

  expect(await reader.readTile(ADDRESS)).toMatchObject({address: ADDRESS});
});

it('reports a tile past the end of a truncated file as malformed', async () => {
  const storedBytes = gzipSync(createTileBytes(ADDRESS));
  const packBytes = encodePack([[ADDRESS, storedBytes]]);
  const {reader} = createReader(packBytes.slice(0, -storedBytes.length));

  await expect(reader.readTile(ADDRESS)).rejects.toMatchObject({
    code: 'malformed',
  });
});

it('refuses a stored tile above the size limit', async () => {
  await expect(
    readStoredTile(new Uint8Array(MAX_TILE_SIZE_BYTES + 1)),
  ).rejects.toMatchObject({code: 'too_large'});
});

it('refuses a small tile that inflates past the size limit', async () => {
  await expect(
    readStoredTile(gzipSync(new Uint8Array(MAX_TILE_SIZE_BYTES + 1))),
  ).rejects.toMatchObject({code: 'too_large'});
});

const encodeTilePack = tileBytes =>
  encodePack([[ADDRESS, gzipSync(tileBytes)]]);

it.each([
  ['arbitrary file', fc.uint8Array({maxLength: 400, size: 'max'})],
  [
    'corrupted pack',
    createCorruptedBytesArbitrary(encodeTilePack(createTileBytes(ADDRESS))),
  ],
  [
    'truncated pack',
    fc
      .nat(600)
      .map(length => encodeTilePack(createTileBytes(ADDRESS)).slice(0, length)),
  ],
  [
    'arbitrary tile',
    fc.uint8Array({maxLength: 400, size: 'max'}).map(encodeTilePack),
  ],
  [
    'corrupted tile',
    createCorruptedBytesArbitrary(createTileBytes(ADDRESS)).map(encodeTilePack),
  ],
])(
  'gives a drawable tile, null or a PackError for any %s',
  async (_, anyPackBytes) => {
    await fc.assert(
      fc.asyncProperty(anyPackBytes, async packBytes => {
        expect(await findUntypedError(packBytes)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  },
);
