// Applies a grade to a card. The memory model is FSRS-4; the learning steps are ours.
import { FSRS4_MODEL_BOUNDS, FSRS4Algorithm } from 'ts-fsrs/models/fsrs-4';

import { MAX_INTERVAL_DAYS } from '../limits';
import { formatTimestamp, type CardState, type Rating, type ReviewLog } from '../records';
import { DAY_MS, getStudyDay, getStudyDayStart, getUtcOffset, MINUTE_MS } from './studyDay';

export const AGAIN = 1;
const HARD = 2;
export const GOOD = 3;

export const STEP_MINUTES = [1, 10];
const FSRS_WEIGHTS = [
  0.4, 0.6, 2.4, 5.8, 4.93, 0.94, 0.86, 0.01, 1.49, 0.14, 0.94, 2.18, 0.05, 0.34, 1.26, 0.29, 2.61,
];
// The interval is capped, not the stability: at retention 0.95 a capped stability would shorten it.
const model = new FSRS4Algorithm(FSRS_WEIGHTS, { ...FSRS4_MODEL_BOUNDS, sMax: Number.MAX_VALUE });

export interface GradeResult {
  card: CardState;
  log: Omit<ReviewLog, 'id'>;
}

type Memory = Pick<CardState, 'stability' | 'difficulty'>;

/** An imported card may hold values below the model's bounds, on which the model throws. */
function getMemory(card: CardState): Memory {
  return {
    stability: Math.max(card.stability, FSRS4_MODEL_BOUNDS.sMin),
    difficulty: Math.max(card.difficulty, FSRS4_MODEL_BOUNDS.dMin),
  };
}

function getLastReviewTime(card: CardState, fallback: number): number {
  return card.lastReview === undefined ? fallback : Date.parse(card.lastReview);
}

/** Returns the predicted probability that the learner recalls `card` at `now`. */
export function getRetrievability(card: CardState, now: number): number {
  const elapsedDays = Math.max(0, now - getLastReviewTime(card, now)) / DAY_MS;
  return model.forgetting_curve(elapsedDays, getMemory(card).stability);
}

function getNextMemory(card: CardState, rating: Rating, elapsedStudyDays: number): Memory {
  if (card.state === 'new') return model.next_state(null, 0, rating);
  if (card.state === 'review') return model.next_state(getMemory(card), elapsedStudyDays, rating);
  return getMemory(card);
}

/** A backup with only the specification's fields has no `step`; the card's delay implies it. */
function getCurrentStep(card: CardState): number {
  if (card.state === 'new') return 0;
  const due = Date.parse(card.due);
  return card.step ?? (due - getLastReviewTime(card, due) >= STEP_MINUTES[1] * MINUTE_MS ? 1 : 0);
}

/** Returns undefined if the grade leaves the card in the review state. */
function getNextStep(card: CardState, rating: Rating): number | undefined {
  if (rating === AGAIN) return 0;
  if (card.state === 'review') return undefined;
  const step = getCurrentStep(card);
  if (rating === HARD) return step;
  return rating === GOOD && step + 1 < STEP_MINUTES.length ? step + 1 : undefined;
}

type Schedule = Pick<CardState, 'state' | 'due' | 'step' | 'dueUtcOffset'> & {
  scheduledDays: number;
};

function scheduleStep(card: CardState, step: number, time: number): Schedule {
  const delay = STEP_MINUTES[step] * MINUTE_MS;
  return {
    state: card.state === 'new' || card.state === 'learning' ? 'learning' : 'relearning',
    due: formatTimestamp(time + delay),
    step,
    dueUtcOffset: undefined,
    scheduledDays: delay / DAY_MS,
  };
}

function scheduleReview(stability: number, retention: number, time: number): Schedule {
  const scheduledDays = Math.min(model.next_interval(stability, retention), MAX_INTERVAL_DAYS);
  const due = getStudyDayStart(getStudyDay(time) + scheduledDays);
  return {
    state: 'review',
    due: formatTimestamp(due),
    step: undefined,
    dueUtcOffset: getUtcOffset(due),
    scheduledDays,
  };
}

/** Both the grade buttons' labels and the stored result come from this function. */
export function gradeCard(
  card: CardState,
  rating: Rating,
  now: number,
  retention: number,
): GradeResult {
  const lastReviewTime = getLastReviewTime(card, now);
  // A clock that was set back must not date this grade, and so its due date, before the last one.
  const time = Math.max(now, lastReviewTime);
  const reviewedAt = formatTimestamp(time);
  const memory = getNextMemory(card, rating, getStudyDay(time) - getStudyDay(lastReviewTime));
  const step = getNextStep(card, rating);
  const { scheduledDays, ...schedule } =
    step === undefined
      ? scheduleReview(memory.stability, retention, time)
      : scheduleStep(card, step, time);
  return {
    card: {
      ...card,
      ...memory,
      ...schedule,
      reps: card.reps + 1,
      lapses: card.lapses + (card.state === 'review' && rating === AGAIN ? 1 : 0),
      lastReview: reviewedAt,
      firstReview: card.state === 'new' ? reviewedAt : card.firstReview,
    },
    log: {
      wordId: card.wordId,
      rating,
      reviewedAt,
      elapsedDays: (time - lastReviewTime) / DAY_MS,
      scheduledDays,
    },
  };
}
