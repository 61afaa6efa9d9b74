import {PackError} from './PackError';
import {CACHED_TILE_COUNT, PackMapSource} from './PackMapSource';

const SION_BBOX = [7.3, 46.2, 7.4, 46.3];
const SION_ADDRESS = {zoom: 8, x: 133, y: 90};

function createSource(maxZoom = 8) {
  const readTile = jest.fn(async address =>
    address.zoom <= maxZoom ? {address} : null,
  );
  return {readTile, source: new PackMapSource({readTile})};
}

it('returns the tile that covers the box', async () => {
  const {source} = createSource();

  expect(await source.getTiles(SION_BBOX, 8)).toEqual([
    {address: SION_ADDRESS},
  ]);
});

it('returns the tiles on both sides of the antimeridian', async () => {
  const tiles = await createSource().source.getTiles([170, 1, -170, 2], 4);

  expect(tiles.map(tile => tile.address.x)).toEqual([15, 0]);
});

it('returns the shared ancestor of missing tiles once', async () => {
  const tiles = await createSource(4).source.getTiles([6, 45, 9, 47], 8);

  expect(tiles).toEqual([{address: {zoom: 4, x: 8, y: 5}}]);
});

it('falls back to the parent of an unreadable tile', async () => {
  const {readTile, source} = createSource();
  readTile.mockRejectedValueOnce(new PackError('malformed', 'Corrupt'));

  expect(await source.getTiles(SION_BBOX, 8)).toEqual([
    {address: {zoom: 7, x: 66, y: 45}},
  ]);
});

it('reports why a tile was unreadable', async () => {
  const {readTile, source} = createSource();
  const error = new PackError('malformed', 'Corrupt');
  readTile.mockRejectedValueOnce(error);
  const onError = jest.fn();

  await source.getTiles(SION_BBOX, 8, onError);

  expect(onError).toHaveBeenCalledWith(error);
});

it('reads a tile again after a failure', async () => {
  const {readTile, source} = createSource();
  readTile.mockRejectedValueOnce(new PackError('read_failed', 'Busy'));
  await source.getTiles(SION_BBOX, 8);

  expect(await source.getTiles(SION_BBOX, 8)).toEqual([
    {address: SION_ADDRESS},
  ]);
});

it('reads a tile once for concurrent views', async () => {
  const {readTile, source} = createSource();

  await Promise.all([
    source.getTiles(SION_BBOX, 8),
    source.getTiles(SION_BBOX, 8),
  ]);

  expect(readTile).toHaveBeenCalledTimes(1);
});

it('evicts an old tile when the cache is full', async () => {
  const {readTile, source} = createSource();
  const spanDeg = (2 * CACHED_TILE_COUNT * 360) / 2 ** 8;
  await source.getTiles(SION_BBOX, 8);
  await source.getTiles([0, 0.1, spanDeg, 0.2], 8);
  readTile.mockClear();

  await source.getTiles(SION_BBOX, 8);

  expect(readTile).toHaveBeenCalledWith(SION_ADDRESS);
});
