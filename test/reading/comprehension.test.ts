// The comprehension percentage and the words to learn.
import { createNewCard } from '../../src/lib/cards';
import {
  countWords,
  findWordsToLearn,
  roundComprehension,
} from '../../src/lib/reading/comprehension';
import { segmentText } from '../../src/lib/reading/segment';
import { setKnown } from '../../src/store/commands/cards';
import { markRestKnown } from '../../src/store/commands/readings';
import { commitChanges } from '../../src/store/commands/storage';
import { selectComprehension } from '../../src/store/selectors/readings';
import { selectMatcher } from '../../src/store/selectors/words';
import { openStore } from '../support/openStore';

function openText(text: string) {
  const { dispatch, getState } = openStore();
  const wordCounts = countWords(segmentText(text, selectMatcher(getState())));
  return { dispatch, wordCounts, getPercentage: () => selectComprehension(getState(), wordCounts) };
}

test('every occurrence of a han token counts, and no other token does', () => {
  const { dispatch, getPercentage } = openText('茶，茶，茶 and 3 水。');
  dispatch(setKnown(['茶:cha2'], true));
  expect(getPercentage()).toBe(75);
});

test('a known word counts in its traditional spelling', () => {
  const { dispatch, getPercentage } = openText('我喜歡喝茶。');
  dispatch(setKnown(['喜欢:xi3huan5'], true));
  expect(getPercentage()).toBe(25);
});

test.each([
  ['learning', 0],
  ['relearning', 0],
  ['review', 100],
] as const)('a card in the %s state gives %i', (state, expected) => {
  const { dispatch, getPercentage } = openText('茶');
  dispatch(commitChanges({ put: { cards: [{ ...createNewCard('茶:cha2', 0), state, reps: 2 }] } }));
  expect(getPercentage()).toBe(expected);
});

test('a text without hanzi has no percentage', () => {
  expect(openText('Hello, 123').getPercentage()).toBeNull();
});

test('marking the rest known gives 100, also with a hanzi that has no entry', () => {
  const { dispatch, wordCounts, getPercentage } = openText('我喜欢\u{20bb7}');
  dispatch(markRestKnown(wordCounts));
  expect(getPercentage()).toBe(100);
});

test('the undo of marking the rest keeps the words that were known before', () => {
  const { dispatch, wordCounts, getPercentage } = openText('我喜欢喝茶');
  dispatch(setKnown(['我:wo3'], true));
  dispatch(setKnown(dispatch(markRestKnown(wordCounts)), false));
  expect(getPercentage()).toBe(25);
});

test.each([
  [0, 0],
  [66.7, 67],
  [99.99, 99],
  [100, 100],
])('%d is shown as %i', (percentage, expected) => {
  expect(roundComprehension(percentage)).toBe(expected);
});

describe('words to learn', () => {
  const WORD_COUNTS = Object.entries({ a: 2, b: 10, c: 80, d: 2, e: 5, f: 1 });

  test('are ordered by count, then by first occurrence', () => {
    const { counts } = findWordsToLearn(WORD_COUNTS, cardId => cardId === 'c');
    expect(counts.map(([cardId]) => cardId)).toEqual(['b', 'e', 'a', 'd', 'f']);
  });

  test.each([
    [[], 3],
    [['c'], 2],
    [['b', 'c', 'e'], 0],
  ])('with %j known, %i bring the text to 95%%', (knownIds: string[], expected) => {
    const { neededCount } = findWordsToLearn(WORD_COUNTS, cardId => knownIds.includes(cardId));
    expect(neededCount).toBe(expected);
  });

  test('a text without hanzi has none', () => {
    expect(findWordsToLearn([], () => false)).toEqual({ counts: [], neededCount: 0 });
  });
});
