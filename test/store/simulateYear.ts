// A year of study on the real content, through the store's commands. It records what it observes,
// and keeps its own due days as an oracle that is independent of the queue.
import fc from 'fast-check';

import { RATINGS } from '../../src/lib/records';
import { gradeCard } from '../../src/lib/scheduling/grading';
import type { StudyQueue } from '../../src/lib/scheduling/queue';
import { getOrCreateCard } from '../../src/store/commands/cards';
import { setDeckStarted } from '../../src/store/commands/decks';
import {
  continueReview,
  recordStudyDay,
  startReview,
  undoLastAnswer,
} from '../../src/store/commands/review';
import { updateSettings } from '../../src/store/commands/settings';
import { createGeneratedAssetLoader } from '../../tools/content/generated';
import { AGAIN, EASY, GOOD, HARD } from '../scheduling/fixtures';
import { openStore } from '../support/openStore';
import { getCursor, getQueue, gradeShownCard, relaunchApp, type TestStore } from './study';

export const DAILY_NEW = 3;
export const DECK_IDS = ['hsk-1', 'hsk-2', 'hsk-3', 'hsk-4'];
const RETENTION = 0.9;
const ANSWER_DURATION_MS = 8000;
const UNDO_INTERVAL = 17;
const RELAUNCH_INTERVAL_DAYS = 20;
/** Hours after the date's midnight: 25 is 01:00 on the next date and in the same study day. */
const SESSION_HOURS = [21, 7, 13, 25, 9, 19];
const WEIGHTED_RATINGS = [AGAIN, HARD, GOOD, GOOD, GOOD, GOOD, GOOD, GOOD, EASY, EASY];
/** By day index: the clock's error in days in each of that day's sessions. */
const CLOCK_ERRORS: Record<number, number[]> = {
  60: [0, -1, 0],
  211: [0, -9, 0, -4, 0],
  320: [0, 3650, 0],
};

interface Grade {
  wordId: string;
  isNew: boolean;
  /** The intervals on the four buttons. */
  intervals: number[];
  labelledDays: number;
  scheduledDays: number;
}

export interface Session {
  /** Days since 1 January 2027, whatever the clock shows. */
  dayIndex: number;
  isBatch: boolean;
  queue: StudyQueue;
  expectedDueIds: string[];
  grades: Grade[];
}

function getTimeZone(dayIndex: number) {
  if (dayIndex >= 104 && dayIndex < 122) return 'Asia/Shanghai';
  if (dayIndex >= 248 && dayIndex < 263) return 'America/Los_Angeles';
  return 'Europe/Madrid';
}

function listStudiedDayIndexes() {
  const dayIndexes = Array.from({ length: 365 }, (_, index) => index);
  return dayIndexes.filter(dayIndex => dayIndex < 180 || dayIndex > 210);
}

/** Grades until no card is left on a step, so that the next session starts with reviews only. */
function studySession(store: TestStore, isBatch: boolean, seed: number) {
  const ratings = fc.sample(fc.noBias(fc.constantFrom(...WEIGHTED_RATINGS)), { seed, numRuns: 97 });
  const grades: Grade[] = [];
  store.dispatch(startReview({ isBatch }));
  while (getCursor(store).currentId !== undefined) {
    store.clock.time += ANSWER_DURATION_MS;
    const now = store.clock.time;
    const card = getOrCreateCard(store.getState(), getCursor(store).currentId!, now);
    const intervals = RATINGS.map(
      rating => gradeCard(card, rating, now, RETENTION).log.scheduledDays,
    );
    if (grades.length % UNDO_INTERVAL === 0) {
      gradeShownCard(store, AGAIN);
      store.dispatch(undoLastAnswer());
    }
    // Going on from a batch would start the next batch, so a batch must leave no step.
    const rating = isBatch ? GOOD : ratings[grades.length % ratings.length];
    gradeShownCard(store, rating);
    grades.push({
      wordId: card.wordId,
      isNew: card.state === 'new',
      intervals,
      labelledDays: intervals[RATINGS.indexOf(rating)],
      scheduledDays: store.getState().review!.answers.at(-1)!.log!.scheduledDays,
    });
    const hasReachedSummary = getCursor(store).currentId === undefined;
    if (hasReachedSummary && !isBatch) store.dispatch(continueReview());
  }
  return grades;
}

export function simulateYear() {
  let store = openStore({ loadAsset: createGeneratedAssetLoader() });
  store.dispatch(updateSettings({ dailyNew: DAILY_NEW, retention: RETENTION }));
  DECK_IDS.forEach(deckId => store.dispatch(setDeckStarted(deckId, true)));
  const dueDays = new Map<string, number>();
  const sessions: Session[] = [];

  for (const dayIndex of listStudiedDayIndexes()) {
    setTimeZone(getTimeZone(dayIndex));
    if (dayIndex % RELAUNCH_INTERVAL_DAYS === 0) {
      store = relaunchApp(store);
      store.repository.compactIfNeeded();
    }
    for (const clockError of CLOCK_ERRORS[dayIndex] ?? [0]) {
      const clockDay = dayIndex + clockError;
      const hour = SESSION_HOURS[dayIndex % SESSION_HOURS.length];
      store.clock.time = new Date(2027, 0, 1 + clockDay, hour).getTime();
      store.dispatch(recordStudyDay());
      // With the clock far ahead every card is due, and the learner takes the batch on offer.
      const isBatch = clockError > 0;
      const queue = getQueue(store);
      const expectedDueIds = [...dueDays.keys()].filter(wordId => dueDays.get(wordId)! <= clockDay);
      const grades = studySession(store, isBatch, dayIndex);
      grades.forEach(grade => dueDays.set(grade.wordId, clockDay + grade.scheduledDays));
      sessions.push({ dayIndex, isBatch, queue, expectedDueIds, grades });
    }
  }
  return { store, sessions };
}
