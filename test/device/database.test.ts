// Tests the database against a mock of react-native-mmkv's HybridMMKV.cpp and its factory.
import { mkdir } from '@dr.pogodin/react-native-fs';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import { excludeDatabaseFromBackup, MmkvDatabase } from '../../src/services/device/database';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn(), deleteMMKV: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  mkdir: jest.fn(),
}));

function createFixture() {
  const disk = { files: new Map<string, Map<string, string>>(), isFull: false };
  jest.clearAllMocks();
  jest.mocked(deleteMMKV).mockImplementation(id => disk.files.delete(id));
  jest.mocked(createMMKV).mockImplementation(({ id } = { id: 'mmkv.default' }) => {
    const entries = disk.files.get(id) ?? new Map<string, string>();
    disk.files.set(id, entries);
    const instance: Partial<MMKV> = {
      getString: key => entries.get(key),
      set(key, value) {
        if (disk.isFull) throw new Error(`Failed to set value for key "${key}"!`);
        entries.set(key, value as string);
      },
      remove: key => entries.delete(key),
      getAllKeys: () => [...entries.keys()],
      clearAll: () => entries.clear(),
    };
    return instance as MMKV;
  });
  const database = new MmkvDatabase();
  const store = database.openStore('cards');
  store.set('茶', 'tea');
  return { database, store, disk };
}

test('reads a value on the next launch', () => {
  createFixture();
  expect(new MmkvDatabase().openStore('cards').get('茶')).toBe('tea');
});

test('keeps stores separate', () => {
  const { database } = createFixture();
  expect(database.openStore('logs').get('茶')).toBeUndefined();
});

test('lists the keys that have not been removed', () => {
  const { store } = createFixture();
  store.set('水', 'water');
  store.remove('茶');
  expect(store.listKeys()).toEqual(['水']);
});

test('propagates a failed write', () => {
  const { store, disk } = createFixture();
  disk.isFull = true;
  expect(() => store.set('茶', 'té')).toThrow('Failed to set value');
});

test('opens a store in the default directory with recover-on-error', () => {
  createFixture();
  expect(createMMKV).toHaveBeenCalledWith({ id: 'cards', recoveryStrategy: 'recover-on-error' });
});

test('creates one instance per store', () => {
  const { database } = createFixture();
  database.openStore('cards');
  expect(createMMKV).toHaveBeenCalledTimes(1);
});

test('a deleted store can be opened again without its previous keys', () => {
  const { database } = createFixture();
  database.deleteStore('cards');
  database.openStore('cards').set('水', 'water');
  expect(new MmkvDatabase().openStore('cards').listKeys()).toEqual(['水']);
});

test('does not free an open instance, which the AppState listeners still reference', () => {
  const { database } = createFixture();
  database.deleteStore('cards');
  database.deleteStore('cards');
  expect(deleteMMKV).not.toHaveBeenCalled();
});

test('deletes the file of a store that this launch has not opened', () => {
  const { disk } = createFixture();
  new MmkvDatabase().deleteStore('cards');
  expect(disk.files.has('cards')).toBe(false);
});

test('creates no file when deleting a store that does not exist', () => {
  const { database, disk } = createFixture();
  database.deleteStore('logs');
  expect(disk.files.has('logs')).toBe(false);
});

test("excludes MMKV's default directory from iOS backups", async () => {
  await excludeDatabaseFromBackup();
  expect(mkdir).toHaveBeenCalledWith('/Documents/mmkv', { NSURLIsExcludedFromBackupKey: true });
});
