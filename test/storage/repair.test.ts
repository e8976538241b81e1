// Damage that leaves another copy is repaired in full, and reported once.
import {
  COPY_NAMES,
  CORRUPTIONS,
  corruptRecord,
  dumpDatabase,
  emptyStore,
  failWrites,
  findRecord,
  listRecords,
  RecordingDatabase,
  restoreDatabase,
  type RecordAddress,
} from './databases';
import {
  forceCompaction,
  gradeNextCard,
  launchApp,
  openPopulatedStore,
  readState,
  silenceWarnings,
} from './scenario';

silenceWarnings();

const intactDatabase = new RecordingDatabase();
const intactState = readState(openPopulatedStore(intactDatabase));
const intactDump = dumpDatabase(intactDatabase);
const records = listRecords(intactDatabase);
const storeNames = [...new Set(records.map(record => record.storeName))];
const HEAD = { storeName: 'a-journal', key: 'head' };
const TAIL = { storeName: 'a-journal', key: 'tail' };

/** Returns undefined for a record that was written only once. */
function findPreviousValue({ storeName, key }: RecordAddress) {
  const writes = intactDatabase.operations.filter(
    operation =>
      operation.method === 'set' &&
      operation.storeName === `${storeName}-primary` &&
      operation.key === key,
  );
  return writes.at(-2)?.value;
}

async function expectFullRepair(database: RecordingDatabase) {
  const { state, damages } = await launchApp(database);
  expect(state).toEqual(intactState);
  expect(damages).toEqual(['repaired']);
  const relaunched = await launchApp(database);
  expect(relaunched.state).toEqual(intactState);
  expect(relaunched.damages).toEqual([]);
}

test('the scenario uses every store', () => {
  expect(new Set(storeNames)).toEqual(
    new Set(['root', 'a-journal', 'a-logs', 'a-bodies', 'a-word-counts']),
  );
});

describe.each(COPY_NAMES)('in the %s copy', copyName => {
  test.each(Object.entries(CORRUPTIONS))('each record %s is restored', async (_name, corrupt) => {
    for (const record of records) {
      const database = restoreDatabase(intactDump);
      corruptRecord(database, record, corrupt, [copyName]);
      await expectFullRepair(database);
      expect(dumpDatabase(database)).toEqual(intactDump);
    }
  });

  test('each record rolled back is restored', async () => {
    for (const record of records) {
      const database = restoreDatabase(intactDump);
      corruptRecord(database, record, () => findPreviousValue(record), [copyName]);
      await expectFullRepair(database);
    }
  });

  test('each record replaced by the value of another key is restored', async () => {
    for (const record of records) {
      const database = restoreDatabase(intactDump);
      const otherValue = records.find(other => other.key !== record.key)?.value;
      corruptRecord(database, record, () => otherValue, [copyName]);
      await expectFullRepair(database);
    }
  });

  test.each(storeNames)('an emptied %s store is restored', async storeName => {
    const database = restoreDatabase(intactDump);
    emptyStore(database, storeName, [copyName]);
    await expectFullRepair(database);
  });

  test('all stores emptied on a full disk lose no data, and no repair is claimed', async () => {
    const database = restoreDatabase(intactDump);
    storeNames.forEach(storeName => emptyStore(database, storeName, [copyName]));
    failWrites(database);
    const { state, damages } = await launchApp(database);
    expect(state).toEqual(intactState);
    expect(damages).toEqual([]);
  });
});

describe('in both copies', () => {
  describe.each(Object.entries(CORRUPTIONS))('%s', (_name, corrupt) => {
    const redundantRecords = records.filter(
      ({ key, value }) => key === 'root' || key === 'tail' || value.includes('"pageKinds"'),
    );

    test.each(redundantRecords)('$key of $storeName is restored', async record => {
      const database = restoreDatabase(intactDump);
      corruptRecord(database, record, corrupt);
      await expectFullRepair(database);
    });
  });

  test('a head rolled back is restored', async () => {
    const database = restoreDatabase(intactDump);
    corruptRecord(database, HEAD, () => findPreviousValue(HEAD));
    await expectFullRepair(database);
  });

  test('a tail rolled back is restored', async () => {
    const database = restoreDatabase(intactDump);
    corruptRecord(database, TAIL, () => findPreviousValue(TAIL));
    await expectFullRepair(database);
  });
});

describe.each([[['primary']], [['mirror']], [COPY_NAMES]])('junk keys in %j', copyNames => {
  const lastSequence = Math.max(...records.map(record => Number(record.key) || 0));
  const junkKeys = ['\ufffd', '-1', '00', '7', '9'.repeat(30), String(lastSequence + 1)];
  const validValue = findRecord(intactDatabase, 'a-journal', '"addedLog"').value;

  describe.each([
    ['garbage', '\u0000'],
    ['a wrong checksum', '1:1:{"put":{"cards":[null]}}'],
    ['the value of another key', validValue],
  ])('that hold %s', (_name, junkValue) => {
    function createJunkDatabase() {
      const database = restoreDatabase(intactDump);
      for (const storeName of storeNames) {
        for (const key of junkKeys) {
          corruptRecord(database, { storeName, key }, () => junkValue, copyNames);
        }
      }
      return database;
    }

    test('are ignored', async () => {
      const { state, damages } = await launchApp(createJunkDatabase());
      expect(state).toEqual(intactState);
      expect(damages).toEqual([]);
    });

    test('do not affect later writes', async () => {
      const { store } = await launchApp(createJunkDatabase());
      gradeNextCard(store, 3);
      forceCompaction(store);
      const { state, damages } = await launchApp(store.database);
      expect(state.reviewLogs).toHaveLength(intactState.logCount + 1);
      expect(damages).toEqual([]);
    });

    test('do not turn the repair of the head into a loss', async () => {
      const database = createJunkDatabase();
      corruptRecord(database, HEAD);
      await expectFullRepair(database);
    });
  });
});
