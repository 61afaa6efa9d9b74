import {atom} from 'jotai';
import {atomWithDefault} from 'jotai/utils';
import type {z} from 'zod';

import {listKeys, readRecord, writeRecord} from '@/features/storage/records';

import {servicesAtom} from './services';

/**
 * A persisted, unordered collection, read synchronously on first use. Each item
 * is a record of its own, so one unreadable item leaves the others intact.
 */
export function createCollectionAtoms<T extends {id: string}>(
  keyPrefix: string,
  schema: z.ZodType<T>,
) {
  const storedItemsAtom = atomWithDefault<T[]>(get => {
    const {keyValueStore} = get(servicesAtom);
    return listKeys(keyValueStore, keyPrefix)
      .map(key => readRecord(keyValueStore, key, schema))
      .filter(item => item !== undefined);
  });

  return {
    itemsAtom: atom(get => get(storedItemsAtom)),
    saveItemAtom: atom(null, (get, set, item: T) => {
      const otherItems = get(storedItemsAtom).filter(({id}) => id !== item.id);
      writeRecord(get(servicesAtom).keyValueStore, keyPrefix + item.id, item);
      set(storedItemsAtom, [...otherItems, item]);
    }),
    removeItemAtom: atom(null, (get, set, itemId: string) => {
      const otherItems = get(storedItemsAtom).filter(({id}) => id !== itemId);
      get(servicesAtom).keyValueStore.remove(keyPrefix + itemId);
      set(storedItemsAtom, otherItems);
    }),
  };
}
