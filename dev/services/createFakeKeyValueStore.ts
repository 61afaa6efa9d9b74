import type {KeyValueStore} from '@/services/KeyValueStore';

export function createFakeKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getString: key => localStorage.getItem(keyPrefix + key) ?? undefined,
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
    set: (key, value) => localStorage.setItem(keyPrefix + key, value),
    remove: key => localStorage.removeItem(keyPrefix + key),
  };
}
