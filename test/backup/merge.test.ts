// The rules of a merge.
import fc from 'fast-check';

import { mergeSnapshots } from '../../src/lib/backup/merge';
import type { CardState, Snapshot } from '../../src/lib/records';
import { DAY_MS } from '../../src/lib/scheduling/studyDay';
import { readSnapshot } from '../../src/store/commands/backup';
import { setStarred } from '../../src/store/commands/cards';
import { createDeck } from '../../src/store/commands/decks';
import { emptyStore } from '../storage/databases';
import {
  createSnapshot,
  gradeNextCard,
  importSnapshot,
  openPopulatedStore,
  TEA_ID,
  WATER_ID,
} from '../storage/scenario';
import { openStore } from '../support/openStore';
import { snapshot as generatedSnapshot } from './arbitraries';
import {
  createCard,
  createLog,
  createReading,
  createUserDeck,
  createWord,
  MONDAY,
  TUESDAY,
} from './records';
import { exportText, importText, readText } from './transfer';

function mergeFields(local: Partial<Snapshot>, incoming: Partial<Snapshot>) {
  return mergeSnapshots(createSnapshot(local), createSnapshot(incoming));
}

function mergeCards(local: Partial<CardState>, incoming: Partial<CardState>) {
  return mergeFields({ cardStates: [createCard(local)] }, { cardStates: [createCard(incoming)] })
    .cardStates[0];
}

test.each<[string, Partial<CardState>, Partial<CardState>]>([
  ['the later lastReview', { lastReview: TUESDAY, reps: 1 }, { reps: 9, step: 1 }],
  ['the later instant', { lastReview: '2027-01-04T06:00:00-05:00' }, { lastReview: MONDAY }],
  ['a lastReview over none', { stability: 1 }, { lastReview: undefined, reps: 9 }],
  ['more reps at the same lastReview', { reps: 3, stability: 1 }, { reps: 2 }],
  ['a star without timestamps', { starred: true }, {}],
  ['a known flag without timestamps', { known: true }, {}],
  ['a later unstar', { starredChangedAt: TUESDAY }, { starred: true, starredChangedAt: MONDAY }],
  ['a later unmark', { knownChangedAt: TUESDAY }, { known: true, knownChangedAt: MONDAY }],
  ['a note over none', { note: 'té' }, {}],
  ['a sentence over none', { sentence: { before: '喝', word: '茶', after: '。' } }, {}],
])('%s wins on either side', (_name, winner, loser) => {
  expect(mergeCards(winner, loser)).toEqual(createCard(winner));
  expect(mergeCards(loser, winner)).toEqual(createCard(winner));
});

test('the local schedule wins a tie', () => {
  expect(mergeCards({ stability: 1 }, { stability: 2 }).stability).toBe(1);
});

test('the lines of two notes are united', () => {
  expect(mergeCards({ note: 'tea\nté' }, { note: 'té\nchai' }).note).toBe('tea\nté\nchai');
});

test('a review on one phone and a later star on another are both kept', async () => {
  const [reviewingPhone, starringPhone] = [openStore(), openStore()];
  reviewingPhone.dispatch(createDeck('Tea', [{ wordId: TEA_ID }]));
  gradeNextCard(reviewingPhone, 4);
  starringPhone.clock.time += DAY_MS;
  starringPhone.dispatch(setStarred(TEA_ID, true));
  await importText(starringPhone, await exportText(reviewingPhone), 'merge');
  expect(starringPhone.getState().userData.cards.get(TEA_ID)).toEqual({
    ...reviewingPhone.getState().userData.cards.get(TEA_ID),
    state: 'review',
    starred: true,
    starredChangedAt: '2027-01-12T11:00:00.000Z',
  });
});

test('logs are united by id', () => {
  const [first, second, third] = ['1', '2', '3'].map(id => createLog({ id }));
  const merged = mergeFields({ reviewLogs: [first, second] }, { reviewLogs: [second, third] });
  expect(merged.reviewLogs).toEqual([first, second, third]);
});

test.each([
  ['userDecks', createUserDeck(), createUserDeck({ name: 'New', updatedAt: TUESDAY })],
  ['userWords', createWord(), createWord({ glossEn: ['new'], updatedAt: TUESDAY })],
  ['readings', createReading(), createReading({ body: '新', updatedAt: TUESDAY })],
] as const)('%s keep the newest record from either side', (listName, older, newer) => {
  expect(mergeFields({ [listName]: [older] }, { [listName]: [newer] })[listName]).toEqual([newer]);
  expect(mergeFields({ [listName]: [newer] }, { [listName]: [older] })[listName]).toEqual([newer]);
});

test('the cards of one deck are united', () => {
  const tea = { deckId: 'deck-1', wordId: TEA_ID, position: 0 };
  const water = { deckId: 'deck-1', wordId: WATER_ID, position: 1 };
  expect(mergeFields({ deckCards: [tea] }, { deckCards: [water] }).deckCards).toEqual([tea, water]);
});

test('an incoming deck with the name of a local one gets a suffix', () => {
  const incoming = { userDecks: [createUserDeck({ id: 'deck-2' })] };
  const { userDecks } = mergeFields({ userDecks: [createUserDeck()] }, incoming);
  expect(userDecks).toEqual([
    createUserDeck(),
    createUserDeck({ id: 'deck-2', name: 'Bebidas (2)' }),
  ]);
});

test('the local settings stay', () => {
  const { settings } = createSnapshot();
  expect(mergeFields({}, { settings: { ...settings, dailyNew: 1 } }).settings).toEqual(settings);
});

test('decks started in the backup follow those started locally', () => {
  const { studyState } = mergeFields(
    { studyState: { startedDeckIds: ['second'] } },
    { studyState: { startedDeckIds: ['first', 'second'] } },
  );
  expect(studyState.startedDeckIds).toEqual(['second', 'first']);
});

test('a user deck that is paused locally stays paused', () => {
  const userDecks = [createUserDeck()];
  const incoming = { userDecks, studyState: { startedDeckIds: ['deck-1'] } };
  expect(mergeFields({ userDecks }, incoming).studyState.startedDeckIds).toEqual([]);
});

test.each(['a-bodies', 'a-logs'])('a merge restores an emptied %s store', async storeName => {
  const store = openPopulatedStore();
  const { readings, reviewLogs } = readSnapshot(store.repository);
  const text = await exportText(store);
  emptyStore(store.database, storeName);
  await importText(store, text, 'merge');
  const merged = readSnapshot(store.repository);
  expect([merged.readings, new Set(merged.reviewLogs)]).toEqual([readings, new Set(reviewLogs)]);
});

describe('on generated states', () => {
  test('merging the same backup twice changes nothing', () => {
    const property = fc.property(generatedSnapshot, generatedSnapshot, (local, incoming) => {
      const merged = mergeSnapshots(local, incoming);
      expect(mergeSnapshots(merged, incoming)).toEqual(merged);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('merging a backup of the local data changes nothing', () => {
    const property = fc.property(generatedSnapshot, local => {
      expect(mergeSnapshots(local, JSON.parse(JSON.stringify(local)))).toEqual(local);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });

  test('the merged data exports to a valid backup', async () => {
    const property = fc.asyncProperty(generatedSnapshot, generatedSnapshot, async (...pair) => {
      const store = openStore();
      await importSnapshot(store, pair[0]);
      await importSnapshot(store, pair[1], 'merge');
      const { snapshot } = await readText(await exportText(store));
      expect(snapshot).toEqual(mergeSnapshots(...pair));
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});
