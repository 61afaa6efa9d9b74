import {createHash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {
  access,
  constants,
  mkdir,
  readdir,
  readFile,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import {join} from 'node:path';
import {range} from 'd3-array';
import {z} from 'zod';

import {REGION_COVERAGE} from '@/constants/regions';
import {
  MANIFEST_FILE_NAME,
  MANIFEST_FORMAT_VERSION,
  PACK_CHUNK_SIZE_BYTES,
  PACK_FORMAT_VERSION,
  packEntrySchema,
  packManifestSchema,
  type PackEntry,
  type PackManifest,
} from '@/models/PackManifest';
import {regionIdSchema, type RegionId} from '@/models/RegionId';

import {InputFileError} from '../InputFileError';

/** The part of a version that the app shows. Raise it for a new release of the maps. */
const MAP_EDITION = '2027.2';
const CONTENT_HASH_LENGTH = 8;
/** Matches only the files that this module writes, complete or not. */
const PACK_FILE_PATTERN = new RegExp(
  `^(${regionIdSchema.options.join('|')})-[0-9a-f]{${CONTENT_HASH_LENGTH}}\\.pmtiles(\\.partial)?$`,
);

function calculateHash(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

async function writeFileAtomically(
  filePath: string,
  data: Uint8Array | string,
): Promise<void> {
  await writeFile(`${filePath}.partial`, data);
  await rename(`${filePath}.partial`, filePath);
}

export async function readPackEntries(
  outputDirectory: string,
): Promise<PackEntry[]> {
  const filePath = join(outputDirectory, MANIFEST_FILE_NAME);
  if (!existsSync(filePath)) {
    return [];
  }
  try {
    return packManifestSchema.parse(
      JSON.parse(await readFile(filePath, 'utf8')),
    ).packs;
  } catch (error) {
    throw new InputFileError(
      'the existing manifest',
      filePath,
      error instanceof z.ZodError ? z.prettifyError(error) : error,
    );
  }
}

/** Fails before a long build if its result could not be published. */
export async function prepareOutputDirectory(
  outputDirectory: string,
): Promise<void> {
  try {
    await mkdir(outputDirectory, {recursive: true});
    await access(outputDirectory, constants.W_OK);
  } catch (error) {
    throw new InputFileError('--output-directory', outputDirectory, error);
  }
  await readPackEntries(outputDirectory);
}

/**
 * Writes the pack, then the manifest, then removes superseded and partial
 * packs, so that the manifest names only complete files at every moment.
 */
export async function publishPack(
  outputDirectory: string,
  regionId: RegionId,
  archive: Uint8Array,
): Promise<PackEntry> {
  const chunkHashes = range(0, archive.length, PACK_CHUNK_SIZE_BYTES).map(
    offset =>
      calculateHash(archive.subarray(offset, offset + PACK_CHUNK_SIZE_BYTES)),
  );
  const contentHash = calculateHash(chunkHashes.join('')).slice(
    0,
    CONTENT_HASH_LENGTH,
  );
  const entry = packEntrySchema.parse({
    regionId,
    version: `${MAP_EDITION}+${contentHash}`,
    formatVersion: PACK_FORMAT_VERSION,
    sizeBytes: archive.length,
    coverage: REGION_COVERAGE[regionId],
    fileName: `${regionId}-${contentHash}.pmtiles`,
    chunkHashes,
  });
  await writeFileAtomically(join(outputDirectory, entry.fileName), archive);

  const otherEntries = (await readPackEntries(outputDirectory)).filter(
    pack => pack.regionId !== regionId,
  );
  const manifest: PackManifest = {
    formatVersion: MANIFEST_FORMAT_VERSION,
    packs: [...otherEntries, entry],
  };
  await writeFileAtomically(
    join(outputDirectory, MANIFEST_FILE_NAME),
    `${JSON.stringify(manifest, null, 2)}\n`,
  );

  for (const fileName of await readdir(outputDirectory)) {
    if (
      PACK_FILE_PATTERN.test(fileName) &&
      !manifest.packs.some(pack => pack.fileName === fileName)
    ) {
      await rm(join(outputDirectory, fileName));
    }
  }
  return entry;
}
