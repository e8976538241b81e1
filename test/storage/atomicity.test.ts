// Every change happens whole or not at all, whichever of its writes fails or is never reached.
import { readSnapshot, resetAllData, undoImport } from '../../src/store/commands/backup';
import { setStarred } from '../../src/store/commands/cards';
import { createDeck, deleteDeck } from '../../src/store/commands/decks';
import { deleteReading, saveReading } from '../../src/store/commands/readings';
import { undoLastAnswer } from '../../src/store/commands/review';
import { openStore } from '../support/openStore';
import {
  allowWrites,
  dumpBeforeEachWrite,
  dumpDatabase,
  failWrites,
  restoreDatabase,
} from './databases';
import {
  forceCompaction,
  gradeNextCard,
  importSnapshot,
  launchApp,
  openPopulatedStore,
  readState,
  silenceWarnings,
  TEA_ID,
  WATER_ID,
  type TestStore,
} from './scenario';

// Sequential ids make two runs of one operation comparable.
let mockIdCount = 0;
jest.mock('nanoid/non-secure', () => ({ nanoid: () => `id-${mockIdCount++}` }));
silenceWarnings();

const populatedDump = dumpDatabase(openPopulatedStore().database);
const otherSnapshot = readSnapshot(openPopulatedStore().repository);
const initialIdCount = mockIdCount;

interface Change {
  prepare?(store: TestStore): unknown;
  run(store: TestStore): unknown;
}

const CHANGES: Record<string, Change> = {
  'a grade': { run: store => gradeNextCard(store, 3) },
  'the undo of a grade': {
    prepare: store => gradeNextCard(store, 3),
    run: store => store.dispatch(undoLastAnswer()),
  },
  'the undo of an archived grade': {
    prepare(store) {
      gradeNextCard(store, 3);
      forceCompaction(store);
    },
    run: store => store.dispatch(undoLastAnswer()),
  },
  'the creation of a deck': {
    run: store => store.dispatch(createDeck('New', [{ wordId: WATER_ID, note: 'agua' }])),
  },
  'the deletion of a deck': {
    run: store => store.dispatch(deleteDeck(readState(store).userDecks[0].id)),
  },
  'a new text': { run: store => store.dispatch(saveReading({ title: '', body: '你好' })) },
  'an edit of a text': {
    run: store =>
      store.dispatch(saveReading({ title: '', body: '你好' }, readState(store).readings[0].id)),
  },
  'the deletion of a text': {
    run: store => store.dispatch(deleteReading(readState(store).readings[0].id)),
  },
  'a compaction': { run: forceCompaction },
  'an import with replace': { run: store => importSnapshot(store, otherSnapshot, 'replace') },
  'an import with merge': { run: store => importSnapshot(store, otherSnapshot, 'merge') },
  'a second import': {
    prepare: store => importSnapshot(store, otherSnapshot, 'merge'),
    run: store => importSnapshot(store, otherSnapshot, 'replace'),
  },
  'the undo of an import': {
    prepare: store => importSnapshot(store, otherSnapshot),
    run: store => store.dispatch(undoImport()),
  },
  'a reset': {
    prepare: store => importSnapshot(store, otherSnapshot),
    run: store => store.dispatch(resetAllData()),
  },
};

describe.each(Object.entries(CHANGES))('%s', (_name, { prepare, run }) => {
  async function openPreparedStore() {
    mockIdCount = initialIdCount;
    const store = openStore({ database: restoreDatabase(populatedDump) });
    await prepare?.(store);
    return store;
  }

  async function runWithoutFailure() {
    const store = await openPreparedStore();
    const oldState = readState(store);
    const dumps = await dumpBeforeEachWrite(store.database, () => run(store));
    expect(dumps).not.toHaveLength(0);
    return { oldState, newState: readState(store), dumps };
  }

  test('reopens to the old state or the new one after a kill at each write', async () => {
    const { oldState, newState, dumps } = await runWithoutFailure();
    for (const dump of dumps) {
      const { state, losses } = await launchApp(restoreDatabase(dump));
      expect([oldState, newState]).toContainEqual(state);
      expect(losses).toEqual([]);
    }
  });

  test('leaves a store that keeps later changes after a kill at each write', async () => {
    for (const dump of (await runWithoutFailure()).dumps) {
      const { store } = await launchApp(restoreDatabase(dump));
      store.dispatch(setStarred(TEA_ID, true));
      const state = readState(store);
      forceCompaction(store);
      const relaunched = await launchApp(store.database);
      expect(relaunched.state).toEqual(state);
      expect(relaunched.damages).toEqual([]);
    }
  });

  test.each([
    ['one write fails', (index: number, failedIndex: number) => index === failedIndex],
    ['all writes fail from one on', (index: number, failedIndex: number) => index >= failedIndex],
  ])('either throws and keeps the old state or succeeds, if %s', async (_failure, isFailing) => {
    const { oldState, newState, dumps } = await runWithoutFailure();
    for (const failedIndex of dumps.keys()) {
      const store = await openPreparedStore();
      failWrites(store.database, index => isFailing(index, failedIndex));
      let expectedState = newState;
      try {
        await run(store);
      } catch {
        expectedState = oldState;
      }
      const failedDump = dumpDatabase(store.database);
      allowWrites(store.database);

      expect(store.getState().userData).toBe(store.repository.getUserData());
      expect(readState(store)).toEqual(expectedState);
      const { state, losses } = await launchApp(restoreDatabase(failedDump));
      expect(state).toEqual(expectedState);
      expect(losses).toEqual([]);
    }
  });
});
