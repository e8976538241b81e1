// Counts the operations of a grade and of a launch.
import { createNewCard } from '../../src/lib/cards';
import { COMPACTION_THRESHOLD } from '../../src/services/storage/repository';
import { createLog } from '../backup/records';
import { openStore } from '../support/openStore';
import { dumpDatabase, listRecords, restoreDatabase, type DatabaseDump } from './databases';
import { createSnapshot, gradeNextCard, importSnapshot, openPopulatedStore } from './scenario';

async function createDump(cardCount: number, logCount: number) {
  const store = openStore();
  const snapshot = createSnapshot({
    cardStates: Array.from({ length: cardCount }, (_, index) => createNewCard(`word-${index}`, 0)),
    reviewLogs: Array.from({ length: logCount }, (_, index) => createLog({ id: `log-${index}` })),
    studyState: openPopulatedStore().getState().userData.studyState,
  });
  await importSnapshot(store, snapshot);
  return dumpDatabase(store.database);
}

function measureGrade(dump: DatabaseDump) {
  const database = restoreDatabase(dump);
  const store = openStore({ database });
  database.operations = [];
  gradeNextCard(store, 3);
  return {
    operations: database.operations.map(({ method, storeName }) => `${method} ${storeName}`),
    writtenLength: database.operations.map(({ value = '' }) => value).join('').length,
  };
}

function listLaunchOperations(dump: DatabaseDump) {
  const database = restoreDatabase(dump);
  openStore({ database });
  return database.operations;
}

let emptyDump: DatabaseDump;
let manyLogsDump: DatabaseDump;
beforeAll(async () => {
  emptyDump = await createDump(0, 0);
  manyLogsDump = await createDump(0, 500_000);
});

describe('a grade', () => {
  test('performs the same operations with 500,000 logs as with none', () => {
    expect(measureGrade(manyLogsDump).operations).toEqual(measureGrade(emptyDump).operations);
  });

  test('performs the same operations with 11,000 cards as with none', async () => {
    const manyCardsDump = await createDump(11_000, 0);
    expect(measureGrade(manyCardsDump).operations).toEqual(measureGrade(emptyDump).operations);
  });

  test('writes under 2,000 characters with 500,000 logs', () => {
    expect(measureGrade(manyLogsDump).writtenLength).toBeLessThan(2000);
  });
});

describe('a launch', () => {
  test('performs as many operations with 500,000 logs as with none', () => {
    expect(listLaunchOperations(manyLogsDump)).toHaveLength(listLaunchOperations(emptyDump).length);
  });

  test('opens neither logs, nor bodies, nor the generation that an undo restores', async () => {
    const store = openPopulatedStore();
    await importSnapshot(store, createSnapshot(), 'merge');
    const operations = listLaunchOperations(dumpDatabase(store.database));
    expect(new Set(operations.map(operation => operation.storeName))).toEqual(
      new Set(['root-primary', 'root-mirror', 'b-journal-primary', 'b-journal-mirror']),
    );
  });
});

test.each([
  [COMPACTION_THRESHOLD - 1, COMPACTION_THRESHOLD - 1],
  [COMPACTION_THRESHOLD, 0],
])('of %i journal entries, compactIfNeeded leaves %i', (entryCount, expectedCount) => {
  const { repository, database } = openStore();
  const initialCount = listRecords(database).length;
  for (let index = 0; index < entryCount; index++) repository.commit({});
  repository.compactIfNeeded();
  expect(listRecords(database).length - initialCount).toBe(expectedCount);
});
