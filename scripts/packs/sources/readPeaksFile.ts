import {readFile} from 'node:fs/promises';
import {z} from 'zod';

import {positionSchema} from '@/models/Position';

import {InputFileError} from '../InputFileError';
import {normalizeLabelName} from '../labels/normalizeLabelName';
import type {Peak} from './readPeaks';

const MAX_PEAK_ELEVATION_M = 8900;
/** "3798", "3798,5" or "3798 m", but not "3.798", whose separator is ambiguous. */
const ELEVATION_TEXT_PATTERN = /^\s*(\d+(?:[.,]\d{1,2})?)\s*m?\s*$/i;

function parseElevationText(value: unknown): unknown {
  const match = typeof value === 'string' && ELEVATION_TEXT_PATTERN.exec(value);
  return match ? Number(match[1].replace(',', '.')) : value;
}

const elevationSchema = z.preprocess(
  value => (value === '' ? null : parseElevationText(value)),
  z
    .number({
      error: ({input}) =>
        `expected metres from 0 to ${MAX_PEAK_ELEVATION_M} without a thousands separator, found ${JSON.stringify(input)}`,
    })
    .min(0)
    .max(MAX_PEAK_ELEVATION_M)
    .nullish(),
);

const propertiesSchema = z
  .record(z.string(), z.unknown())
  .nullable()
  .transform(properties =>
    Object.fromEntries(
      Object.entries(properties ?? {}).map(([key, value]) => [
        key.trim().toLowerCase(),
        value,
      ]),
    ),
  )
  .pipe(
    z.object({
      name: z.string().nullish(),
      meters: elevationSchema.optional(),
      ele: elevationSchema.optional(),
    }),
  );

const peaksFileSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      geometry: z.object({
        type: z.literal('Point'),
        coordinates: z.tuple(
          [positionSchema.shape.lon, positionSchema.shape.lat],
          z.number(),
        ),
      }),
      properties: propertiesSchema,
    }),
  ),
});

function parsePeaks(text: string) {
  const {data, error} = peaksFileSchema.safeParse(JSON.parse(text));
  if (error) {
    const [{path, message}] = error.issues;
    throw new Error(`${path.join('.') || 'top level'}: ${message}`);
  }
  const peaks = data.features.flatMap(({geometry, properties}): Peak[] => {
    const [lon, lat] = geometry.coordinates;
    const name = normalizeLabelName(properties.name ?? '');
    const elevationM = properties.meters ?? properties.ele;
    return name && elevationM
      ? [{name, lat, lon, elevationM: Math.round(elevationM)}]
      : [];
  });
  if (peaks.length === 0) {
    throw new Error(
      'no feature has both a Latin-script "name" and a height in "meters" or "ele"',
    );
  }
  return {peaks, skippedCount: data.features.length - peaks.length};
}

/** Reads GeoJSON points, skipping those without a drawable name or a height. */
export async function readPeaksFile(filePath: string) {
  try {
    return parsePeaks(
      new TextDecoder('utf-8', {fatal: true}).decode(await readFile(filePath)),
    );
  } catch (error) {
    throw new InputFileError('--peaks-file', filePath, error);
  }
}
