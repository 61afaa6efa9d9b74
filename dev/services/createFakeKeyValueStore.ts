import type {KeyValueStore} from '@/services/KeyValueStore';

import {getPreviewSettings} from '../previewSettings';

export function createFakeKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getString: key => localStorage.getItem(keyPrefix + key) ?? undefined,
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(keyPrefix))
        .map(key => key.slice(keyPrefix.length)),
    set(key, value) {
      if (getPreviewSettings().storage === 'full') {
        throw new Error(`The simulated storage is full: key=${key}`);
      }
      localStorage.setItem(keyPrefix + key, value);
    },
    remove: key => localStorage.removeItem(keyPrefix + key),
  };
}
