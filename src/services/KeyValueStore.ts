export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  /** Throws when the value cannot be written. */
  set(key: string, value: string): void;
  remove(key: string): void;
}
