// The daily limit of new cards, also with a wrong clock. The clock starts on Monday, 11 January.
import fc from 'fast-check';

import { recordStudyDay, startReview } from '../../src/store/commands/review';
import { updateSettings } from '../../src/store/commands/settings';
import { createReviewCard, EASY, GOOD, toTimestamp } from '../scheduling/fixtures';
import {
  addCards,
  createWordIds,
  finishReview,
  getCard,
  getQueue,
  gradeShownCard,
  openStoreWithDeck,
  readStoredData,
  relaunchApp,
  resumeAppAt,
  runReview,
  setLocalTime,
  type TestStore,
} from './study';

let store: TestStore;

beforeEach(() => {
  store = openStoreWithDeck(30);
});

test('a limit of 5 shows exactly the first 5 of 30 new cards', () => {
  expect(runReview(store, {}, GOOD)).toEqual(createWordIds('new', 5));
});

test.each([
  ['2027-01-12T03:59:59', 0],
  ['2027-01-12T04:00:00', 5],
  ['2027-02-12T12:00:00', 5],
])('after 5 on Monday, %s has %i new cards', (time, expectedCount) => {
  runReview(store);
  resumeAppAt(store, time);
  expect(getQueue(store).newIds).toHaveLength(expectedCount);
});

test.each([
  [8, 3],
  [2, 0],
])('after 5, changing the limit to %i leaves %i', (dailyNew, expectedCount) => {
  runReview(store);
  store.dispatch(updateSettings({ dailyNew }));
  expect(getQueue(store).newIds).toHaveLength(expectedCount);
});

test('only the first grade of a card counts', () => {
  runReview(store, {}, GOOD);
  runReview(store, { startsEarly: true });
  store.dispatch(updateSettings({ dailyNew: 6 }));
  expect(getQueue(store).newIds).toEqual(['new5']);
});

test('resuming the app again on the same day writes nothing', () => {
  store.dispatch(recordStudyDay());
  runReview(store);
  store.database.beforeWrite = jest.fn();
  resumeAppAt(store, '2027-01-11T18:00');
  expect(store.database.beforeWrite).not.toHaveBeenCalled();
});

describe('a clock set back', () => {
  test('and corrected gives no more new cards and moves no due date', () => {
    runReview(store);
    const { cardStates } = readStoredData(store);
    for (const time of ['2027-01-10T12:00', '2027-01-11T12:30']) {
      resumeAppAt(store, time);
      expect(getQueue(store).newIds).toEqual([]);
      expect(runReview(store)).toEqual([]);
      expect(readStoredData(store).cardStates).toEqual(cardStates);
    }
  });

  test('while the app is closed gives no more new cards', () => {
    runReview(store);
    setLocalTime(store, '2027-01-10T12:00');
    expect(getQueue(relaunchApp(store)).newIds).toEqual([]);
  });

  test('during a review leaves the rest of the allowance', () => {
    store.dispatch(startReview({}));
    gradeShownCard(store, EASY);
    setLocalTime(store, '2027-01-10T12:00');
    expect(finishReview(store)).toEqual(['new1', 'new2', 'new3', 'new4']);
  });

  test('a second time, by fewer days, gives no more new cards', () => {
    runReview(store);
    resumeAppAt(store, '2027-01-08T12:00');
    resumeAppAt(store, '2027-01-11T12:30');
    resumeAppAt(store, '2027-01-10T12:00');
    expect(getQueue(store).newIds).toEqual([]);
  });

  test("before the day's first card spends that day's allowance", () => {
    resumeAppAt(store, '2027-01-10T12:00');
    runReview(store);
    resumeAppAt(store, '2027-01-11T12:30');
    expect(getQueue(store).newIds).toEqual([]);
  });

  test("after an import of the day's new cards gives no more", () => {
    const firstReview = toTimestamp('2027-01-11T09:00');
    addCards(
      store,
      createWordIds('imported', 5).map(wordId => createReviewCard(wordId, { firstReview })),
    );
    resumeAppAt(store, '2027-01-10T12:00');
    expect(getQueue(store).newIds).toEqual([]);
  });

  test("and corrected does not charge the earlier day's cards to today", () => {
    runReview(store);
    resumeAppAt(store, '2027-01-12T12:00');
    resumeAppAt(store, '2027-01-11T12:00');
    resumeAppAt(store, '2027-01-12T12:30');
    expect(getQueue(store).newIds).toHaveLength(5);
  });

  test('and corrected any number of times gives 5 new cards in all', () => {
    const clockChanges = fc.array(
      fc.record({ dayOfMonth: fc.integer({ min: 1, max: 9 }), isStudied: fc.boolean() }),
    );
    fc.assert(
      fc.property(clockChanges, changes => {
        store = openStoreWithDeck(30);
        for (const { dayOfMonth, isStudied } of changes) {
          resumeAppAt(store, `2027-01-0${dayOfMonth}T12:00`);
          if (isStudied) runReview(store);
          resumeAppAt(store, '2027-01-11T12:00');
        }
        runReview(store);
        expect(store.getState().userData.cards.size).toBe(5);
      }),
      { seed: 3, numRuns: 50 },
    );
  });
});

describe('after a review with the clock ten years ahead', () => {
  beforeEach(() => {
    resumeAppAt(store, '2037-01-11T12:00');
    runReview(store);
    resumeAppAt(store, '2027-01-11T12:30');
    resumeAppAt(store, '2027-01-12T12:00');
  });

  test('new cards resume on the day after the correction', () => {
    expect(runReview(store)).toEqual(['new5', 'new6', 'new7', 'new8', 'new9']);
  });

  test('later grades are scheduled by the corrected clock', () => {
    runReview(store);
    expect(getCard(store, 'new5')?.due).toBe(toTimestamp('2027-01-18T04:00'));
  });

  test('the correction moves no due date earlier', () => {
    expect(getQueue(store).nextDueTime).toBe(Date.parse('2037-01-17T04:00'));
  });
});
