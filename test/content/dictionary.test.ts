// The built words: ids, traditional forms and CC-CEDICT's senses as plain text.
import { dictionary, listAllWords } from './realContent';

const words = listAllWords();
const allSenses = words.flatMap(word => word.dictionarySenses ?? word.glossEn);

function getSenses(wordId: string) {
  const word = dictionary.getWord(wordId)!;
  return word.dictionarySenses ?? word.glossEn;
}

// Cards and backups store these ids, so a change here loses a learner's progress.
test.each([
  ['喜欢:xi3huan5', 'xi3 huan5'],
  ['还:hai2', 'hai2'],
  ['还:huan2', 'huan2'],
  ['绿色:lu:4se4', 'lu:4 se4'],
  ['哪儿:na3r5', 'na3 r5'],
  ['一下:yi1xia4', 'yi2 xia4'],
  ['不客气:bu4ke4qi5', 'bu2 ke4 qi5'],
  ['中国:zhong1guo2', 'Zhong1 guo2'],
  ['蟋蟀:xi1shuai4', 'xi1 shuai4'],
  ['T恤:xu4', 'T xu4'],
])('the id %s names the word read %j', (wordId, pinyin) => {
  expect(dictionary.getWord(wordId)?.pinyin).toBe(pinyin);
});

test('every word is found by its id', () => {
  expect(words.length).toBeGreaterThan(120_000);
  expect(words.filter(word => dictionary.getWord(word.id) !== word)).toEqual([]);
});

test('every traditional spelling leads to its word', () => {
  const unreachableWords = words.filter(
    (word, wordIndex) =>
      word.traditional && !dictionary.findWordIndexes(word.traditional).includes(wordIndex),
  );
  expect(unreachableWords).toEqual([]);
});

const TRADITIONAL_FORMS = {
  '只:zhi1': '隻',
  '里:li3': '裡',
  '那里:na4li3': '那裡',
  '台:tai2': '臺',
  '台风:tai2feng1': '颱風',
  '干:gan1': '乾',
  '干:gan4': '幹',
  '发:fa1': '發',
  '头发:tou2fa5': '頭髮',
  '后:hou4': '後',
  '周:zhou1': '週',
  '面包:mian4bao1': '麵包',
  '岁:sui4': '歲',
  '痒:yang3': '癢',
  '须:xu1': '須',
  '卷:juan3': '捲',
};

test.each(Object.entries(TRADITIONAL_FORMS))(
  'the traditional form of %s is %s',
  (wordId, expected) => {
    expect(dictionary.getWord(wordId)?.traditional).toBe(expected);
  },
);

test.each(['只:zhi3', '面:mian4', '才:cai2', '回:hui2', '家:jia1', '出:chu1', '向:xiang4'])(
  '%s is the same in both scripts',
  wordId => {
    expect(dictionary.getWord(wordId)).not.toHaveProperty('traditional');
  },
);

test.each([
  ['bracketed text', /\[(?! \])/],
  ['a bar', /\|/],
  ['a measure word list', /CL:/],
  ['"variant of"', /\bvariant of/],
  ['an unexpanded abbreviation', /\b(?:pr|abbr|coll|fig|onom|esp|derog)\.|\b(?:sb|sth|Tw)\b/],
  ['a broken syllable', /u ?: ?e?[1-5]|[àìù]xx/],
  ['empty or padded text', /^$|^\s|\s$|\(\)/],
])('no sense has %s', (_description, pattern) => {
  expect(allSenses.filter(sense => pattern.test(sense))).toEqual([]);
});

test('every word has an English gloss', () => {
  expect(words.filter(word => word.glossEn.length === 0)).toEqual([]);
});

test('no first gloss only points to a word that has a meaning', () => {
  const pointer = /^(?:see|same as|used in|short for|form of) (\S+)$/;
  const unresolvedWords = words.filter(word => {
    const target = pointer.exec(word.glossEn[0])?.[1] ?? '';
    return dictionary.findWords(target).some(({ glossEn }) => !pointer.test(glossEn[0]));
  });
  expect(unresolvedWords).toEqual([]);
});

test.each([
  ['a variant of the word itself adds nothing', '这里:zhe4li3', 'here'],
  ['a pointer gives its target’s meaning', '女孩儿:nu:3hai2r5', 'girl; lass'],
  ['a bound character explains its compound', '蟀:shuai4', 'used in 蟋蟀 “cricket (insect)”'],
])('%s', (_description, wordId, expected) => {
  expect(getSenses(wordId)).toEqual([expected]);
});

test('a sense does not refer to its own word', () => {
  expect(getSenses('烟:yan1')).toContain('tobacco');
  expect(getSenses('哪里:na3li3')).not.toContain('also written 哪里');
});

test('a note on pronunciation follows the other senses', () => {
  expect(getSenses('於:yu1')).toEqual(['surname Yu', 'Taiwan pronunciation Yú']);
});

test('measure words are a field of their own', () => {
  expect(dictionary.getWord('书:shu1')?.measureWords).toContainEqual({
    hanzi: '本',
    pinyin: 'ben3',
  });
});
