// Copies, observes and breaks the in-memory database.
import type { KeyValueStore } from '../../src/services/storage/keyValue';
import { MemoryDatabase } from '../support/memoryDatabase';

/** The values of each store that is not empty, by store name and key. */
export type DatabaseDump = Record<string, Record<string, string>>;

export const COPY_NAMES = ['primary', 'mirror'];

export interface Operation {
  method: 'openStore' | keyof KeyValueStore;
  storeName: string;
  key?: string;
  value?: string;
}

export class RecordingDatabase extends MemoryDatabase {
  operations: Operation[] = [];

  openStore(storeName: string): KeyValueStore {
    const store = super.openStore(storeName);
    const recordOperation = <Result>(fields: Omit<Operation, 'storeName'>, result: Result) => {
      this.operations.push({ ...fields, storeName });
      return result;
    };
    this.operations.push({ method: 'openStore', storeName });
    return {
      get: key => recordOperation({ method: 'get', key }, store.get(key)),
      set: (key, value) => recordOperation({ method: 'set', key, value }, store.set(key, value)),
      remove: key => recordOperation({ method: 'remove', key }, store.remove(key)),
      listKeys: () => recordOperation({ method: 'listKeys' }, store.listKeys()),
    };
  }
}

export function dumpDatabase(database: MemoryDatabase): DatabaseDump {
  const stores = [...database.stores].filter(([, values]) => values.size > 0);
  return Object.fromEntries(stores.map(([name, values]) => [name, Object.fromEntries(values)]));
}

export function restoreDatabase(dump: DatabaseDump) {
  const database = new RecordingDatabase();
  for (const [name, values] of Object.entries(dump)) {
    database.stores.set(name, new Map(Object.entries(values)));
  }
  return database;
}

/** Makes each later write throw for which `isFailing` holds. `writeIndex` counts from this call. */
export function failWrites(database: MemoryDatabase, isFailing = (_writeIndex: number) => true) {
  let writeIndex = 0;
  database.beforeWrite = () => {
    if (isFailing(writeIndex++)) throw new Error('No space left on device');
  };
}

export function allowWrites(database: MemoryDatabase) {
  database.beforeWrite = () => {};
}

/** Runs `operation`, and returns what a process kill before each of its writes would leave. */
export async function dumpBeforeEachWrite(database: MemoryDatabase, operation: () => unknown) {
  const dumps: DatabaseDump[] = [];
  database.beforeWrite = () => dumps.push(dumpDatabase(database));
  await operation();
  allowWrites(database);
  return dumps;
}

/** `storeName` is without the suffix of a copy. */
export interface RecordAddress {
  storeName: string;
  key: string;
}

export function listRecords(database: MemoryDatabase) {
  return [...database.stores]
    .filter(([name]) => name.endsWith('-primary'))
    .flatMap(([name, values]) =>
      [...values].map(([key, value]) => ({ storeName: name.replace('-primary', ''), key, value })),
    );
}

/** Returns the first record of `storeName` whose stored value contains `text`. */
export function findRecord(database: MemoryDatabase, storeName: string, text: string) {
  const record = listRecords(database).find(
    candidate => candidate.storeName === storeName && candidate.value.includes(text),
  );
  if (!record) throw new Error(`No record of ${storeName} contains ${text}`);
  return record;
}

/** Each returns the value to store, or undefined to remove the record. */
export const CORRUPTIONS = {
  removed: () => undefined,
  truncated: (value: string) => value.slice(0, -1),
  overwritten: () => '\u0000\ufffd',
  // The result is still valid JSON, so only the checksum reveals it.
  'changed in one digit': (value: string) =>
    value.replace(/\d(?=\D*$)/, digit => (digit === '7' ? '8' : '7')),
};

export function corruptRecord(
  database: MemoryDatabase,
  { storeName, key }: RecordAddress,
  corruptValue: (value: string) => string | undefined = CORRUPTIONS.removed,
  copyNames = COPY_NAMES,
) {
  for (const copyName of copyNames) {
    const store = database.openStore(`${storeName}-${copyName}`);
    const value = corruptValue(store.get(key) ?? '');
    if (value === undefined) store.remove(key);
    else store.set(key, value);
  }
}

export function emptyStore(database: MemoryDatabase, storeName: string, copyNames = COPY_NAMES) {
  copyNames.forEach(copyName => database.stores.get(`${storeName}-${copyName}`)?.clear());
}
