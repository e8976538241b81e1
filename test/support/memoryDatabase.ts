// An in-memory KeyValueDatabase whose writes can be observed and made to fail.
import type { KeyValueDatabase, KeyValueStore } from '../../src/services/storage/keyValue';

export class MemoryDatabase implements KeyValueDatabase {
  readonly stores = new Map<string, Map<string, string>>();
  /** Called before every set, remove and deleteStore. If it throws, that write does not happen. */
  beforeWrite: () => void = () => {};

  openStore(name: string): KeyValueStore {
    const values = this.stores.get(name) ?? new Map<string, string>();
    this.stores.set(name, values);
    return {
      get: key => values.get(key),
      set: (key, value) => {
        this.beforeWrite();
        values.set(key, value);
      },
      remove: key => {
        this.beforeWrite();
        values.delete(key);
      },
      listKeys: () => [...values.keys()],
    };
  }

  deleteStore(name: string): void {
    if (!this.stores.has(name)) return;
    this.beforeWrite();
    this.stores.delete(name);
  }
}
