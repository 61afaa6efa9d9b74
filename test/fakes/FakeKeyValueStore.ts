import type {KeyValueStore} from '@/services/KeyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
  readonly entries: Map<string, string>;
  /** Makes every write throw. */
  isFull = false;

  constructor(initialEntries: Record<string, string> = {}) {
    this.entries = new Map(Object.entries(initialEntries));
  }

  getString(key: string) {
    return this.entries.get(key);
  }

  getAllKeys() {
    return [...this.entries.keys()];
  }

  set(key: string, value: string) {
    if (this.isFull) {
      throw new Error(`The store is full: key=${key}`);
    }
    this.entries.set(key, value);
  }

  remove(key: string) {
    this.entries.delete(key);
  }
}
