import {z} from 'zod';

import {csvNumberSchema, readCsvFile} from '../sources/dataFiles';
import {labelRowSchema, type Label} from './label';

const featureRowSchema = z.intersection(
  labelRowSchema.extend({
    minZoom: csvNumberSchema,
    maxTileZoom: csvNumberSchema,
  }),
  z.discriminatedUnion('kind', [
    z.object({kind: z.literal('lake'), radiusNm: csvNumberSchema}),
    z.object({kind: z.literal('river'), angleDeg: csvNumberSchema}),
    z.object({
      kind: z.enum([
        'country',
        'state',
        'ocean',
        'sea',
        'range',
        'desert',
        'island',
      ]),
    }),
  ]),
);

/** Labels countries, states and the named areas and rivers of the physical map. */
export function createFeatureLabels(): Label[] {
  return readCsvFile('feature-names.csv', featureRowSchema).map(
    ({name, lat, lon, minZoom, maxTileZoom, ...details}) => ({
      name,
      lat,
      lon,
      minZoom,
      maxTileZoom,
      details,
    }),
  );
}
