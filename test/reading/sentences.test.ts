// The sentence that a card keeps, and the location of tokens.
import { segmentText } from '../../src/lib/reading/segment';
import {
  extractSentence,
  findFirstOccurrences,
  findTokenAt,
} from '../../src/lib/reading/sentences';
import { dictionary } from '../content/realContent';
import { ASTRAL_HANZI } from './texts';

function extractTeaSentence(body: string) {
  const start = body.indexOf('茶');
  return extractSentence(body, { start, end: start + 1 });
}

test.each([
  ['你好。我喝茶了。再见。', '我喝', '了。'],
  ['他说：“好！”我喝茶。', '我喝', '。'],
  ['“你喝茶吗？！”他问。', '“你喝', '吗？！”'],
  ['标题\n\u3000\u3000我喝茶\n再见', '我喝', ''],
  ['他喝水；我喝茶；你呢', '我喝', ''],
  ['你好. 我喝茶.再见.', '我喝', '.'],
  ['3.5元的茶涨到4.5元。', '3.5元的', '涨到4.5元。'],
  ['茶', '', ''],
])('the sentence of 茶 in %j', (body, before, after) => {
  expect(extractTeaSentence(body)).toEqual({ before, word: '茶', after });
});

test.each(['好', ASTRAL_HANZI])('a long run of %s is cut to 40 characters on each side', filler => {
  expect(extractTeaSentence(`${filler.repeat(500)}的茶的${filler.repeat(500)}`)).toEqual({
    before: `…${filler.repeat(39)}的`,
    word: '茶',
    after: `的${filler.repeat(39)}…`,
  });
});

const TOKENS = segmentText('我喜歡，我喜欢', dictionary);

test('a word’s first occurrence is found in either script', () => {
  expect(Object.fromEntries(findFirstOccurrences(TOKENS))).toEqual({
    '我:wo3': { start: 0, end: 1 },
    '喜欢:xi3huan5': { start: 1, end: 3 },
  });
});

test('an offset inside a token gives that token', () => {
  expect(findTokenAt(TOKENS, 2)).toMatchObject({ text: '喜歡', start: 1, end: 3 });
});

test('an offset past the end gives no token', () => {
  expect(findTokenAt(TOKENS, 7)).toBeUndefined();
});
