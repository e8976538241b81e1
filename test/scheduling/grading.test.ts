// Steps, counters, due dates and logs of a grade.
import { createNewCard } from '../../src/lib/cards';
import { gradeCard, getRetrievability } from '../../src/lib/scheduling/grading';
import { DAY_MS, MINUTE_MS } from '../../src/lib/scheduling/studyDay';
import {
  AGAIN,
  applyRatings,
  createReviewCard,
  EASY,
  GOOD,
  HARD,
  MONDAY_NOON,
  toTimestamp,
} from './fixtures';

const newCard = createNewCard('word', MONDAY_NOON);
const reviewCard = createReviewCard('word');

describe.each([
  { name: 'a new card', card: newCard, state: 'learning' },
  { name: 'the first learning step', card: applyRatings(newCard, [AGAIN]), state: 'learning' },
  {
    name: 'the first relearning step',
    card: applyRatings(reviewCard, [AGAIN]),
    state: 'relearning',
  },
])('$name', ({ card, state }) => {
  test.each([
    { grade: 'Again', rating: AGAIN, due: '2027-01-11T12:01' },
    { grade: 'Hard', rating: HARD, due: '2027-01-11T12:01' },
    { grade: 'Good', rating: GOOD, due: '2027-01-11T12:10' },
  ])('$grade at noon is due at $due', ({ rating, due }) => {
    expect(applyRatings(card, [rating])).toMatchObject({ state, due: toTimestamp(due) });
  });

  test('Easy goes to review', () => {
    expect(applyRatings(card, [EASY]).state).toBe('review');
  });
});

describe.each([
  { card: applyRatings(newCard, [GOOD]), state: 'learning' },
  { card: applyRatings(reviewCard, [AGAIN, GOOD]), state: 'relearning' },
])('the second $state step', ({ card, state }) => {
  test.each([
    { grade: 'Again', rating: AGAIN, due: '2027-01-11T12:01' },
    { grade: 'Hard', rating: HARD, due: '2027-01-11T12:10' },
  ])('$grade at noon is due at $due', ({ rating, due }) => {
    expect(applyRatings(card, [rating])).toMatchObject({ state, due: toTimestamp(due) });
  });

  test.each([GOOD, EASY])('rating %i goes to review', rating => {
    expect(applyRatings(card, [rating])).toMatchObject({ state: 'review', step: undefined });
  });

  test.each([AGAIN, HARD, GOOD, EASY])('rating %i keeps stability and difficulty', rating => {
    const { stability, difficulty } = card;
    expect(applyRatings(card, [rating], MONDAY_NOON + 5 * DAY_MS)).toMatchObject({
      stability,
      difficulty,
    });
  });
});

describe('counters', () => {
  test('reps counts every grade', () => {
    expect(applyRatings(newCard, [AGAIN, HARD, GOOD, GOOD, EASY]).reps).toBe(5);
  });

  test('Again in learning is no lapse', () => {
    expect(applyRatings(newCard, [AGAIN, AGAIN]).lapses).toBe(0);
  });

  test('Again in review is one lapse, however often relearning repeats it', () => {
    expect(applyRatings(reviewCard, [AGAIN, AGAIN, AGAIN]).lapses).toBe(1);
  });

  test('firstReview stays at the time of the first grade', () => {
    const card = applyRatings(applyRatings(newCard, [GOOD]), [GOOD], MONDAY_NOON + DAY_MS);
    expect(card.firstReview).toBe(toTimestamp('2027-01-11T12:00'));
  });
});

describe('elapsed time', () => {
  const eveningCard = createReviewCard('word', { lastReview: toTimestamp('2027-01-10T22:00') });
  const gradeAt = (localTime: string) => gradeCard(eveningCard, GOOD, Date.parse(localTime), 0.9);

  test('the model counts no day before 04:00', () => {
    expect(gradeAt('2027-01-11T03:59:59').card.stability).toBe(eveningCard.stability);
  });

  test('the model counts one day throughout the next study day', () => {
    const { stability } = gradeAt('2027-01-11T04:00').card;
    expect(stability).toBeGreaterThan(eveningCard.stability);
    expect(gradeAt('2027-01-12T03:59:59').card.stability).toBe(stability);
  });

  test('the log stores exact days', () => {
    expect(gradeAt('2027-01-11T04:00').log.elapsedDays).toBe(0.25);
  });
});

test('the log of a step has a fraction of a day as its interval', () => {
  expect(gradeCard(newCard, GOOD, MONDAY_NOON, 0.9).log).toEqual({
    wordId: 'word',
    rating: GOOD,
    reviewedAt: toTimestamp('2027-01-11T12:00'),
    elapsedDays: 0,
    scheduledDays: (10 * MINUTE_MS) / DAY_MS,
  });
});

test.each([
  ['2027-01-11T03:59:59', '2027-01-16T04:00+01:00'],
  ['2027-01-11T04:00:00', '2027-01-17T04:00+01:00'],
  ['2027-03-25T23:30:00', '2027-03-31T04:00+02:00'],
  ['2027-10-28T04:30:00', '2027-11-03T04:00+01:00'],
])('an interval of 6 days from %s ends at %s', (gradedAt, due) => {
  expect(applyRatings(newCard, [EASY], Date.parse(gradedAt)).due).toBe(toTimestamp(due));
});

test('a grade keeps the star and the note', () => {
  const fields = { starred: true, note: 'from the menu' };
  expect(applyRatings({ ...reviewCard, ...fields }, [AGAIN])).toMatchObject(fields);
});

test('predicted recall is 0.9 after as many days as the stability', () => {
  expect(getRetrievability(reviewCard, MONDAY_NOON)).toBe(0.9);
});

describe('an imported card', () => {
  test.each([
    { rating: AGAIN, minutes: 1, state: 'learning' },
    { rating: GOOD, minutes: 10, state: 'review' },
  ])('with no step and a delay of $minutes min is in $state after Good', ({ rating, state }) => {
    const card = { ...applyRatings(newCard, [rating]), step: undefined };
    expect(applyRatings(card, [GOOD]).state).toBe(state);
  });

  test('without lastReview gets the interval of its stability', () => {
    const card = createReviewCard('word', { lastReview: undefined });
    expect(applyRatings(card, [GOOD]).due).toBe(toTimestamp('2027-01-21T04:00'));
  });

  test('with a stability of 0 gets the shortest interval', () => {
    const card = createReviewCard('word', { stability: 0 });
    expect(applyRatings(card, [HARD]).due).toBe(toTimestamp('2027-01-12T04:00'));
  });
});
