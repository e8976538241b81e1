// Which word and reading a line matches, and which of its text is the gloss.
import { previewList, summarizeList } from './previewList';

describe('readings', () => {
  test('a bare word gets its common reading and sense', () => {
    const words = previewList('白\n高\n说\n要').matched.map(line => line.word);
    expect(words.map(word => word.pinyin)).toEqual(['bai2', 'gao1', 'shuo1', 'yao4']);
    expect(words[0].glossEn.join()).toContain('white');
    expect(words[1].glossEn.join()).toContain('tall');
  });

  test.each([
    ['长\tzhang3', '长:zhang3'],
    ['长\tCháng', '长:chang2'],
    ['长 zhang', '长:zhang3'],
    ['长 zhǎnɡ', '长:zhang3'],
    ['hào 好', '好:hao4'],
    ['绿色\tlu:4se4', '绿色:lu:4se4'],
    ['地道\tdìdao', '地道:di4dao5'],
    ['地道\tdìdào', '地道:di4dao4'],
    ['长\tzhǎng\tzhang3', '长:zhang3'],
    ['头\ttou', '头:tou2'],
  ])('the pinyin in %j chooses %s', (text, wordId) => {
    expect(summarizeList(text)).toEqual([wordId]);
  });

  test.each(['髮', '发[髮]', '发\t髮', '髮\t发', '发/髮', '发（髮）', '发 髮'])(
    'the traditional form in %j chooses fà',
    text => {
      expect(summarizeList(text)).toEqual(['发:fa4']);
    },
  );

  test('the other readings stay on offer', () => {
    const [{ readings }] = previewList('长\tzhang3').matched;
    expect(readings.map(word => word.pinyin).sort()).toEqual(['chang2', 'zhang3']);
  });

  test.each([
    ['朋友\tpéngyǒu', '朋友:peng2you5'],
    ['你好\tni2hao3', '你好:ni3hao3'],
    ['玩\twánr', '玩:wan2'],
  ])('the variant pinyin in %j is not a gloss', (text, wordId) => {
    expect(summarizeList(text)).toEqual([wordId]);
  });

  test('the pinyin column outweighs a reading that the gloss mentions', () => {
    expect(summarizeList('长\tzhǎng\tto grow, not cháng')).toEqual([
      '长:zhang3 = to grow, not cháng',
    ]);
  });

  test('pinyin that fits no reading stays visible as the note', () => {
    expect(summarizeList('茶\tshu1')).toEqual(['茶:cha2 = shu1']);
  });
});

describe('spellings', () => {
  test.each([
    ['朋\u200b友', '朋友'],
    ['中\u2f42', '中文'],
    ['学 习', '学习'],
    ['好 好 [hao3] /good/', '好'],
    ['你好！', '你好'],
    ['“你好”', '你好'],
    ['T恤 T-shirt', 'T恤'],
    ['卡拉OK', '卡拉OK'],
    ['11区', '11区'],
    ['学习xuéxí', '学习'],
    ['北京Běijīng', '北京'],
    ['teacher老师', '老师'],
    ['花（名）', '花'],
    ['没（有） méiyǒu', '没有'],
    ['差（一）点儿', '差一点儿'],
    ['一言既出，驷马难追', '一言既出，驷马难追'],
  ])('%j matches %s', (text, hanzi) => {
    expect(previewList(text).matched.map(line => line.word.hanzi)).toEqual([hanzi]);
  });

  test.each(['xyzq', '88', 'xuéxí', 'B座', '你好，我是小明。', '爸爸、妈妈', '张伟明\t名字', '1.'])(
    '%j is unmatched',
    text => {
      expect(summarizeList(text)).toEqual([`? ${text}`]);
    },
  );
});

describe('glosses', () => {
  test.each([
    ['他', 'he'],
    ['能', 'can'],
    ['面包', 'pan'],
    ['长', 'long'],
    ['妈妈', 'mamá'],
    ['北京', 'Beijing, the capital'],
    ['有', 'you have'],
    ['小于', 'a < b'],
    ['比', 'a <b and c> d'],
    ['把', '<object> R&D'],
    ['地', '-ly'],
    ['吗', '(question particle)'],
    ['喂', '"hello" on the phone'],
    ['八', '8'],
    ['老师', '\u{1f469}\u200d\u{1f3eb}'],
    ['高兴', '快乐，开心'],
    ['学习', '学习中文'],
    ['学习', '学习 is a verb'],
  ])('%s keeps the gloss %j', (hanzi, gloss) => {
    expect(previewList(`${hanzi}\t${gloss}`).matched).toMatchObject([
      { word: { hanzi }, note: gloss },
    ]);
  });

  test('of two cells that spell the reading, the one with tones is the pinyin', () => {
    expect(summarizeList('盘\tpan\tpán')).toEqual(['盘:pan2 = pan']);
  });

  test('a dictionary gloss that also spells the reading is kept', () => {
    expect(summarizeList('北京\tBeijing')).toEqual(['北京:bei3jing1 = Beijing']);
  });

  test('every gloss column is kept', () => {
    expect(summarizeList('茶\ttea\tté')).toEqual(['茶:cha2 = tea, té']);
  });
});

test.each([
  ['xyzq', 'xyzq', '', ''],
  ['3. xyzq - a test', 'xyzq', '', 'a test'],
  ['xyzq,"a test, again"', 'xyzq', '', 'a test, again'],
  ['张伟明\tZhāng Wěimíng\tmy teacher', '张伟明', 'Zhāng Wěimíng', 'my teacher'],
  ['张伟明\tbanana', '张伟明', '', 'banana'],
  ['我喝茶。 I drink tea.', '我喝茶。', '', 'I drink tea.'],
])('the unmatched line %j prefills a user word', (text, hanzi, pinyin, gloss) => {
  expect(previewList(text).unmatched[0].draft).toEqual({ hanzi, pinyin, gloss });
});
