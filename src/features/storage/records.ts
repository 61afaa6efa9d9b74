import {z} from 'zod';

import type {KeyValueStore} from '@/services/KeyValueStore';

const STORAGE_FORMAT_VERSION = 1;
const QUARANTINE_KEY_PREFIX = 'quarantine/';

const envelopeSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  data: z.unknown(),
});

export function writeRecord(
  store: KeyValueStore,
  key: string,
  data: unknown,
): void {
  store.set(key, JSON.stringify({formatVersion: STORAGE_FORMAT_VERSION, data}));
}

/** Returns undefined for a missing record, and for an unreadable one, which is quarantined. */
export function readRecord<T>(
  store: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): T | undefined {
  const text = store.getString(key);
  if (text === undefined) {
    return undefined;
  }
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    quarantineRecord(store, key, text);
    return undefined;
  }
}

export function listKeys(store: KeyValueStore, keyPrefix: string): string[] {
  return store.getAllKeys().filter(key => key.startsWith(keyPrefix));
}

/** Moves the text to an unused key, so that no later write replaces it. */
function quarantineRecord(
  store: KeyValueStore,
  key: string,
  text: string,
): void {
  const keyPrefix = `${QUARANTINE_KEY_PREFIX}${key}/`;
  try {
    store.set(keyPrefix + listKeys(store, keyPrefix).length, text);
    store.remove(key);
  } catch {
    // A full store must not fail the read. The record stays, and the next read retries.
  }
}
