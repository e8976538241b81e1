/**
 * A year of daily study with daylight saving time, two journeys, a month away and a wrong clock.
 * @jest-environment ./test/scheduling/timeZoneEnvironment.ts
 */
import { groupBy } from '../../src/lib/collections';
import { selectDeckWordIds } from '../../src/store/selectors/decks';
import { DAILY_NEW, DECK_IDS, simulateYear, type Session } from './simulateYear';
import { readStoredData, type TestStore } from './study';

let store: TestStore;
let sessions: Session[];

function listGrades() {
  return sessions.flatMap(session => session.grades);
}

function listNewIds({ grades }: Session) {
  return grades.filter(grade => grade.isNew).map(grade => grade.wordId);
}

beforeAll(() => {
  ({ store, sessions } = simulateYear());
});

test('each card is queued from the day on which its interval ends, and not before', () => {
  for (const { dayIndex, queue, expectedDueIds } of sessions) {
    const dueIds = [...queue.dueStepIds, ...queue.dueReviewIds].sort();
    expect({ dayIndex, dueIds }).toEqual({ dayIndex, dueIds: [...expectedDueIds].sort() });
  }
});

test('each word is new once, in deck order', () => {
  const newIds = sessions.flatMap(listNewIds);
  const deckWordIds = DECK_IDS.flatMap(deckId => selectDeckWordIds(store.getState(), deckId));
  expect(newIds).toEqual(deckWordIds.slice(0, newIds.length));
});

test('each day of study has exactly the daily limit of new cards', () => {
  for (const [dayIndex, daySessions] of groupBy(sessions, session => session.dayIndex)) {
    const newCount = daySessions.flatMap(listNewIds).length;
    expect({ dayIndex, newCount }).toEqual({ dayIndex, newCount: DAILY_NEW });
  }
});

test('a full review shows exactly the cards that Today counted', () => {
  for (const { dayIndex, queue, grades } of sessions.filter(session => !session.isBatch)) {
    const shownIds = [...new Set(grades.map(grade => grade.wordId))];
    const countedIds = [...queue.dueStepIds, ...queue.dueReviewIds, ...queue.newIds];
    expect({ dayIndex, shownIds }).toEqual({ dayIndex, shownIds: countedIds });
  }
});

test('the buttons always show Hard <= Good <= Easy', () => {
  const misorderedGrades = listGrades().filter(
    ({ intervals: [, hard, good, easy] }) => hard > good || good > easy,
  );
  expect(misorderedGrades).toEqual([]);
});

test("the stored interval is always the button's", () => {
  expect(listGrades().filter(grade => grade.scheduledDays !== grade.labelledDays)).toEqual([]);
});

test('every card is stored with all of its grades', () => {
  const gradesByWord = groupBy(listGrades(), grade => grade.wordId);
  const expectedReps = [...gradesByWord].map(([wordId, grades]) => [wordId, grades.length]);
  const storedReps = readStoredData(store).cardStates.map(card => [card.wordId, card.reps]);
  expect(Object.fromEntries(storedReps)).toEqual(Object.fromEntries(expectedReps));
});

test('the log holds every grade that was not undone', () => {
  const loggedIds = readStoredData(store).reviewLogs.map(log => log.wordId);
  expect(loggedIds).toEqual(listGrades().map(grade => grade.wordId));
});
