// Stability, difficulty and intervals against an independent implementation of FSRS-4.
import { createNewCard, isOnStep } from '../../src/lib/cards';
import { gradeCard } from '../../src/lib/scheduling/grading';
import { GOOD, MONDAY_NOON } from './fixtures';
import { REFERENCE_HISTORIES, RETENTIONS, type ReferenceReview } from './referenceHistories';

/** The reference has no steps, so each grade is followed by Good until the card is in review. */
function replayHistory(history: ReferenceReview[], retention: number) {
  const date = new Date(MONDAY_NOON);
  let card = createNewCard('word', MONDAY_NOON);
  return history.map(([rating, elapsedDays]) => {
    date.setDate(date.getDate() + elapsedDays);
    let result = gradeCard(card, rating, date.getTime(), retention);
    while (isOnStep(result.card)) result = gradeCard(result.card, GOOD, date.getTime(), retention);
    card = result.card;
    return result;
  });
}

describe.each(Object.entries(REFERENCE_HISTORIES))('%s', (_name, history) => {
  test.each(RETENTIONS)('stability and difficulty match at retention %f', retention => {
    const results = replayHistory(history, retention);
    history.forEach(([, , stability, difficulty], index) => {
      expect(results[index].card.stability / stability).toBeCloseTo(1, 6);
      expect(results[index].card.difficulty / difficulty).toBeCloseTo(1, 6);
    });
  });

  test.each(RETENTIONS)('the intervals match at retention %f', retention => {
    const expected = history.map(([, , , , intervals]) => intervals[RETENTIONS.indexOf(retention)]);
    expect(replayHistory(history, retention).map(({ log }) => log.scheduledDays)).toEqual(expected);
  });
});
