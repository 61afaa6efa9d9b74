import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {parse} from 'csv-parse/sync';
import type {Feature, Geometry} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import {z} from 'zod';

export const csvNumberSchema = z.string().min(1).pipe(z.coerce.number());

export function getDataFilePath(fileName: string): string {
  return join(__dirname, '../../../data', fileName);
}

export function readCsvFile<Row>(
  fileName: string,
  rowSchema: z.ZodType<Row>,
): Row[] {
  return rowSchema
    .array()
    .parse(parse(readFileSync(getDataFilePath(fileName)), {columns: true}));
}

export function readTopoJsonFile<Properties extends Record<string, unknown>>(
  baseName: string,
) {
  const compressed = readFileSync(getDataFilePath(`${baseName}.topojson.gz`));
  const topology: Topology<{features: GeometryCollection<Properties>}> =
    JSON.parse(gunzipSync(compressed).toString());
  return feature(topology, topology.objects.features).features;
}

export type ExtractFeature = Feature<Geometry, {minZoom: number}>;

export function readExtract(baseName: string): ExtractFeature[] {
  return readTopoJsonFile<ExtractFeature['properties']>(baseName);
}
