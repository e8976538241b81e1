// The sampling of a deck.
import type { Word } from '../../src/lib/content';
import { MAX_SAMPLED_WORDS, sampleQuestions } from '../../src/lib/practice/round';
import { createSource, createWord, keepOrder } from './sources';

const RULES = {
  countRange: { min: 2, max: 3 },
  createQuestion: (word: Word): string | undefined => word.hanzi,
  getUniqueKeys: (question: string) => [question],
};

function createNumberedSource(wordCount: number) {
  return createSource(
    Array.from({ length: wordCount }, (_, index) => createWord(`词${index}`, 'ci2', [])),
  );
}

test('a round stops at the maximum question count', () => {
  expect(sampleQuestions(createNumberedSource(9), keepOrder, RULES)).toEqual(['词0', '词1', '词2']);
});

test('a deck with the minimum question count gives a short round', () => {
  expect(sampleQuestions(createNumberedSource(2), keepOrder, RULES)).toEqual(['词0', '词1']);
});

test.each([0, 1])('a deck of %i words gives no round', wordCount => {
  expect(sampleQuestions(createNumberedSource(wordCount), keepOrder, RULES)).toBeUndefined();
});

test('a card whose word is no longer in the dictionary is skipped', () => {
  const source = createNumberedSource(2);
  const wordIds = ['removed', ...source.wordIds];
  expect(sampleQuestions({ ...source, wordIds }, keepOrder, RULES)).toEqual(['词0', '词1']);
});

test('a deck of 20,000 suitable words costs one look-up per question', () => {
  const source = createNumberedSource(20_000);
  const getWord = jest.spyOn(source, 'getWord');
  sampleQuestions(source, keepOrder, RULES);
  expect(getWord).toHaveBeenCalledTimes(3);
});

test('a deck of 20,000 unsuitable words costs a bounded number of look-ups', () => {
  const source = createNumberedSource(20_000);
  const getWord = jest.spyOn(source, 'getWord');
  sampleQuestions(source, keepOrder, { ...RULES, createQuestion: () => undefined });
  expect(getWord).toHaveBeenCalledTimes(MAX_SAMPLED_WORDS);
});
