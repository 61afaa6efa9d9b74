import {z} from 'zod';

import {packEntrySchema} from './PackManifest';
import {boundingBoxSchema} from './Position';
import {regionIdSchema} from './RegionId';

const installedPackSchema = z.object({
  regionId: regionIdSchema,
  version: z.string(),
  sizeBytes: z.int().positive(),
  coverage: boundingBoxSchema,
  filePath: z.string().min(1),
  /** Milliseconds since the Unix epoch. */
  installedAt: z.number(),
});
export type InstalledPack = z.infer<typeof installedPackSchema>;

const packDownloadSchema = z.object({
  pack: packEntrySchema,
  filePath: z.string().min(1),
  /** The length of the verified prefix of the file. */
  downloadedBytes: z.int().nonnegative(),
  /** A paused download waits for the user. Any other resumes when the app becomes visible. */
  isPaused: z.boolean(),
});
export type PackDownload = z.infer<typeof packDownloadSchema>;

/** During an update, a region has both an installed pack and a download. */
export const mapRegionSchema = z.object({
  id: regionIdSchema,
  installedPack: installedPackSchema.nullable(),
  download: packDownloadSchema.nullable(),
});
export type MapRegion = z.infer<typeof mapRegionSchema>;

export type PackField = 'installedPack' | 'download';
