// Export, reset and import give back everything, so the app writes no backup that it refuses.
import fc from 'fast-check';

import { InputError } from '../../src/lib/inputError';
import { MAX_DECK_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../src/lib/limits';
import { RATINGS } from '../../src/lib/records';
import { DAY_MS, getStudyDay, MINUTE_MS } from '../../src/lib/scheduling/studyDay';
import { readSnapshot, resetAllData } from '../../src/store/commands/backup';
import { defineUserWord, setKnown, setStarred } from '../../src/store/commands/cards';
import * as decks from '../../src/store/commands/decks';
import * as readings from '../../src/store/commands/readings';
import * as review from '../../src/store/commands/review';
import { updateSettings } from '../../src/store/commands/settings';
import { emptyStore } from '../storage/databases';
import {
  forceCompaction,
  gradeNextCard,
  importSnapshot,
  openPopulatedStore,
  TEA_ID,
  WATER_ID,
  type TestStore,
} from '../storage/scenario';
import { openStore } from '../support/openStore';
import * as arbitraries from './arbitraries';
import { createCard, serializeWithValue } from './records';
import { exportText, importText, readText } from './transfer';

async function expectRoundTrip(store: TestStore, expected = readSnapshot(store.repository)) {
  const text = await exportText(store);
  await store.dispatch(resetAllData());
  await importText(store, text);
  expect(readSnapshot(openStore({ database: store.database }).repository)).toEqual(expected);
}

test('generated states survive', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraries.snapshot, async snapshot => {
      const store = openStore();
      await importSnapshot(store, snapshot);
      await expectRoundTrip(store, snapshot);
    }),
    { seed: 1, numRuns: 100 },
  );
});

const commandInput = fc.record({
  text: arbitraries.text,
  wordId: arbitraries.wordId,
  settings: arbitraries.settings,
  flag: fc.boolean(),
  rating: fc.constantFrom(...RATINGS),
  clockChange: fc.constantFrom(0, MINUTE_MS, DAY_MS, -DAY_MS, 9000 * DAY_MS, -9000 * DAY_MS),
});
type CommandInput = typeof commandInput extends fc.Arbitrary<infer Input> ? Input : never;
type Action = (store: TestStore, input: CommandInput) => unknown;

function forEachId(store: TestStore, table: 'decks' | 'readings', run: (id: string) => unknown) {
  [...store.getState().userData[table].values()].forEach(({ id }) => run(id));
}

const ACTIONS: Record<string, Action> = {
  grade(store, { rating }) {
    store.dispatch(review.startReview({ startsEarly: true }));
    if (store.getState().review?.cursor.currentId) gradeNextCard(store, rating);
  },
  undo: store => store.dispatch(review.undoLastAnswer()),
  compact: forceCompaction,
  recordClock: store => store.dispatch(review.recordStudyDay()),
  setKnown: (store, { wordId, flag }) => store.dispatch(setKnown([wordId], flag)),
  setStarred: (store, { wordId, flag }) => store.dispatch(setStarred(wordId, flag)),
  updateSettings: (store, { settings }) => store.dispatch(updateSettings(settings)),
  defineWord: (store, { text }) =>
    store.dispatch(defineUserWord({ hanzi: '𠮷', pinyin: '', gloss: text })),
  createDeck: (store, { text, wordId }) =>
    store.dispatch(decks.createDeck(text, [{ wordId, note: text }, { wordId }])),
  addToDeck: (store, { text, wordId }) =>
    forEachId(store, 'decks', id => store.dispatch(decks.addToDeck(id, [{ wordId, note: text }]))),
  removeFromDeck: (store, { wordId }) =>
    forEachId(store, 'decks', id => store.dispatch(decks.removeFromDeck(id, wordId))),
  renameDeck: (store, { text }) =>
    forEachId(store, 'decks', id => store.dispatch(decks.renameDeck(id, text))),
  deleteDeck: store => forEachId(store, 'decks', id => store.dispatch(decks.deleteDeck(id))),
  createText: (store, { text }) => store.dispatch(readings.saveReading({ title: '', body: text })),
  editText: (store, { text }) =>
    forEachId(store, 'readings', id =>
      store.dispatch(readings.saveReading({ title: text, body: text }, id)),
    ),
  correctText: (store, { wordId }) =>
    forEachId(store, 'readings', id =>
      store.dispatch(readings.correctReading(id, { start: 0, end: 1, wordId })),
    ),
  scrollText: (store, { text, wordId }) =>
    forEachId(store, 'readings', id =>
      store.dispatch(readings.saveReadingProgress(id, text.length, [[wordId, 3]])),
    ),
};

test('the result of generated commands survives', async () => {
  const step = fc.tuple(fc.constantFrom('grade', 'grade', ...Object.keys(ACTIONS)), commandInput);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 40 }), async steps => {
      const store = openPopulatedStore();
      for (const [actionName, input] of steps) {
        store.clock.time += input.clockChange;
        try {
          ACTIONS[actionName](store, input);
        } catch (error) {
          if (!(error instanceof InputError)) throw error;
        }
      }
      await expectRoundTrip(store);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('names and texts of the maximum length in astral characters survive', async () => {
  const store = openStore();
  store.dispatch(decks.createDeck('𠮷'.repeat(MAX_DECK_NAME_LENGTH), [{ wordId: TEA_ID }]));
  const draft = { title: '𠮷'.repeat(MAX_TITLE_LENGTH), body: '𠮷'.repeat(MAX_TEXT_LENGTH) };
  store.dispatch(readings.saveReading(draft));
  await expectRoundTrip(store);
});

test('a corrected text that was typed again after the loss of its body survives', async () => {
  const store = openPopulatedStore();
  const [{ id }] = store.getState().userData.readings.values();
  emptyStore(store.database, 'a-bodies');
  store.dispatch(readings.saveReading({ title: 'Tea', body: '喝茶' }, id));
  await expectRoundTrip(store);
});

test('a clock that was set back on 1,001 days in a row keeps its used allowance', async () => {
  const store = openPopulatedStore();
  for (let dayCount = 0; dayCount < 1001; dayCount++) {
    store.clock.time -= DAY_MS;
    store.dispatch(review.recordStudyDay());
  }
  const { snapshot } = await readText(await exportText(store));
  expect(snapshot.studyState.allowance).toEqual({
    studyDays: expect.arrayContaining([getStudyDay(store.clock.time)]),
    usedCount: 3,
  });
});

describe.each([
  { stability: 0, difficulty: 1 },
  { stability: Number.MAX_VALUE, difficulty: 10 },
  { reps: Number.MAX_SAFE_INTEGER, lapses: Number.MAX_SAFE_INTEGER },
  { lastReview: '0001-01-01T00:00:00Z' },
  { lastReview: '8999-12-31T23:59:59Z' },
  { lastReview: undefined },
])('an imported card with %j', fields => {
  test.each(RATINGS)('survives after a grade of %i', async rating => {
    const store = openStore();
    await importText(store, serializeWithValue('cardStates[0]', createCard(fields)));
    gradeNextCard(store, rating);
    await expectRoundTrip(store);
  });
});

test('a card added after the highest imported position survives', async () => {
  const store = openStore();
  await importText(store, serializeWithValue('deckCards[0].position', Number.MAX_SAFE_INTEGER));
  store.dispatch(decks.addToDeck('deck-1', [{ wordId: WATER_ID }]));
  await expectRoundTrip(store);
});
