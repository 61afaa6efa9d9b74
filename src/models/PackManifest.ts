import {z} from 'zod';

import {boundingBoxSchema} from './Position';
import {regionIdSchema} from './RegionId';

export const MANIFEST_FILE_NAME = 'manifest.json';
export const MANIFEST_FORMAT_VERSION = 1;
export const PACK_FORMAT_VERSION = 1;
export const PACK_CHUNK_SIZE_BYTES = 4 * 1024 * 1024;
/** File reads on Android take a signed 32-bit position. */
const MAX_PACK_SIZE_BYTES = 2 ** 31 - 1;

export const packEntrySchema = z
  .object({
    regionId: regionIdSchema,
    version: z.string().min(1).max(40),
    formatVersion: z.int().positive(),
    sizeBytes: z.int().positive().max(MAX_PACK_SIZE_BYTES),
    coverage: boundingBoxSchema,
    // No path separator and no leading dot: the name stays inside the pack directory.
    fileName: z.string().regex(/^\w[\w.-]{0,99}\.pmtiles$/),
    chunkHashes: z.array(z.string().regex(/^[0-9a-f]{64}$/)),
  })
  .refine(
    pack =>
      pack.chunkHashes.length ===
      Math.ceil(pack.sizeBytes / PACK_CHUNK_SIZE_BYTES),
    'chunkHashes must hold one SHA-256 hash per chunk of sizeBytes',
  );
export type PackEntry = z.infer<typeof packEntrySchema>;

export const packManifestSchema = z.object({
  formatVersion: z.literal(MANIFEST_FORMAT_VERSION),
  packs: z.array(packEntrySchema),
});
export type PackManifest = z.infer<typeof packManifestSchema>;
