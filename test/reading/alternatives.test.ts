// What the sheet offers for a tapped token.
import { findAlternatives, type Alternative } from '../../src/lib/reading/alternatives';
import { segmentText } from '../../src/lib/reading/segment';
import { findTokenAt } from '../../src/lib/reading/sentences';
import { dictionary } from '../content/realContent';
import { ASTRAL_HANZI } from './texts';

function tapText(body: string, tappedText: string) {
  const token = findTokenAt(segmentText(body, dictionary), body.indexOf(tappedText))!;
  return findAlternatives(body, token, spelling => dictionary.findWords(spelling));
}

function listSpellings(alternatives: Alternative[]) {
  return [...new Set(alternatives.map(({ word }) => word.hanzi))];
}

test.each([
  ['都会', ['都', '会']],
  ['说中', ['说', '中']],
])('the characters of %s are offered', (tappedText, expected) => {
  expect(listSpellings(tapText('大家都会说中文', tappedText).characters)).toEqual(expected);
});

test('a word that ends right of the token is offered', () => {
  expect(listSpellings(tapText('大家都会说中文', '说中').overlappingWords)).toEqual(['中文']);
});

test('a word that starts left of the token is offered with its range', () => {
  expect(tapText('他研究生命的起源', '命').overlappingWords).toMatchObject([
    { start: 3, end: 5, word: { hanzi: '生命' } },
  ]);
});

test('a shorter word inside the token is offered', () => {
  expect(listSpellings(tapText('他研究生命', '研究生').overlappingWords)).toEqual(['研究', '生命']);
});

test('还 hái offers huán, whose last sense is the surname', () => {
  const { readings } = tapText('他还没来', '还');
  expect(readings.map(({ word }) => word.id)).toEqual(['还:huan2']);
  expect(readings[0].word.dictionarySenses?.at(-1)).toBe('surname Huan');
});

test('a single character does not offer itself', () => {
  expect(tapText('茶', '茶')).toEqual({ readings: [], characters: [], overlappingWords: [] });
});

test.each(['生，命', '生\n命', '生a命'])('no word spans the gap in %j', body => {
  expect(tapText(body, '命').overlappingWords).toEqual([]);
});

test('a range counts surrogate pairs and invisible characters', () => {
  expect(tapText(`${ASTRAL_HANZI}研究生\u200b命`, '命').overlappingWords).toMatchObject([
    { start: 4, end: 7 },
  ]);
});
