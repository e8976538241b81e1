// The key-value interface under the repository: MMKV on the phone, stand-ins elsewhere.

export interface KeyValueStore {
  get(key: string): string | undefined;
  /** Atomic per key. On failure it throws and keeps the previous value. */
  set(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}

export interface KeyValueDatabase {
  /** Creates the store if it does not exist. `name` is safe as a file name. */
  openStore(name: string): KeyValueStore;
  /** Erases the store and its file. It does nothing if the store does not exist. */
  deleteStore(name: string): void;
}
