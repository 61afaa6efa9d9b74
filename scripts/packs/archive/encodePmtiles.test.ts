import {gzipSync} from 'node:zlib';
import {PMTiles, TileType, tileIdToZxy, zxyToTileId} from 'pmtiles';

import {encodePmtiles} from './encodePmtiles';

function openArchive(textByTileId, coverage = [-32, 26, 45, 72]) {
  const tiles = new Map(
    textByTileId.map(([tileId, text]) => [tileId, gzipSync(text)]),
  );
  const archive = new Uint8Array(
    encodePmtiles(tiles, coverage, {name: 'Test'}),
  );
  return new PMTiles({
    getKey: () => 'test',
    getBytes: async (offset, length) => ({
      data: archive.slice(offset, offset + length).buffer,
    }),
  });
}

async function readTileText(reader, tileId) {
  const {data} = await reader.getZxy(...tileIdToZxy(tileId));
  return Buffer.from(data).toString();
}

it('the pmtiles reader finds every tile across several leaf directories', async () => {
  const tiles = Array.from({length: 1500}, (_, index) => [
    3 * (1500 - index),
    `tile ${index % 700}`,
  ]);
  const reader = openArchive(tiles);

  const texts = await Promise.all(
    tiles.map(([tileId]) => readTileText(reader, tileId)),
  );

  expect(texts).toEqual(tiles.map(([, text]) => text));
});

it('a tile that was not written is absent', async () => {
  expect(
    await openArchive([
      [0, 'a'],
      [4, 'b'],
    ]).getZxy(...tileIdToZxy(2)),
  ).toBeUndefined();
});

it('stores identical tiles once', async () => {
  const header = await openArchive([
    [1, 'sea'],
    [2, 'land'],
    [3, 'sea'],
  ]).getHeader();

  expect(header).toMatchObject({numAddressedTiles: 3, numTileContents: 2});
});

it('the header states the tile type, zoom range and bounds', async () => {
  const header = await openArchive([
    [0, 'a'],
    [zxyToTileId(8, 1, 1), 'b'],
  ]).getHeader();

  expect(header).toMatchObject({
    specVersion: 3,
    tileType: TileType.Mvt,
    minZoom: 0,
    maxZoom: 8,
    minLon: -32,
    minLat: 26,
    maxLon: 45,
    maxLat: 72,
  });
});

it('widens bounds that cross the antimeridian to all longitudes', async () => {
  expect(
    await openArchive([[0, 'a']], [172, 5, -50, 75]).getHeader(),
  ).toMatchObject({minLon: -180, maxLon: 180});
});

it('stores the metadata', async () => {
  expect(await openArchive([[0, 'a']]).getMetadata()).toEqual({name: 'Test'});
});
