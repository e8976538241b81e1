// The shuffle behind every round.
import { iterateShuffled, shuffleItems } from '../../src/lib/practice/shuffle';
import { forEachRandomSource } from './sources';

test('a shuffle keeps every item exactly once', () => {
  forEachRandomSource(random => {
    expect(shuffleItems([1, 2, 2, 3, 4, 5], random).sort()).toEqual([1, 2, 2, 3, 4, 5]);
  });
});

test('a shuffle can produce every permutation', () => {
  const permutations = new Set<string>();
  forEachRandomSource(random => permutations.add(shuffleItems(['a', 'b', 'c'], random).join('')));
  expect([...permutations].sort()).toEqual(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']);
});

test('taking one of 20,000 items draws one random number', () => {
  const random = jest.fn(() => 0.5);
  const items = Array.from({ length: 20_000 }, (_, index) => index);
  expect(iterateShuffled(items, random).next().value).toBe(10_000);
  expect(random).toHaveBeenCalledTimes(1);
});
