// Which cards count as understood.
import { isUnderstood } from '../../src/lib/cards';
import { createReviewCard } from './fixtures';

test.each([
  [{ state: 'review', reps: 1 }, true],
  [{ state: 'review', reps: 0 }, false],
  [{ state: 'learning' }, false],
  [{ state: 'relearning' }, false],
  [{ state: 'new', reps: 0 }, false],
  [{ state: 'new', reps: 0, known: true }, true],
] as const)('isUnderstood of a card with %j is %s', (fields, expected) => {
  expect(isUnderstood(createReviewCard('word', fields))).toBe(expected);
});

test('a word without a card is not understood', () => {
  expect(isUnderstood(undefined)).toBe(false);
});
