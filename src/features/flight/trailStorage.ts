import {z} from 'zod';

import {listKeys, readRecord, writeRecord} from '@/features/storage/records';
import type {TrailPoint} from '@/models/TrailPoint';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {limitTrail} from './trail';

/** Bounds the size of the write that appends a point. */
const POINTS_PER_CHUNK = 50;
/** Padding makes the keys sort in chunk order. */
const CHUNK_INDEX_DIGIT_COUNT = 5;
/** About 11 m. */
const COORDINATE_DIGIT_COUNT = 4;
const DISTANCE_DIGIT_COUNT = 2;

/** Rows of [lat, lon, altitudeFt, flownDistanceNm]. */
const chunkSchema = z.array(
  z.tuple([z.number(), z.number(), z.number().nullable(), z.number()]),
);

function getKeyPrefix(flightId: string): string {
  return `trail/${flightId}/`;
}

export function appendTrailPoint(
  store: KeyValueStore,
  flightId: string,
  point: TrailPoint,
  pointIndex: number,
): void {
  const chunkIndex = Math.floor(pointIndex / POINTS_PER_CHUNK);
  const key =
    getKeyPrefix(flightId) +
    String(chunkIndex).padStart(CHUNK_INDEX_DIGIT_COUNT, '0');
  const rows = readRecord(store, key, chunkSchema) ?? [];
  rows.push([
    Number(point.lat.toFixed(COORDINATE_DIGIT_COUNT)),
    Number(point.lon.toFixed(COORDINATE_DIGIT_COUNT)),
    point.altitudeFt === null ? null : Math.round(point.altitudeFt),
    Number(point.flownDistanceNm.toFixed(DISTANCE_DIGIT_COUNT)),
  ]);
  writeRecord(store, key, rows);
}

/** A missing or unreadable chunk leaves a gap. */
export function readTrail(
  store: KeyValueStore,
  flightId: string,
): TrailPoint[] {
  const points = listKeys(store, getKeyPrefix(flightId))
    .sort()
    .flatMap(key => readRecord(store, key, chunkSchema) ?? [])
    .map(([lat, lon, altitudeFt, flownDistanceNm]) => ({
      lat,
      lon,
      altitudeFt,
      flownDistanceNm,
    }));
  return limitTrail(points);
}

export function removeTrail(store: KeyValueStore, flightId: string): void {
  listKeys(store, getKeyPrefix(flightId)).forEach(key => store.remove(key));
}
