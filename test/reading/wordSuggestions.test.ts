// The suggestions of the form that defines a word.
import { createUserWord } from '../../src/lib/userWords';
import { findOverlappingRange, suggestUserWords } from '../../src/screens/reader/wordSuggestions';
import { dictionary } from '../content/realContent';
import { ASTRAL_HANZI } from './texts';

function suggestWords(body: string, start: number, end: number) {
  return suggestUserWords(body, { start, end }, spelling => dictionary.findWords(spelling));
}

test('the token comes first, then the other spellings of up to 4 characters', () => {
  const spellings = suggestWords('高兴华来了吗', 0, 2).map(({ hanzi }) => hanzi);
  expect(spellings).toEqual(['高兴', '高', '高兴华', '高兴华来']);
});

test('suggestions end at punctuation and carry the pinyin of their characters', () => {
  expect(suggestWords('叫林安，好', 1, 2)).toEqual([
    { hanzi: '林', pinyin: 'lín', gloss: '' },
    { hanzi: '林安', pinyin: "lín'ān", gloss: '' },
  ]);
});

test('a hanzi without an entry is suggested without pinyin', () => {
  expect(suggestWords(ASTRAL_HANZI, 0, 2)).toEqual([
    { hanzi: ASTRAL_HANZI, pinyin: '', gloss: '' },
  ]);
});

test('an existing user word is suggested as it was defined', () => {
  const input = { hanzi: '乐', pinyin: 'yuè', gloss: 'my teacher' };
  const word = createUserWord(input, 'en', 0);
  expect(suggestUserWords('乐', { start: 0, end: 1 }, () => [word])).toEqual([input]);
});

test.each([
  [4, { start: 3, end: 5 }],
  [3, { start: 3, end: 5 }],
  [2, undefined],
])('in 林安和林安, the 林安 that overlaps offset %i is %j', (start, expected) => {
  expect(findOverlappingRange('林安和林安', { start, end: start + 1 }, '林安')).toEqual(expected);
});
