// Look-alike questions.
import type { Word } from '../../src/lib/content';
import { buildLookAlikeRound } from '../../src/lib/practice/lookAlike';
import { createSource, createWord, forEachRandomSource, keepOrder } from './sources';

/** Enough for a round by themselves. */
const BASE_WORDS = [
  createWord('人', 'ren2', ['person']),
  createWord('大', 'da4', ['big']),
  createWord('手', 'shou3', ['hand']),
];
const BASE_SETS = ['人入', '大太', '手毛'];

function buildQuestion(
  word: Word,
  sets: string[],
  dictionaryWords: Word[] = [],
  random = keepOrder,
) {
  const source = createSource([word, ...BASE_WORDS], {
    confusableSets: [...sets, ...BASE_SETS].map(id => ({ id, chars: Array.from(id) })),
    findWords: spelling => dictionaryWords.filter(entry => entry.hanzi === spelling),
  });
  return buildLookAlikeRound(source, random)!.find(question => question.word === word);
}

test('the blanked character is the one that has confusables', () => {
  expect(buildQuestion(createWord('自己', 'zi4 ji3', ['oneself']), ['己已巳'])).toMatchObject({
    answer: '己',
    options: ['己', '已', '巳'],
  });
});

test('overlapping sets give at most four distinct options, including the answer', () => {
  forEachRandomSource(random => {
    const { options } = buildQuestion(
      createWord('白', 'bai2', ['white']),
      ['日目白自', '白百自首'],
      [],
      random,
    )!;
    expect(options).toHaveLength(4);
    expect(new Set(options).size).toBe(4);
    expect(options).toContain('白');
  });
});

test('the answer can be at any index', () => {
  const indexes = new Set<number>();
  forEachRandomSource(random => {
    const { options } = buildQuestion(
      createWord('请', 'qing3', ['please']),
      ['请清情晴'],
      [],
      random,
    )!;
    indexes.add(options.indexOf('请'));
  });
  expect([...indexes].sort()).toEqual([0, 1, 2, 3]);
});

test('a character that spells a homophone is not a distractor', () => {
  const homophone = createWord('她们', 'ta1 men5', ['they']);
  const question = buildQuestion(createWord('他们', 'ta1 men5', ['they']), ['他她地'], [homophone]);
  expect(question?.options).toEqual(['他', '地']);
});

test('a word that differs only in a neutral second syllable is a homophone', () => {
  const homophone = createWord('部份', 'bu4 fen4', ['part']);
  const question = buildQuestion(createWord('部分', 'bu4 fen5', ['part']), ['分份公'], [homophone]);
  expect(question?.options).toEqual(['分', '公']);
});

test('a proper noun with the same reading is a homophone', () => {
  const homophone = createWord('清', 'Qing1', ['Qing dynasty']);
  const question = buildQuestion(createWord('青', 'qing1', ['green']), ['青清请'], [homophone]);
  expect(question?.options).toEqual(['青', '请']);
});

test('a character that spells a word with another tone is a distractor', () => {
  const otherWord = createWord('卖', 'mai4', ['to sell']);
  const question = buildQuestion(createWord('买', 'mai3', ['to buy']), ['买卖'], [otherWord]);
  expect(question?.options).toEqual(['买', '卖']);
});

test('a character that occurs twice in the word is not blanked', () => {
  const word = createWord('一心一意', 'yi4 xin1 yi2 yi4', ['wholeheartedly']);
  expect(buildQuestion(word, ['一二', '心必'])?.answer).toBe('心');
});

test('a character that occurs in the gloss is not blanked', () => {
  const word = createWord('点儿', 'dian3 r5', ['erhua variant of 点']);
  expect(buildQuestion(word, ['点占', '儿几'])?.answer).toBe('儿');
});

test.each([
  ['pinyin', createWord('买', '', ['to buy'])],
  ['a gloss', createWord('买', 'mai3', [])],
  ['a confusable character', createWord('茶', 'cha2', ['tea'])],
])('a word without %s is skipped', (_missingPart, word) => {
  expect(buildQuestion(word, ['买卖'])).toBeUndefined();
});

test('a deck without confusable characters gives no round', () => {
  expect(buildLookAlikeRound(createSource(BASE_WORDS), keepOrder)).toBeUndefined();
});
