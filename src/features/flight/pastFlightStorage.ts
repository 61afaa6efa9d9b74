import {listKeys, readRecord, writeRecord} from '@/features/storage/records';
import {pastFlightSchema, type PastFlight} from '@/models/Flight';
import type {KeyValueStore} from '@/services/KeyValueStore';

import {removeTrail} from './trailStorage';

const KEY_PREFIX = 'pastFlight/';

/** The keys sort by start time, so the newest flight is found without reading the others. */
function getKey({id, startedAt}: PastFlight): string {
  return `${KEY_PREFIX}${new Date(startedAt).toISOString()}/${id}`;
}

/** Newest first. */
export function listPastFlightKeys(store: KeyValueStore): string[] {
  return listKeys(store, KEY_PREFIX).sort().reverse();
}

export function readPastFlight(
  store: KeyValueStore,
  key: string,
): PastFlight | undefined {
  return readRecord(store, key, pastFlightSchema);
}

export function writePastFlight(
  store: KeyValueStore,
  flight: PastFlight,
): void {
  writeRecord(store, getKey(flight), flight);
}

export function removePastFlight(
  store: KeyValueStore,
  flight: PastFlight,
): void {
  removeTrail(store, flight.id);
  store.remove(getKey(flight));
}
