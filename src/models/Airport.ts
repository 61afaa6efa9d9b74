import {z} from 'zod';

import {positionSchema} from './Position';

export const airportSchema = positionSchema.extend({
  id: z.string().min(1),
  ident: z.string().nullable(),
  /** The short name for display, such as `Rome Ciampino`. */
  name: z.string().min(1),
  city: z.string(),
  /** Null when the source data has no elevation. */
  elevationFt: z.int().nullable(),
  isCustom: z.boolean(),
  cityPictureId: z.string().nullable(),
  timeZone: z.string().min(1),
});
export type Airport = z.infer<typeof airportSchema>;
