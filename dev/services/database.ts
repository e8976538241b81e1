// The key-value database in a browser. Reads must be synchronous and localStorage holds only 5 MB,
// so the data is kept in memory and written through to IndexedDB.
import { openDB } from 'idb';

import type { KeyValueDatabase } from '../../src/services/storage/keyValue';

const OBJECT_STORE = 'records';

interface StoredRecord {
  storeName: string;
  key: string;
  /** Undefined in a pending write that deletes the record. */
  value: string | undefined;
}

export async function openBrowserDatabase(): Promise<KeyValueDatabase> {
  const indexedDb = await openDB('zilu', 1, {
    upgrade: database =>
      database.createObjectStore(OBJECT_STORE, { keyPath: ['storeName', 'key'] }),
  });
  const stores = new Map<string, Map<string, string | undefined>>();
  const pendingWrites: StoredRecord[] = [];

  function getValues(storeName: string): Map<string, string | undefined> {
    const values = stores.get(storeName) ?? new Map<string, string>();
    stores.set(storeName, values);
    return values;
  }

  function flushWrites(): void {
    const transaction = indexedDb.transaction(OBJECT_STORE, 'readwrite');
    for (const record of pendingWrites.splice(0)) {
      if (record.value === undefined) void transaction.store.delete([record.storeName, record.key]);
      else void transaction.store.put(record);
    }
    // An explicit commit completes even if the page unloads right away.
    transaction.commit();
  }

  function writeRecord(storeName: string, key: string, value: string | undefined): void {
    if (value === undefined) getValues(storeName).delete(key);
    else getValues(storeName).set(key, value);
    if (pendingWrites.length === 0) queueMicrotask(flushWrites);
    pendingWrites.push({ storeName, key, value });
  }

  for (const { storeName, key, value } of (await indexedDb.getAll(
    OBJECT_STORE,
  )) as StoredRecord[]) {
    getValues(storeName).set(key, value);
  }
  return {
    openStore: name => ({
      get: key => getValues(name).get(key),
      set: (key, value) => writeRecord(name, key, value),
      remove: key => writeRecord(name, key, undefined),
      listKeys: () => [...getValues(name).keys()],
    }),
    deleteStore: name =>
      [...getValues(name).keys()].forEach(key => writeRecord(name, key, undefined)),
  };
}
