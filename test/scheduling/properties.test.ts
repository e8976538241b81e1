// Properties of grading that hold after any history.
import fc from 'fast-check';

import { RECORD_SCHEMAS } from '../../src/lib/backup/schema';
import { createNewCard } from '../../src/lib/cards';
import { RATINGS, type Rating, type ReviewLog } from '../../src/lib/records';
import { gradeCard } from '../../src/lib/scheduling/grading';
import { replayLogs } from '../../src/lib/scheduling/replay';
import { DAY_MS, MINUTE_MS } from '../../src/lib/scheduling/studyDay';
import { EASY, MONDAY_NOON } from './fixtures';

/** A negative delay is a clock that was set back. */
const delays = fc.oneof(
  fc.integer({ min: 0, max: 20 * MINUTE_MS }),
  fc.integer({ min: -3 * DAY_MS, max: 30 * DAY_MS }),
  fc.integer({ min: 0, max: 3000 * DAY_MS }),
);
const histories = fc.array(fc.record({ rating: fc.constantFrom(...RATINGS), delay: delays }), {
  minLength: 1,
  maxLength: 25,
  size: 'max',
});
const retentions = fc.integer({ min: 80, max: 95 }).map(percentage => percentage / 100);

function applyHistory(history: { rating: Rating; delay: number }[], retention: number) {
  let now = MONDAY_NOON;
  let card = createNewCard('word', now);
  const logs: ReviewLog[] = [];
  for (const { rating, delay } of history) {
    const result = gradeCard(card, rating, now, retention);
    card = result.card;
    logs.push({ id: `log${logs.length}`, ...result.log });
    now += delay;
  }
  return { card, logs, now, retention };
}

function checkAfterAnyHistory(check: (outcome: ReturnType<typeof applyHistory>) => void) {
  fc.assert(
    fc.property(histories, retentions, (history, retention) =>
      check(applyHistory(history, retention)),
    ),
    { seed: 2, numRuns: 200 },
  );
}

test('the intervals are ordered Again <= Hard <= Good <= Easy', () => {
  checkAfterAnyHistory(({ card, now, retention }) => {
    const intervals = RATINGS.map(
      rating => gradeCard(card, rating, now, retention).log.scheduledDays,
    );
    expect(intervals).toEqual([...intervals].sort((first, second) => first - second));
  });
});

test('every grade gives a due time in the future', () => {
  checkAfterAnyHistory(({ card, now, retention }) => {
    for (const rating of RATINGS) {
      expect(Date.parse(gradeCard(card, rating, now, retention).card.due)).toBeGreaterThan(now);
    }
  });
});

test('a review interval is 9 * S * (1 / r - 1), rounded, from 1 to 36,500 days', () => {
  checkAfterAnyHistory(({ card, now, retention }) => {
    const result = gradeCard(card, EASY, now, retention);
    const days = Math.round(9 * result.card.stability * (1 / retention - 1));
    expect(result.log.scheduledDays).toBe(Math.min(Math.max(days, 1), 36_500));
  });
});

test('a review card is due at 04:00 local time', () => {
  checkAfterAnyHistory(({ card, now, retention }) => {
    const { due } = gradeCard(card, EASY, now, retention).card;
    expect(new Date(due).toTimeString()).toMatch(/^04:00:00/);
  });
});

test('a grade with the clock set back counts as given at the time of the last grade', () => {
  checkAfterAnyHistory(({ card, retention }) => {
    const lastReviewTime = Date.parse(card.lastReview!);
    for (const rating of RATINGS) {
      expect(gradeCard(card, rating, lastReviewTime - 40 * DAY_MS, retention)).toEqual(
        gradeCard(card, rating, lastReviewTime, retention),
      );
    }
  });
});

test('the card and its logs are valid backup records', () => {
  checkAfterAnyHistory(({ card, logs }) => {
    expect(RECORD_SCHEMAS.cardStates.parse(card)).toEqual(card);
    expect(logs.map(log => RECORD_SCHEMAS.reviewLogs.parse(log))).toEqual(logs);
  });
});

test('replaying the logs rebuilds the card', () => {
  checkAfterAnyHistory(({ card, logs, retention }) => {
    expect(replayLogs(logs, retention)).toEqual([card]);
  });
});
