// Grading in a review: what is stored, and what survives interruptions.
import {
  gradeCurrentCard,
  markCurrentCardKnown,
  startReview,
} from '../../src/store/commands/review';
import { updateSettings } from '../../src/store/commands/settings';
import { reviewChanged } from '../../src/store/slices';
import { AGAIN, createReviewCard, EASY, GOOD, HARD, toTimestamp } from '../scheduling/fixtures';
import { openStore } from '../support/openStore';
import {
  addCards,
  addDeck,
  createWordIds,
  failNextWrite,
  finishReview,
  getCard,
  getCursor,
  getQueue,
  gradeShownCard,
  openStoreWithDeck,
  readStoredData,
  relaunchApp,
  runReview,
  setLocalTime,
  WRITE_ERROR,
} from './study';

const ANSWERS = [
  { name: 'a grade', createAnswer: cursor => gradeCurrentCard(cursor, GOOD) },
  { name: '"I already know this"', createAnswer: markCurrentCardKnown },
];

function startDeckReview(cardCount: number) {
  const store = openStoreWithDeck(cardCount);
  store.dispatch(startReview({}));
  return store;
}

test('Good on a new card stores the card and its log', () => {
  const store = startDeckReview(1);
  gradeShownCard(store, GOOD);
  expect(readStoredData(store)).toMatchObject({
    cardStates: [{ wordId: 'new0', reps: 1, due: toTimestamp('2027-01-11T12:10') }],
    reviewLogs: [{ wordId: 'new0', rating: GOOD }],
  });
});

test('Again on a review card makes it a relearning card that is due after a minute', () => {
  const store = openStore();
  addCards(store, [createReviewCard('due')]);
  runReview(store, {}, AGAIN);
  setLocalTime(store, '2027-01-11T12:01');
  expect(getCard(store, 'due')).toMatchObject({ state: 'relearning', lapses: 1 });
  expect(getQueue(store).dueStepIds).toEqual(['due']);
});

test('an interval of 1 day from Monday 21:00 is due on Tuesday 07:00', () => {
  const store = openStoreWithDeck(1);
  runReview(store, {}, HARD);
  setLocalTime(store, '2027-01-11T21:00');
  runReview(store);
  setLocalTime(store, '2027-01-12T07:00');
  expect(readStoredData(store).reviewLogs[1].scheduledDays).toBe(1);
  expect(getQueue(store).dueReviewIds).toEqual(['new0']);
});

test('a change of retention applies only to later grades', () => {
  const store = startDeckReview(2);
  gradeShownCard(store, EASY);
  store.dispatch(updateSettings({ retention: 0.8 }));
  gradeShownCard(store, EASY);
  expect(getCard(store, 'new0')?.due).toBe(toTimestamp('2027-01-17T04:00'));
  expect(getCard(store, 'new1')?.due).toBe(toTimestamp('2027-01-24T04:00'));
});

describe.each(ANSWERS)('$name', ({ createAnswer }) => {
  test('counts once on a double tap', () => {
    const store = startDeckReview(3);
    const shownCursor = getCursor(store);
    store.dispatch(createAnswer(shownCursor));
    const stateAfterFirstTap = store.getState();
    store.dispatch(createAnswer(shownCursor));
    expect(store.getState()).toBe(stateAfterFirstTap);
  });

  test('is ignored after the review has closed', () => {
    const store = startDeckReview(1);
    const shownCursor = getCursor(store);
    store.dispatch(reviewChanged(null));
    store.dispatch(createAnswer(shownCursor));
    expect(readStoredData(store).cardStates).toEqual([]);
  });

  test('changes nothing if the write fails', () => {
    const store = startDeckReview(2);
    const state = store.getState();
    const storedData = readStoredData(store);
    failNextWrite(store);
    expect(() => store.dispatch(createAnswer(getCursor(store)))).toThrow(WRITE_ERROR);
    expect(store.getState()).toBe(state);
    expect(getCard(store, 'new0')).toBeUndefined();
    expect(readStoredData(store)).toEqual(storedData);
  });

  test('can be repeated after a failed write', () => {
    const store = startDeckReview(2);
    const answer = createAnswer(getCursor(store));
    failNextWrite(store);
    expect(() => store.dispatch(answer)).toThrow(WRITE_ERROR);
    store.dispatch(answer);
    expect(getCursor(store).currentId).toBe('new1');
  });
});

test('a relaunch halfway keeps the grades and leaves the rest of the queue', () => {
  const store = startDeckReview(30);
  gradeShownCard(store, GOOD);
  gradeShownCard(store, AGAIN);
  expect(getQueue(relaunchApp(store))).toMatchObject({
    waitingStepIds: ['new1', 'new0'],
    newIds: ['new2', 'new3', 'new4'],
  });
});

describe('a review that passes 04:00', () => {
  function openStoreAtNight() {
    const store = openStoreWithDeck(30);
    addCards(store, [createReviewCard('dueAtFour')]);
    setLocalTime(store, '2027-01-11T03:59:59');
    return store;
  }

  test("goes on with the new day's reviews and allowance", () => {
    const store = openStoreAtNight();
    store.dispatch(startReview({}));
    gradeShownCard(store, EASY);
    gradeShownCard(store, EASY);
    setLocalTime(store, '2027-01-11T04:00');
    expect(finishReview(store)).toEqual(['new2', 'dueAtFour', 'new3', 'new4', 'new5', 'new6']);
  });

  test('keeps the steps of the day before', () => {
    const store = openStoreAtNight();
    store.dispatch(startReview({}));
    gradeShownCard(store, AGAIN);
    setLocalTime(store, '2027-01-11T04:00');
    gradeShownCard(store, EASY);
    setLocalTime(store, '2027-01-11T04:01');
    gradeShownCard(store, EASY);
    expect(getCursor(store).currentId).toBe('new0');
  });

  test('stays within its deck', () => {
    const store = openStoreAtNight();
    store.dispatch(startReview({ deckId: addDeck(store, 'Other', ['other0', 'other1']) }));
    setLocalTime(store, '2027-01-11T04:00');
    expect(finishReview(store)).toEqual(['other0', 'other1']);
  });

  test('stays within its batch', () => {
    const store = openStoreAtNight();
    const due = toTimestamp('2027-01-05T04:00');
    addCards(
      store,
      createWordIds('overdue', 40).map(wordId => createReviewCard(wordId, { due })),
    );
    store.dispatch(startReview({ isBatch: true }));
    setLocalTime(store, '2027-01-11T04:00');
    expect(finishReview(store)).toHaveLength(30);
  });
});
