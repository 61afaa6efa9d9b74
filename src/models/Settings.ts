import {z} from 'zod';

import {unitsSchema} from './Units';

/** The PIN hash is not part of this record: it is kept in the `SecretStore`. */
export const settingsSchema = z.object({
  units: unitsSchema,
  welcomeEnabled: z.boolean(),
  crewPageEnabled: z.boolean(),
  cityPictureEnabled: z.boolean(),
  briefingsMuted: z.boolean(),
  /** Screen brightness in Display Mode while the device is unplugged. */
  dimLevelPercent: z.int().min(1).max(100),
  diagnostics: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: {distanceUnit: 'nm', speedUnit: 'kt', altUnit: 'ft', tempUnit: 'c'},
  welcomeEnabled: true,
  crewPageEnabled: true,
  cityPictureEnabled: true,
  briefingsMuted: false,
  dimLevelPercent: 60,
  diagnostics: false,
};
