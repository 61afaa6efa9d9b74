import {z} from 'zod';

import {LANDMARK_KINDS, type LabelProperties} from '../tileSchema';

const MAX_NAME_LENGTH = 100;

const baseSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  rank: z.number(),
  minZoom: z.number(),
});

const labelSchema = z.discriminatedUnion('kind', [
  baseSchema.extend({kind: z.enum(['country', 'state', 'ocean', 'sea'])}),
  baseSchema.extend({kind: z.enum(['range', 'desert', 'island', 'airport'])}),
  baseSchema.extend({
    kind: z.literal('city'),
    isCapital: z.boolean(),
    population: z.number(),
  }),
  baseSchema.extend({kind: z.literal('lake'), radiusNm: z.number()}),
  baseSchema.extend({kind: z.literal('river'), angleDeg: z.number()}),
  baseSchema.extend({
    kind: z.literal('peak'),
    elevationM: z.number(),
    fame: z.number(),
  }),
  baseSchema.extend({
    kind: z.literal('landmark'),
    landmarkKind: z.enum(LANDMARK_KINDS),
    fame: z.number(),
  }),
]);

/** Returns null for a label that this version cannot draw, such as a new kind. */
export function parseLabel(properties: unknown): LabelProperties | null {
  return labelSchema.safeParse(properties).data ?? null;
}
