import {concatBytes} from '@noble/hashes/utils.js';
import {Gunzip} from 'fflate';
import {PMTiles, ResolvedValueCache, type Source} from 'pmtiles';

import type {FileStore} from '@/services/FileStore';
import {yieldToEventLoop} from '@/utils/yieldToEventLoop';

import {decodeTile} from './decodeTile';
import type {MapTile} from './MapSource';
import {PackError} from './PackError';
import {formatTileAddress, type TileAddress} from './tileAddress';

/** The limit for one tile or directory, both compressed and uncompressed. */
export const MAX_TILE_SIZE_BYTES = 2 * 1024 * 1024;
/** Input is inflated in slices, so that oversized output is refused early. */
const INFLATE_SLICE_BYTES = 16 * 1024;
const MAX_CACHED_DIRECTORY_COUNT = 8;

type ByteReader = Pick<FileStore, 'readBytes'>;

function checkSize(sizeBytes: number) {
  if (sizeBytes > MAX_TILE_SIZE_BYTES) {
    throw new PackError(
      'too_large',
      `sizeBytes=${sizeBytes} exceeds the limit of ${MAX_TILE_SIZE_BYTES}`,
    );
  }
}

async function decompressGzip(buffer: ArrayBuffer): Promise<ArrayBuffer> {
  const input = new Uint8Array(buffer);
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const gunzip = new Gunzip(chunk => {
    sizeBytes += chunk.length;
    checkSize(sizeBytes);
    chunks.push(chunk);
  });
  for (let start = 0; start < input.length; start += INFLATE_SLICE_BYTES) {
    const end = start + INFLATE_SLICE_BYTES;
    gunzip.push(input.subarray(start, end), end >= input.length);
  }
  return concatBytes(...chunks).buffer;
}

function createFileSource(fileStore: ByteReader, filePath: string): Source {
  return {
    getKey: () => filePath,
    async getBytes(offset, length) {
      checkSize(length);
      try {
        const bytes = await fileStore.readBytes(filePath, offset, length);
        // The copy gives pmtiles a buffer that holds exactly these bytes.
        return {data: new Uint8Array(bytes).buffer};
      } catch (cause) {
        throw new PackError(
          'read_failed',
          `Cannot read length=${length} at offset=${offset}`,
          {cause},
        );
      }
    },
  };
}

export function openArchive(fileStore: ByteReader, filePath: string): PMTiles {
  return new PMTiles(
    createFileSource(fileStore, filePath),
    // Unlike the default cache, this one does not remember a failed read.
    new ResolvedValueCache(MAX_CACHED_DIRECTORY_COUNT, true, decompressGzip),
    decompressGzip,
  );
}

/** Reads single tiles from a PMTiles file by byte range. */
export class PackReader {
  private readonly archive: PMTiles;

  constructor(fileStore: ByteReader, filePath: string) {
    this.archive = openArchive(fileStore, filePath);
  }

  /** Resolves to null when the pack has no such tile. Rejects only with a `PackError`. */
  async readTile(address: TileAddress): Promise<MapTile | null> {
    try {
      const {zoom, x, y} = address;
      const response = await this.archive.getZxy(zoom, x, y);
      if (!response) {
        return null;
      }
      if (response.data.byteLength === 0) {
        throw new Error('The tile lies past the end of the file');
      }
      // Inflating and decoding take about as long as each other.
      await yieldToEventLoop();
      return decodeTile(new Uint8Array(response.data), address);
    } catch (cause) {
      if (cause instanceof PackError) {
        throw cause;
      }
      throw new PackError(
        'malformed',
        `Cannot decode tile ${formatTileAddress(address)}`,
        {cause},
      );
    }
  }
}
