import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';
import type {z} from 'zod';

import {readRecord, writeRecord} from '@/features/storage/records';

import {servicesAtom} from './services';

/**
 * A persisted value, read synchronously on first use.
 * A failed write throws and leaves the atom unchanged.
 */
export function createRecordAtom<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: NoInfer<T>,
) {
  const valueAtom = atomWithDefault<T>(
    get =>
      readRecord(get(servicesAtom).keyValueStore, key, schema) ?? defaultValue,
  );
  return atom(
    get => get(valueAtom),
    (get, set, value: T) => {
      const {keyValueStore} = get(servicesAtom);
      // Reading first quarantines an unreadable record before the write replaces it.
      readRecord(keyValueStore, key, schema);
      writeRecord(keyValueStore, key, value);
      set(valueAtom, value);
    },
  );
}
