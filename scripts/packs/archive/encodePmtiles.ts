import {createHash} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {range, sort} from 'd3-array';
import {PbfWriter} from 'pbf';
import {Compression, tileIdToZxy, TileType, type Entry} from 'pmtiles';

import type {BoundingBox} from '@/models/Position';

const HEADER_SIZE_BYTES = 127;
/** Small leaves keep each of the phone's directory reads short. */
const LEAF_ENTRY_COUNT = 512;
const COORDINATE_SCALE = 1e7;

function encodeDirectory(entries: Entry[]): Uint8Array {
  const pbf = new PbfWriter();
  const columns = [
    [entries.length],
    entries.map(
      ({tileId}, index) => tileId - (entries[index - 1]?.tileId ?? 0),
    ),
    entries.map(({runLength}) => runLength),
    entries.map(({length}) => length),
    entries.map(({offset}, index) => {
      const previous = entries[index - 1];
      return previous && offset === previous.offset + previous.length
        ? 0
        : offset + 1;
    }),
  ];
  columns.flat().forEach(value => pbf.writeVarint(value));
  return gzipSync(pbf.finish());
}

/** Orders tiles by id and stores identical ones once. */
function layOutTiles(tiles: Map<number, Uint8Array>) {
  const offsetByHash = new Map<string, number>();
  const contents: Uint8Array[] = [];
  let sizeBytes = 0;
  const entries = sort(tiles, ([tileId]) => tileId).map(
    ([tileId, data]): Entry => {
      const hash = createHash('sha256').update(data).digest('base64');
      const offset = offsetByHash.get(hash) ?? sizeBytes;
      if (!offsetByHash.has(hash)) {
        offsetByHash.set(hash, offset);
        contents.push(data);
        sizeBytes += data.length;
      }
      return {tileId, offset, length: data.length, runLength: 1};
    },
  );
  return {entries, contents, sizeBytes};
}

function encodeDirectories(entries: Entry[]) {
  const leaves: Uint8Array[] = [];
  const rootEntries: Entry[] = [];
  let offset = 0;
  for (const start of range(0, entries.length, LEAF_ENTRY_COUNT)) {
    const leaf = encodeDirectory(
      entries.slice(start, start + LEAF_ENTRY_COUNT),
    );
    // A run length of 0 marks an entry that points to a leaf directory.
    rootEntries.push({
      tileId: entries[start].tileId,
      offset,
      length: leaf.length,
      runLength: 0,
    });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return {root: encodeDirectory(rootEntries), leaves: Buffer.concat(leaves)};
}

/** Encodes gzipped vector tiles, keyed by tile id, as a PMTiles v3 archive. */
export function encodePmtiles(
  tiles: Map<number, Uint8Array>,
  coverage: BoundingBox,
  metadata: object,
): Buffer {
  const {entries, contents, sizeBytes} = layOutTiles(tiles);
  const {root, leaves} = encodeDirectories(entries);
  const encodedMetadata = gzipSync(JSON.stringify(metadata));

  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  let position = header.write('PMTiles\x03');
  let sectionOffset = HEADER_SIZE_BYTES;
  for (const sectionSize of [
    root.length,
    encodedMetadata.length,
    leaves.length,
    sizeBytes,
  ]) {
    position = header.writeBigUInt64LE(BigInt(sectionOffset), position);
    position = header.writeBigUInt64LE(BigInt(sectionSize), position);
    sectionOffset += sectionSize;
  }
  for (const count of [tiles.size, entries.length, contents.length]) {
    position = header.writeBigUInt64LE(BigInt(count), position);
  }
  const isClustered = 1;
  const [minZoom] = tileIdToZxy(entries[0].tileId);
  const [maxZoom] = tileIdToZxy(entries[entries.length - 1].tileId);
  for (const byte of [
    isClustered,
    Compression.Gzip,
    Compression.Gzip,
    TileType.Mvt,
    minZoom,
    maxZoom,
  ]) {
    position = header.writeUInt8(byte, position);
  }
  // The header's bounds cannot cross the antimeridian.
  const [west, south, east, north] =
    coverage[0] < coverage[2]
      ? coverage
      : [-180, coverage[1], 180, coverage[3]];
  for (const degrees of [west, south, east, north]) {
    position = header.writeInt32LE(degrees * COORDINATE_SCALE, position);
  }
  position = header.writeUInt8(minZoom, position);
  for (const centerDeg of [(west + east) / 2, (south + north) / 2]) {
    position = header.writeInt32LE(centerDeg * COORDINATE_SCALE, position);
  }
  return Buffer.concat([header, root, encodedMetadata, leaves, ...contents]);
}
