// Everyday searches on the real content.
import { SEARCH_PAGE_SIZE, selectVocabulary } from '../../src/store/selectors/vocabulary';
import { dictionary, loadAsset } from '../content/realContent';
import { openStore } from '../support/openStore';

const state = openStore({ loadAsset }).getState();

function searchWords(query: string) {
  const wordIds = selectVocabulary(state, { query, limit: SEARCH_PAGE_SIZE });
  return wordIds.map(wordId => dictionary.getWord(wordId)!);
}

function searchSpellings(query: string) {
  return searchWords(query).map(word => word.hanzi);
}

const QUERIES_BY_FIRST_RESULT = {
  绿色: ['lvse', 'lüse', 'lu:4se4', 'luse', 'lǜsè', 'LV4 SE4', 'ｌｖｓｅ', '綠色'],
  明天: ['manana', 'MAÑANA', 'tomorrow', 'mingtian'],
  学: ['学', '學'],
  中文: ['中\u2f42', ' 中文。'],
  喜欢: ['xi3huan5', 'xi3huan1', 'xǐhuān', 'gustar'],
  谢谢: ['xie4xie4', 'thanks', 'thank you', 'gracias'],
  一下: ['yi1xia4', 'yi2xia4'],
  不客气: ['bu4 ke4 qi5', 'búkèqi'],
  哪儿: ['nar', 'naer', 'nar3', 'nǎr'],
  中国: ['zhongg', 'China'],
  吃: ['eat', 'to eat', 'comer'],
  猫: ['cat', 'a cat', 'gato', 'el gato'],
  茶: ['tea', 'té'],
  水: ['water', 'agua'],
  朋友: ['friend', 'amigo', 'pengy'],
  电脑: ['computer', 'comput'],
  为什么: ['why', '¿por qué?'],
  北京: ['北京'],
  西安: ["xi'an"],
  T恤: ['T恤', 't恤'],
  卡拉OK: ['卡拉ok'],
  AA制: ['AA制'],
};

describe.each(Object.entries(QUERIES_BY_FIRST_RESULT))('%s', (expected, queries) => {
  test.each(queries)('is the first result of %j', query => {
    expect(searchSpellings(query)[0]).toBe(expected);
  });
});

test('fangan finds 方案 and 反感', () => {
  expect(searchSpellings('fangan').slice(0, 2)).toEqual(['方案', '反感']);
});

test.each(["fang'an", 'fang’an'])('%s finds 方案 alone', query => {
  expect(searchSpellings(query)).toEqual(['方案']);
});

test('a typed tone excludes the other tones', () => {
  expect(searchWords('mai3').filter(word => !/^mai3/i.test(word.pinyin))).toEqual([]);
});

test('a query that is both pinyin and English finds both words first', () => {
  expect(searchSpellings('you').slice(0, 2).sort()).toEqual(['你', '有']);
});

test.each([
  ['a whole reading', 'a longer one', 'peng', '碰', '朋友'],
  ['a common word’s later gloss', 'a rare word’s first', 'go', '走', '围棋'],
  ['a whole gloss', 'a word of a gloss', 'computer', '计算机', '开机'],
  ['a common dictionary word', 'a rare one', "xi'an", '西安', '锡安'],
])('%s ranks above %s', (_first, _second, query, ...expected) => {
  expect(searchSpellings(query).filter(hanzi => expected.includes(hanzi))).toEqual(expected);
});

test.each(['茶', 'panda', 'beijing', 'yidian'])(
  'dictionary words follow the built-in ones for %s',
  query => {
    const sources = searchWords(query).map(word => word.source);
    expect(sources.indexOf('cedict')).toBe(sources.lastIndexOf('builtin') + 1);
  },
);

test('a built-in word is found by a dictionary sense that its glosses omit', () => {
  expect(searchSpellings('fond')).toContain('喜欢');
});

test('notes that mention a name do not displace the name itself', () => {
  expect(searchSpellings('beijing').slice(0, 5)).toContain('北京');
});

test.each(['xyzq', '!!!', '(', '.*', '\\', '😀', '__proto__ x', '茶'.repeat(5000)])(
  'query %# of the unmatched ones finds nothing',
  query => {
    expect(searchSpellings(query)).toEqual([]);
  },
);
