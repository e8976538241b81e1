// Cards and times for the scheduling and store tests.
import { createNewCard } from '../../src/lib/cards';
import { formatTimestamp, RATINGS, type CardState, type Rating } from '../../src/lib/records';
import { gradeCard } from '../../src/lib/scheduling/grading';

export const [AGAIN, HARD, GOOD, EASY] = RATINGS;

/** Date.parse reads a date and time without an offset as local time. */
export const MONDAY_NOON = Date.parse('2027-01-11T12:00');

export function toTimestamp(localTime: string) {
  return formatTimestamp(Date.parse(localTime));
}

/** By default the card fell due at 04:00 before MONDAY_NOON, after an interval of 10 days. */
export function createReviewCard(wordId: string, fields: Partial<CardState> = {}): CardState {
  return {
    ...createNewCard(wordId, MONDAY_NOON),
    state: 'review',
    due: toTimestamp('2027-01-11T04:00'),
    lastReview: toTimestamp('2027-01-01T12:00'),
    stability: 10,
    difficulty: 5,
    reps: 3,
    ...fields,
  };
}

export function createLearningCard(wordId: string, localDueTime: string) {
  return createReviewCard(wordId, { state: 'learning', step: 1, due: toTimestamp(localDueTime) });
}

export function applyRatings(
  card: CardState,
  ratings: readonly Rating[],
  now = MONDAY_NOON,
  retention = 0.9,
) {
  return ratings.reduce((graded, rating) => gradeCard(graded, rating, now, retention).card, card);
}
