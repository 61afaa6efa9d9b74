import fc from 'fast-check';

import {DownloadFixture} from '../../../test/DownloadFixture';
import {createPack} from '../../../test/PackServer';
import {DownloadError} from './DownloadError';
import {
  fetchManifest,
  MAX_MANIFEST_SIZE_BYTES,
  parseManifest,
} from './manifest';

const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 500};
const {entry} = createPack('europe');

function encodeManifest(packChanges = {}) {
  return Buffer.from(
    JSON.stringify({formatVersion: 1, packs: [{...entry, ...packChanges}]}),
  );
}

/** Returns `valid` or the failure's reason. An untyped error propagates. */
function getParseOutcome(bytes) {
  try {
    parseManifest(bytes);
    return 'valid';
  } catch (error) {
    if (error instanceof DownloadError) {
      return error.failure.reason;
    }
    throw error;
  }
}

describe('parseManifest', () => {
  it('reads a file saved with a byte order mark and CRLF', () => {
    const bytes = Buffer.from(`\uFEFF${encodeManifest()}\r\n`);
    expect(parseManifest(bytes).packs).toEqual([entry]);
  });

  it.each([
    '../europe.pmtiles',
    'a/../../europe.pmtiles',
    '/europe.pmtiles',
    '..\\europe.pmtiles',
    '%2e%2e%2feurope.pmtiles',
    'europe.pmtiles\n',
  ])('rejects the file name %j', fileName => {
    expect(getParseOutcome(encodeManifest({fileName}))).toBe(
      'invalid_manifest',
    );
  });

  it('rejects a pack with fewer hashes than chunks', () => {
    const bytes = encodeManifest({chunkHashes: entry.chunkHashes.slice(1)});
    expect(getParseOutcome(bytes)).toBe('invalid_manifest');
  });

  it.each([
    ['bytes', fc.uint8Array({maxLength: 2000})],
    ['JSON', fc.json().map(text => Buffer.from(text))],
    [
      'truncations',
      fc.nat(400).map(length => encodeManifest().subarray(0, length)),
    ],
    [
      'field values',
      fc
        .tuple(fc.constantFrom(...Object.keys(entry)), fc.jsonValue())
        .map(([field, value]) => encodeManifest({[field]: value})),
    ],
  ])(
    'returns a manifest or a typed error for arbitrary %s',
    (_name, arbitrary) => {
      fc.assert(
        fc.property(arbitrary, bytes => {
          expect([
            'valid',
            'invalid_manifest',
            'unexpected_response',
          ]).toContain(getParseOutcome(bytes));
        }),
        PROPERTY_OPTIONS,
      );
    },
  );
});

describe('fetchManifest', () => {
  let fixture;

  beforeEach(async () => {
    fixture = await DownloadFixture.create();
  });

  afterEach(() => fixture.server.stop());

  it('resolves to the published packs', async () => {
    expect((await fetchManifest(fixture.services)).packs).toEqual([entry]);
  });

  it.each([
    [
      'a captive portal',
      response => response.end('\n<!doctype html>'),
      'unexpected_response',
    ],
    ['an empty body', response => response.end(), 'invalid_manifest'],
    [
      'an unknown format',
      response => response.end('{"formatVersion":2,"packs":[]}'),
      'invalid_manifest',
    ],
    [
      'a valid manifest over the size limit',
      response =>
        response.end(`${encodeManifest()}`.padEnd(MAX_MANIFEST_SIZE_BYTES + 1)),
      'invalid_manifest',
    ],
    ['status 500', response => response.writeHead(500).end(), 'http_status'],
    ['a timeout', () => fixture.expireTimeouts(), 'timeout'],
  ])('rejects %s and leaves no file', async (_name, fault, reason) => {
    fixture.server.manifestFault = fault;
    await expect(fetchManifest(fixture.services)).rejects.toMatchObject({
      failure: {reason},
    });
    expect(fixture.services.fileStore.files.size).toBe(0);
  });
});
