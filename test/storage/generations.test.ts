// No damage and no overlap of two operations makes the repository delete the wrong generation.
import { readSnapshot, resetAllData, undoImport } from '../../src/store/commands/backup';
import { setStarred } from '../../src/store/commands/cards';
import { corruptRecord, emptyStore, failWrites, findRecord, listRecords } from './databases';
import {
  createSnapshot,
  importSnapshot,
  launchApp,
  openPopulatedStore,
  readState,
  silenceWarnings,
  TEA_ID,
  type TestStore,
} from './scenario';

silenceWarnings();

const otherSnapshot = readSnapshot(openPopulatedStore().repository);
const SWITCHES: [string, (store: TestStore) => unknown][] = [
  ['an import', store => importSnapshot(store, createSnapshot())],
  ['an undo', store => store.dispatch(undoImport())],
  ['a reset', store => store.dispatch(resetAllData())],
];

/** Slot a holds the data from before the import, and slot b is live. */
async function openImportedStore() {
  const store = openPopulatedStore();
  await importSnapshot(store, otherSnapshot);
  return store;
}

describe.each(SWITCHES)('after %s, the live data is found', (_name, switchGeneration) => {
  async function switchAndChange() {
    const store = await openImportedStore();
    const previousRoot = findRecord(store.database, 'root', 'liveSlot');
    await switchGeneration(store);
    store.dispatch(setStarred(TEA_ID, true));
    return { database: store.database, previousRoot, expectedState: readState(store) };
  }

  test('if both copies of the root are rolled back', async () => {
    const { database, previousRoot, expectedState } = await switchAndChange();
    corruptRecord(database, previousRoot, () => previousRoot.value);
    const { state, damages } = await launchApp(database);
    expect(state).toEqual(expectedState);
    expect(damages).toEqual(['repaired']);
  });

  test('if both copies of the root are lost', async () => {
    const { database, expectedState } = await switchAndChange();
    emptyStore(database, 'root');
    const { state, damages } = await launchApp(database);
    expect(state).toEqual(expectedState);
    expect(damages).toEqual(['repaired']);
  });

  test('if both copies of the root are lost and the disk is full', async () => {
    const { database, expectedState } = await switchAndChange();
    emptyStore(database, 'root');
    failWrites(database);
    expect((await launchApp(database)).state).toEqual(expectedState);
  });
});

describe('the loss of the root and of its replicas, with two generations', () => {
  function removeRoots({ database }: TestStore) {
    const roots = listRecords(database).filter(record => record.key === 'root');
    roots.forEach(record => corruptRecord(database, record));
    return database;
  }

  test('is reported as a loss of their order', async () => {
    const database = removeRoots(await openImportedStore());
    expect((await launchApp(database)).losses).toEqual(['importOrder']);
  });

  test('leaves the second one reachable by an undo', async () => {
    const { store } = await launchApp(removeRoots(await openImportedStore()));
    store.dispatch(undoImport());
    expect(readSnapshot(store.repository)).toEqual(otherSnapshot);
  });
});

test('an undo that restores damaged data can itself be undone', async () => {
  const store = await openImportedStore();
  emptyStore(store.database, 'a-journal');
  store.dispatch(undoImport());
  store.dispatch(undoImport());
  expect(readSnapshot(store.repository)).toEqual(otherSnapshot);
});

test('an import can be undone although lost settings led back to the first launch', async () => {
  const { database } = openPopulatedStore();
  corruptRecord(database, findRecord(database, 'a-journal', '"settings":'));
  const { store, state } = await launchApp(database);
  await importSnapshot(store, createSnapshot());
  store.dispatch(undoImport());
  expect(readState(store)).toEqual(state);
});

test.each([
  ...SWITCHES,
  ['a commit', (store: TestStore) => store.dispatch(setStarred(TEA_ID, true))],
])('%s is refused while an import runs', async (_name, runOperation) => {
  const store = await openImportedStore();
  const runningImport = importSnapshot(store, otherSnapshot);
  await expect(async () => runOperation(store)).rejects.toThrow('replaceAll is in progress');
  await runningImport;
  const { store: relaunched } = await launchApp(store.database);
  expect(readSnapshot(relaunched.repository)).toEqual(otherSnapshot);
});
