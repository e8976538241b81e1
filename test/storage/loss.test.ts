// Damage to both copies of a record: what is rebuilt, what is kept and what the learner is told.
import type { CardState } from '../../src/lib/records';
import { loadWordCounts } from '../../src/store/commands/readings';
import { exportText, readText } from '../backup/transfer';
import {
  allowWrites,
  CORRUPTIONS,
  corruptRecord,
  dumpBeforeEachWrite,
  dumpDatabase,
  emptyStore,
  failWrites,
  findRecord,
  listRecords,
  restoreDatabase,
} from './databases';
import {
  forceCompaction,
  launchApp,
  openPopulatedStore,
  readState,
  silenceWarnings,
  WATER_ID,
} from './scenario';

silenceWarnings();

const intactStore = openPopulatedStore();
const intactState = readState(intactStore);
const intactDump = dumpDatabase(intactStore.database);
const findIntactRecord = (storeName: string, text: string) =>
  findRecord(intactStore.database, storeName, text);
const CARDS_PAGE = findIntactRecord('a-journal', '"cards":');

function listGradedCards(cards: CardState[]) {
  return new Set(cards.filter(card => card.reps > 0));
}

describe.each(Object.entries(CORRUPTIONS))('a record %s in both copies', (_name, corrupt) => {
  describe.each([
    ['settings', 'a-journal', '"settings":', ['settings', 'device']],
    ['cards', 'a-journal', '"cards":', ['cardStates']],
    ['decks', 'a-journal', '"decks":', ['userDecks']],
    ['deckCards', 'a-journal', '"deckCards":', ['deckCards']],
    ['userWords', 'a-journal', '"userWords":', ['userWords']],
    ['readings', 'a-journal', '"readings":', ['readings']],
    ['recentChanges', 'a-journal', '"addedLog"', ['cardStates', 'reviewLogs', 'studyState']],
    ['recentChanges', 'a-journal', WATER_ID, ['cardStates']],
    ['logs', 'a-logs', '"rating":4', ['reviewLogs']],
    ['logs', 'a-logs', '"rating":3', ['reviewLogs']],
    ['textBody', 'a-bodies', '茶', ['readings']],
  ])('%s (%s, containing %s)', (loss, storeName, text, affectedFields) => {
    function launchDamagedApp() {
      const database = restoreDatabase(intactDump);
      corruptRecord(database, findIntactRecord(storeName, text), corrupt);
      return launchApp(database);
    }

    test('is the only loss reported', async () => {
      expect((await launchDamagedApp()).damages).toEqual([loss]);
    });

    test('affects no other data', async () => {
      const { state } = await launchDamagedApp();
      const listOtherFields = (fields: object) =>
        Object.entries(fields).filter(([name]) => ![...affectedFields, 'logCount'].includes(name));
      expect(listOtherFields(state)).toEqual(listOtherFields(intactState));
    });

    test('leaves data that exports to a valid backup', async () => {
      const { store, state } = await launchDamagedApp();
      const { snapshot } = await readText(await exportText(store));
      expect({ ...state, ...snapshot }).toEqual(state);
    });
  });

  test('of word counts is computed again from the body', async () => {
    const database = restoreDatabase(intactDump);
    corruptRecord(database, findIntactRecord('a-word-counts', '茶'), corrupt);
    const { store, losses } = await launchApp(database);
    const counts = store.dispatch(loadWordCounts(intactState.readings[0].id));
    expect(counts).toContainEqual([WATER_ID, 1]);
    expect(losses).toEqual([]);
  });
});

describe('a lost page of cards', () => {
  function createDamagedDatabase() {
    const database = restoreDatabase(intactDump);
    corruptRecord(database, CARDS_PAGE);
    return database;
  }

  test('gets its schedules back from the log, without the undone grade', async () => {
    const { state } = await launchApp(createDamagedDatabase());
    expect(listGradedCards(state.cardStates)).toEqual(listGradedCards(intactState.cardStates));
  });

  test('is not reported again on the next launch', async () => {
    const database = createDamagedDatabase();
    await launchApp(database);
    expect((await launchApp(database)).damages).toEqual([]);
  });

  test('is rebuilt on a full disk', async () => {
    const database = createDamagedDatabase();
    failWrites(database);
    const { state } = await launchApp(database);
    expect(listGradedCards(state.cardStates)).toEqual(listGradedCards(intactState.cardStates));
  });

  test('is rebuilt in the same way after a kill at each write of the repair', async () => {
    const expectedState = (await launchApp(createDamagedDatabase())).state;
    const database = createDamagedDatabase();
    for (const dump of await dumpBeforeEachWrite(database, () => launchApp(database))) {
      expect((await launchApp(restoreDatabase(dump))).state).toEqual(expectedState);
    }
  });
});

describe('a lost log chunk', () => {
  async function relaunchAfterExport() {
    const database = restoreDatabase(intactDump);
    corruptRecord(database, { storeName: 'a-logs', key: '0' });
    await exportText((await launchApp(database)).store);
    return launchApp(database);
  }

  test('is not reported again after the export that found it', async () => {
    expect((await relaunchAfterExport()).damages).toEqual([]);
  });

  test('is no longer counted', async () => {
    const { state } = await relaunchAfterExport();
    expect(state.reviewLogs).toEqual(intactState.reviewLogs.slice(1));
    expect(state.logCount).toBe(2);
  });
});

describe.each([[['a-journal']], [['a-journal', 'root']]])('emptying %j', storeNames => {
  function launchDamagedApp() {
    const database = restoreDatabase(intactDump);
    storeNames.forEach(storeName => emptyStore(database, storeName));
    return launchApp(database);
  }

  test('is reported as the loss of everything', async () => {
    expect((await launchDamagedApp()).losses).toEqual(['everything']);
  });

  test('leaves the schedules that the archived logs give', async () => {
    const { state } = await launchDamagedApp();
    const archivedWordIds = intactState.reviewLogs.slice(0, 2).map(log => log.wordId);
    expect(state.cardStates.map(card => card.wordId)).toEqual(archivedWordIds);
    expect(intactState.cardStates).toContainEqual(state.cardStates[0]);
  });
});

test.each([
  ['a-logs', ['logs']],
  ['a-bodies', ['textBody']],
  ['a-word-counts', []],
])('emptying %s reports %j', async (storeName, expectedDamages) => {
  const database = restoreDatabase(intactDump);
  emptyStore(database, storeName);
  expect((await launchApp(database)).damages).toEqual(expectedDamages);
});

test('damage to every record is not taken for a first launch', async () => {
  const database = restoreDatabase(intactDump);
  listRecords(database).forEach(record => corruptRecord(database, record, CORRUPTIONS.overwritten));
  expect((await launchApp(database)).losses).toEqual(['everything']);
});

test('the loss of an entry is reported although the write of the tail once failed', async () => {
  const { store } = await launchApp(restoreDatabase(intactDump));
  failWrites(store.database, writeIndex => writeIndex >= 2);
  store.repository.commit({ remove: { cards: [WATER_ID] } });
  allowWrites(store.database);
  await launchApp(store.database);
  corruptRecord(store.database, findRecord(store.database, 'a-journal', '"remove"'));
  expect((await launchApp(store.database)).losses).toEqual(['recentChanges']);
});

test.each([
  ['the head', (key: string) => key === 'head'],
  ['the head and its checkpoints', () => true],
])('losing %s during a compaction duplicates no log', async (_name, isLostKey) => {
  const { store } = await launchApp(restoreDatabase(intactDump));
  const dumps = await dumpBeforeEachWrite(store.database, () => forceCompaction(store));
  for (const database of dumps.map(restoreDatabase)) {
    listRecords(database)
      .filter(({ key, value }) => value.includes('"pageKinds"') && isLostKey(key))
      .forEach(record => corruptRecord(database, record));
    await launchApp(database);
    const { reviewLogs, logCount } = (await launchApp(database)).state;
    expect(reviewLogs).toEqual(expect.arrayContaining(intactState.reviewLogs));
    expect(reviewLogs).toHaveLength(new Set(reviewLogs.map(log => log.id)).size);
    expect(reviewLogs).toHaveLength(logCount);
  }
});
