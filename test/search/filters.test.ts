// The vocabulary's filters, paging and user words, on the fixture.
import { getWordIdSpelling } from '../../src/lib/ids';
import { defineUserWord, setStarred } from '../../src/store/commands/cards';
import { selectVocabulary, type VocabularyFilter } from '../../src/store/selectors/vocabulary';
import { openStore } from '../support/openStore';

function openVocabulary() {
  const { dispatch, getState } = openStore();
  const listIds = (filter: Partial<VocabularyFilter>) =>
    selectVocabulary(getState(), { query: '', limit: 50, ...filter });
  return { dispatch, listIds };
}

test.each<[Partial<VocabularyFilter>, string]>([
  [{ query: ' ', limit: 2 }, '我 你 喜欢 喝 茶 水 学习 朋友 还 绿色 还'],
  [{ level: 2 }, '还 绿色'],
  [{ categoryId: 'food' }, '喝 茶 水'],
  [{ categoryId: 'food', level: 2 }, ''],
  [{ query: 'h' }, '喝 还 还 很 好 欢 会 画蛇添足'],
  [{ query: 'h', limit: 2 }, '喝 还'],
  [{ query: 'h', level: 3, limit: 1 }, '还'],
])('the filter %j lists %j', (filter, expected) => {
  expect(openVocabulary().listIds(filter).map(getWordIdSpelling).join(' ')).toBe(expected);
});

test('the starred list holds dictionary words, but no word that has gone', () => {
  const { dispatch, listIds } = openVocabulary();
  for (const wordId of ['茶:cha2', '猫:mao1', '无:wu2']) dispatch(setStarred(wordId, true));
  expect([...listIds({ isStarred: true })].sort()).toEqual(['猫:mao1', '茶:cha2']);
});

test('a search can be limited to starred words', () => {
  const { dispatch, listIds } = openVocabulary();
  dispatch(setStarred('好:hao3', true));
  expect(listIds({ query: 'h', isStarred: true })).toEqual(['好:hao3']);
});

test.each(['李小明', '小明', 'lixiaoming', 'li3 xiao3', 'classmate'])(
  'a user word is found by %s',
  query => {
    const { dispatch, listIds } = openVocabulary();
    const word = dispatch(
      defineUserWord({ hanzi: '李小明', pinyin: 'lǐ xiǎomíng', gloss: 'my classmate' }),
    );
    expect(listIds({ query })).toEqual([word.id]);
  },
);
