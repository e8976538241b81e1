// The review screen's interval labels and summary figures.
import { MESSAGES } from '../../src/i18n/messages';
import { createNewCard } from '../../src/lib/cards';
import { RATINGS, type Rating } from '../../src/lib/records';
import { gradeCard } from '../../src/lib/scheduling/grading';
import { describeInterval } from '../../src/screens/review/describeInterval';
import { summarizeAnswers } from '../../src/screens/review/summarizeAnswers';
import { AGAIN, EASY, GOOD, HARD, MONDAY_NOON } from './fixtures';

const KNOWN_ANSWER = { log: undefined };

function createAnswer(wordId: string, rating: Rating) {
  const { log } = gradeCard(createNewCard(wordId, MONDAY_NOON), rating, MONDAY_NOON, 0.9);
  return { log: { id: 'log', ...log } };
}

describe('describeInterval', () => {
  test('labels the four grades of a new card', () => {
    const intervals = RATINGS.map(rating => createAnswer('word', rating).log.scheduledDays);
    const labels = intervals.map(days => describeInterval(days, MESSAGES.en));
    expect(labels).toEqual(['1 min', '1 min', '10 min', '6 days']);
  });

  test.each([
    [1, '1 day', '1 día'],
    [364, '364 days', '364 días'],
    [365, '1 year', '1 año'],
    [380, '1 year', '1 año'],
    [548, '1.5 years', '1,5 años'],
    [36_500, '100 years', '100 años'],
  ])('labels %i days as "%s" and "%s"', (days, english, spanish) => {
    expect(describeInterval(days, MESSAGES.en)).toBe(english);
    expect(describeInterval(days, MESSAGES.es)).toBe(spanish);
  });
});

describe('summarizeAnswers', () => {
  test('every grade but Again is correct', () => {
    const answers = [AGAIN, HARD, GOOD, EASY].map(rating => createAnswer(`word${rating}`, rating));
    expect(summarizeAnswers(answers)).toEqual({
      reviewedCount: 4,
      knownCount: 0,
      correctFraction: 0.75,
      missedWordIds: ['word1'],
    });
  });

  test('a word that is missed twice and then recalled is one missed word', () => {
    const answers = [AGAIN, AGAIN, GOOD].map(rating => createAnswer('word', rating));
    expect(summarizeAnswers(answers)).toMatchObject({
      reviewedCount: 1,
      correctFraction: 0,
      missedWordIds: ['word'],
    });
  });

  test('a word marked known is counted apart from the score', () => {
    expect(summarizeAnswers([KNOWN_ANSWER, createAnswer('word', AGAIN)])).toMatchObject({
      reviewedCount: 1,
      knownCount: 1,
      correctFraction: 0,
    });
  });

  test('a review without grades scores 0, not NaN', () => {
    expect(summarizeAnswers([KNOWN_ANSWER]).correctFraction).toBe(0);
  });
});
