// Opening the repository: the first time, on a full disk, and on data of a newer format.
import { MirroredStore } from '../../src/services/storage/mirroredStore';
import { openRepository } from '../../src/store/commands/storage';
import { MemoryDatabase } from '../support/memoryDatabase';
import { openStore } from '../support/openStore';
import {
  allowWrites,
  dumpBeforeEachWrite,
  dumpDatabase,
  emptyStore,
  failWrites,
  restoreDatabase,
} from './databases';
import { launchApp, openPopulatedStore, readDamages, readState, silenceWarnings } from './scenario';

silenceWarnings();

function openRootStore(database: MemoryDatabase) {
  return new MirroredStore(database, 'root', () => {});
}

describe('the first launch', () => {
  function dumpFirstLaunch() {
    const database = new MemoryDatabase();
    return dumpBeforeEachWrite(database, () => openStore({ database }));
  }

  test('stores format version 1', () => {
    expect(openRootStore(openStore().database).peek('root')).toMatchObject({ formatVersion: 1 });
  });

  test('reopens empty and without a notice after a kill at each write', async () => {
    for (const dump of await dumpFirstLaunch()) {
      const { state, damages } = await launchApp(restoreDatabase(dump));
      expect(state).toEqual(readState(openStore()));
      expect(damages).toEqual([]);
    }
  });

  test('can be tried again after a failure of each write', async () => {
    for (const failedIndex of (await dumpFirstLaunch()).keys()) {
      const database = new MemoryDatabase();
      failWrites(database, index => index === failedIndex);
      const store = openStore({ database });
      allowWrites(database);
      store.dispatch(openRepository());
      expect(store.getState().storageStatus).toBe('open');
      expect(await readDamages(store)).toEqual([]);
    }
  });

  test('reports the storage as unavailable on a full disk', () => {
    const database = new MemoryDatabase();
    failWrites(database);
    expect(openStore({ database }).getState().storageStatus).toBe('unavailable');
  });
});

describe('a later launch', () => {
  test('changes no record', async () => {
    const { database } = openPopulatedStore();
    const dump = dumpDatabase(database);
    await launchApp(database);
    expect(dumpDatabase(database)).toEqual(dump);
  });

  test('reads all data on a full disk', async () => {
    const store = openPopulatedStore();
    failWrites(store.database);
    expect((await launchApp(store.database)).state).toEqual(readState(store));
  });

  test('changes no record if a store cannot be opened', () => {
    const { database } = openPopulatedStore();
    const dump = dumpDatabase(database);
    jest.spyOn(database, 'openStore').mockImplementation(() => {
      throw new Error('The file is locked');
    });
    expect(openStore({ database }).getState().storageStatus).toBe('unavailable');
    expect(dumpDatabase(database)).toEqual(dump);
  });
});

describe.each([
  ['both copies of the root', []],
  ['only the primary copy of the root', ['mirror']],
  ['only the mirror of the root', ['primary']],
])('a newer format in %s', (_name, emptiedCopies) => {
  function createNewerDatabase() {
    const { database } = openPopulatedStore();
    openRootStore(database).write('root', { formatVersion: 2 });
    emptyStore(database, 'root', emptiedCopies);
    return database;
  }

  test('is refused', () => {
    const database = createNewerDatabase();
    expect(openStore({ database }).getState().storageStatus).toBe('newerFormat');
  });

  test('is not written to', () => {
    const database = createNewerDatabase();
    database.beforeWrite = jest.fn();
    openStore({ database });
    expect(database.beforeWrite).not.toHaveBeenCalled();
  });
});

test('a newer format is recognized by a replica of its lost root', () => {
  const { database } = openPopulatedStore();
  new MirroredStore(database, 'a-journal', () => {}).write('root', { formatVersion: 2 });
  emptyStore(database, 'root');
  expect(openStore({ database }).getState().storageStatus).toBe('newerFormat');
});
