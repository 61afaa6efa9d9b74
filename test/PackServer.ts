import {createHash} from 'node:crypto';
import {once} from 'node:events';
import {createServer} from 'node:http';

import {REGION_COVERAGE} from '@/constants/regions';
import {
  MANIFEST_FILE_NAME,
  MANIFEST_FORMAT_VERSION,
  PACK_CHUNK_SIZE_BYTES,
  PACK_FORMAT_VERSION,
} from '@/models/PackManifest';

/** Three chunks, of which the last is short. */
const PACK_SIZE_BYTES = 10e6;
const CHUNK_OFFSETS = [0, PACK_CHUNK_SIZE_BYTES, 2 * PACK_CHUNK_SIZE_BYTES];

export function createPack(regionId, version = '1') {
  const bytes = Buffer.alloc(PACK_SIZE_BYTES);
  const chunks = CHUNK_OFFSETS.map(offset =>
    bytes
      .subarray(offset, offset + PACK_CHUNK_SIZE_BYTES)
      .fill(`${regionId} ${version} ${offset} `),
  );
  const entry = {
    regionId,
    version,
    formatVersion: PACK_FORMAT_VERSION,
    sizeBytes: bytes.length,
    coverage: REGION_COVERAGE[regionId],
    fileName: `${regionId}-${version}.pmtiles`,
    chunkHashes: chunks.map(chunk =>
      createHash('sha256').update(chunk).digest('hex'),
    ),
  };
  return {entry, bytes};
}

/** A loopback pack host with range support and injectable faults. */
export class PackServer {
  packs = new Map();
  requestedChunkIndexes = [];
  /** `(response) => void`, which replaces the manifest response. */
  manifestFault = null;
  /** `(response, chunk, packBytes) => void` by chunk index, which replaces that chunk's response. */
  chunkFaults = new Map();
  httpServer = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  /** Resolves to the `config` service that points at this server. */
  async start() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    const {port} = this.httpServer.address();
    return {packBaseUrl: `http://127.0.0.1:${port}`, supportEmail: null};
  }

  stop() {
    this.httpServer.close();
    this.httpServer.closeAllConnections();
  }

  /** Replaces the region's previous pack. */
  publishPack(regionId, version) {
    const pack = createPack(regionId, version);
    this.packs.set(regionId, pack);
    return pack;
  }

  /** Leaves the next request for the chunk unanswered, and resolves when it arrives. */
  stallChunk(chunkIndex) {
    return new Promise(resolve => {
      this.chunkFaults.set(chunkIndex, () => {
        this.chunkFaults.delete(chunkIndex);
        resolve();
      });
    });
  }

  handleRequest(request, response) {
    const packs = [...this.packs.values()];
    const pack = packs.find(({entry}) => request.url === `/${entry.fileName}`);
    if (pack) {
      this.sendChunk(request, response, pack.bytes);
    } else if (request.url !== `/${MANIFEST_FILE_NAME}`) {
      response.writeHead(404).end();
    } else if (this.manifestFault) {
      this.manifestFault(response);
    } else {
      response.end(
        JSON.stringify({
          formatVersion: MANIFEST_FORMAT_VERSION,
          packs: packs.map(({entry}) => entry),
        }),
      );
    }
  }

  sendChunk(request, response, packBytes) {
    const [start, end] = request.headers.range.match(/\d+/g).map(Number);
    const chunkIndex = start / PACK_CHUNK_SIZE_BYTES;
    const chunk = packBytes.subarray(start, end + 1);
    this.requestedChunkIndexes.push(chunkIndex);
    if (this.chunkFaults.has(chunkIndex)) {
      this.chunkFaults.get(chunkIndex)(response, chunk, packBytes);
    } else {
      response.writeHead(206).end(chunk);
    }
  }
}
