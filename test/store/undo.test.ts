// Undoing the answers of a review.
import fc from 'fast-check';

import { RATINGS } from '../../src/lib/records';
import { DAY_MS, MINUTE_MS } from '../../src/lib/scheduling/studyDay';
import { setKnown, setStarred } from '../../src/store/commands/cards';
import { createDeck } from '../../src/store/commands/decks';
import {
  continueReview,
  markCurrentCardKnown,
  startReview,
  undoLastAnswer,
} from '../../src/store/commands/review';
import { AGAIN, createLearningCard, createReviewCard, EASY, GOOD } from '../scheduling/fixtures';
import {
  addCards,
  failNextWrite,
  finishReview,
  getCard,
  getCursor,
  getQueue,
  gradeShownCard,
  openStoreWithDeck,
  readStoredData,
  runReview,
  setLocalTime,
  WRITE_ERROR,
  type TestStore,
} from './study';

const ANSWERS = [...RATINGS, 'known'] as const;
const DUE_CARDS = [
  createLearningCard('learning', '2027-01-11T11:00'),
  createReviewCard('review'),
  createReviewCard('relearning', { state: 'relearning', step: 0, lapses: 1 }),
];

function answerShownCard(store: TestStore, answer: (typeof ANSWERS)[number]) {
  if (answer === 'known') store.dispatch(markCurrentCardKnown(getCursor(store)));
  else gradeShownCard(store, answer);
}

describe.each(['new0', 'learning', 'review', 'relearning'])('on the card "%s"', wordId => {
  test.each(ANSWERS)('undo of the answer %s restores the data and shows the card', answer => {
    const store = openStoreWithDeck(2);
    addCards(
      store,
      DUE_CARDS.filter(card => card.wordId === wordId),
    );
    const storedData = readStoredData(store);
    store.dispatch(startReview({}));
    answerShownCard(store, answer);
    expect(readStoredData(store)).not.toEqual(storedData);
    store.dispatch(undoLastAnswer());
    expect(readStoredData(store)).toEqual(storedData);
    expect(getCursor(store).currentId).toBe(wordId);
  });
});

test('undo from the summary returns the last card and its share of the allowance', () => {
  const store = openStoreWithDeck(30);
  runReview(store);
  store.dispatch(undoLastAnswer());
  expect(getQueue(store).newIds).toEqual(['new4']);
  expect(finishReview(store)).toEqual(['new4']);
});

test('undoing every answer of any review restores the data', () => {
  const delays = fc.constantFrom(0, MINUTE_MS, 10 * MINUTE_MS, DAY_MS, -DAY_MS);
  const reviews = fc.array(fc.tuple(fc.constantFrom(...ANSWERS), delays), { size: 'medium' });
  fc.assert(
    fc.property(reviews, review => {
      const store = openStoreWithDeck(12);
      addCards(store, DUE_CARDS);
      const storedData = readStoredData(store);
      store.dispatch(startReview({}));
      for (const [answer, delay] of review) {
        if (getCursor(store).currentId === undefined) store.dispatch(continueReview());
        store.clock.time += delay;
        answerShownCard(store, answer);
      }
      review.forEach(() => store.dispatch(undoLastAnswer()));
      expect(readStoredData(store)).toEqual(storedData);
    }),
    { seed: 4, numRuns: 50 },
  );
});

test('undo before any answer does nothing', () => {
  const store = openStoreWithDeck(1);
  store.dispatch(startReview({}));
  const state = store.getState();
  store.dispatch(undoLastAnswer());
  expect(store.getState()).toBe(state);
});

test('a failed undo keeps the answer', () => {
  const store = openStoreWithDeck(1);
  runReview(store);
  failNextWrite(store);
  expect(() => store.dispatch(undoLastAnswer())).toThrow(WRITE_ERROR);
  expect(store.getState().review?.answers).toHaveLength(1);
  expect(getCard(store, 'new0')?.reps).toBe(1);
});

// The summary links to the missed words' screens, from which these changes can be made.
describe('a change made after the answer', () => {
  const sentence = { before: '这个', word: '词', after: '很难。' };

  test.each([
    [{ starred: true }, setStarred('new0', true)],
    [{ known: true }, setKnown(['new0'], true)],
    [{ note: 'a note' }, createDeck('Other', [{ wordId: 'new0', note: 'a note' }])],
    [{ sentence }, createDeck('Other', [{ wordId: 'new0', sentence }])],
  ])('survives the undo of a grade: %j', (fields, command) => {
    const store = openStoreWithDeck(1);
    runReview(store, {}, AGAIN);
    store.dispatch(command);
    store.dispatch(undoLastAnswer());
    expect(getCard(store, 'new0')).toMatchObject({ ...fields, state: 'new', reps: 0 });
  });

  test('a card marked known since can be answered as known after its undo', () => {
    const store = openStoreWithDeck(1);
    runReview(store, {}, AGAIN);
    store.dispatch(setKnown(['new0'], true));
    store.dispatch(undoLastAnswer());
    answerShownCard(store, 'known');
    expect(getCursor(store).currentId).toBeUndefined();
  });

  test('a step marked known since does not come back after an undo', () => {
    const store = openStoreWithDeck(2);
    runReview(store, {}, AGAIN);
    store.dispatch(setKnown(['new0'], true));
    store.dispatch(undoLastAnswer());
    setLocalTime(store, '2027-01-11T12:05');
    expect(finishReview(store, GOOD)).toEqual(['new1']);
  });

  test('a queued card marked known since does not come back after an undo', () => {
    const store = openStoreWithDeck(2);
    runReview(store, {}, AGAIN);
    store.dispatch(setKnown(['new1'], true));
    store.dispatch(undoLastAnswer());
    store.dispatch(undoLastAnswer());
    expect(finishReview(store, EASY)).toEqual(['new0']);
  });
});
