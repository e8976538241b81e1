// The words that the learner defines, and how the reader matches them.
import { segmentText } from '../../src/lib/reading/segment';
import { addUserWords } from '../../src/lib/reading/userWordMatcher';
import { createUserWord, findUserWordProblems } from '../../src/lib/userWords';
import { dictionary } from '../content/realContent';
import { ASTRAL_HANZI, splitText } from './texts';

const INPUT = { hanzi: '李小明', pinyin: 'Lǐ Xiǎomíng', gloss: 'a classmate' };

function createWord(hanzi: string) {
  return createUserWord({ ...INPUT, hanzi }, 'en', 0);
}

test.each([
  ['is matched everywhere', '李小明', '李小明，我是李小明', '李小明/，/我/是/李小明'],
  ['loses to a longer dictionary word', '研究', '研究生', '研究生'],
  [
    'can start with a surrogate pair',
    `${ASTRAL_HANZI}田`,
    `${ASTRAL_HANZI}田来`,
    `${ASTRAL_HANZI}田/来`,
  ],
  ['is not matched if it has Latin letters', 'B座', 'B座', 'B/座'],
])('a user word %s', (_description, hanzi, text, expected) => {
  expect(splitText(text, addUserWords(dictionary, [createWord(hanzi)])).join('/')).toBe(expected);
});

test('a user word replaces the dictionary word with its spelling', () => {
  const word = createWord('高兴');
  expect(segmentText('高兴', addUserWords(dictionary, [word]))[0].wordId).toBe(word.id);
});

test('a user word is matched in its traditional spelling', () => {
  const word = { ...createWord('张小龙'), traditional: '張小龍' };
  expect(segmentText('張小龍', addUserWords(dictionary, [word]))[0].wordId).toBe(word.id);
});

test('of two user words with one spelling, the first is matched', () => {
  const words = [createWord('李小明'), createWord('李小明')];
  expect(segmentText('李小明', addUserWords(dictionary, words))[0].wordId).toBe(words[0].id);
});

test('a user word stores numbered pinyin and its gloss in the given language', () => {
  expect(createUserWord({ ...INPUT, gloss: ' compañero ' }, 'es', 0)).toMatchObject({
    pinyin: 'li3 xiao3 ming2',
    glossEn: [],
    glossEs: ['compañero'],
  });
});

test('spaces and invisible characters are removed from a spelling', () => {
  expect(createWord(' 李\u200b小明\u200b ').hanzi).toBe('李小明');
});

test.each([{ pinyin: '' }, { hanzi: ASTRAL_HANZI.repeat(8) }, { hanzi: '李\u200b小明' }])(
  '%j is valid',
  fields => {
    expect(findUserWordProblems({ ...INPUT, ...fields })).toEqual({});
  },
);

test.each([
  ['hanzi', '', 'wordNotHan'],
  ['hanzi', '李ming', 'wordNotHan'],
  ['hanzi', '好'.repeat(9), 'wordNotHan'],
  ['pinyin', 'xyzq', 'pinyinInvalid'],
  ['gloss', ' ', 'glossEmpty'],
])('the %s %j is refused with %s', (field, value, code) => {
  expect(findUserWordProblems({ ...INPUT, [field]: value })).toEqual({ [field]: { code } });
});
