// Build-the-sentence questions and their answer check.
import { buildSentenceRound, isCorrectOrder } from '../../src/lib/practice/sentence';
import { createExample, createSource, createWord, forEachRandomSource, keepOrder } from './sources';

/** Enough for a round by themselves. */
const BASE_SENTENCES = ['他 是 老师 。', '今天 很 冷 。', '你 去 哪儿 ？'];

function buildRound(sentences: string[], random = keepOrder) {
  const words = sentences.map((_, index) => createWord(`词${index}`, 'ci2', []));
  const source = createSource(words, {
    getExamples: word => [createExample(sentences[words.indexOf(word)])],
  });
  return buildSentenceRound(source, random);
}

function buildTiles(sentence: string, random = keepOrder) {
  const questions = buildRound([sentence, ...BASE_SENTENCES], random)!;
  return questions.find(question => question.example.zh === createExample(sentence).zh)?.tiles;
}

test('the tiles are the words of the example without its punctuation', () => {
  expect(buildTiles('妈妈 ， 我 喜欢 喝茶 。')?.sort()).toEqual(
    ['妈妈', '我', '喜欢', '喝茶'].sort(),
  );
});

test.each(['我 爱 你 。', '我 看 看 。', '研究 一下 研究 一下'])(
  'the tiles of "%s" are never dealt in order',
  sentence => {
    forEachRandomSource(random => {
      expect(buildTiles(sentence, random)!.join('')).not.toBe(sentence.replace(/[ 。]/g, ''));
    });
  },
);

test.each([
  ['two words', '谢谢 你 ！'],
  ['eleven words', '一 二 三 四 五 六 七 八 九 十 百'],
  ['one repeated word', '对 ， 对 ， 对 ！'],
])('an example of %s is skipped', (_description, sentence) => {
  expect(buildTiles(sentence)).toBeUndefined();
});

test('an example that two words share is asked once', () => {
  expect(buildRound([...BASE_SENTENCES, BASE_SENTENCES[0]])).toHaveLength(3);
});

test('a deck with two examples gives no round', () => {
  expect(buildRound(BASE_SENTENCES.slice(1))).toBeUndefined();
});

test('equal tiles are interchangeable', () => {
  const example = createExample('我 爱 我 家 。');
  const tiles = ['家', '我', '我', '爱'];
  expect(isCorrectOrder(example, [tiles[1], tiles[3], tiles[2], tiles[0]])).toBe(true);
  expect(isCorrectOrder(example, [tiles[2], tiles[3], tiles[1], tiles[0]])).toBe(true);
});

test('another order is incorrect', () => {
  expect(isCorrectOrder(createExample('我 爱 你 。'), ['你', '爱', '我'])).toBe(false);
});

test('an incomplete sentence is incorrect', () => {
  expect(isCorrectOrder(createExample('我 爱 你 。'), ['我', '爱'])).toBe(false);
});
