// The sizes and positions of the reading view.
import { createWordToken } from '../../src/lib/reading/segment';
import {
  createTextMetrics,
  createTokenMeasurer,
  findLineIndex,
  getLineTop,
  WORD_PADDING,
} from '../../src/screens/reader/textMetrics';

const FONT_SIZE = 20;
const WITHOUT_PINYIN = createTextMetrics(FONT_SIZE, false);
const WITH_PINYIN = createTextMetrics(FONT_SIZE, true);
const LINES = [0, 0, 1].map((paragraphIndex, index) => ({
  startIndex: index,
  endIndex: index + 1,
  textOffset: index * 10,
  paragraphIndex,
}));

test('pinyin adds its own height to a line', () => {
  expect(WITH_PINYIN.lineHeight - WITHOUT_PINYIN.lineHeight).toBe(WITH_PINYIN.pinyinHeight);
  expect(WITH_PINYIN.pinyinHeight).toBeGreaterThan(WITH_PINYIN.pinyinSize);
});

test('a word has padding and punctuation has none', () => {
  const measureToken = createTokenMeasurer(WITHOUT_PINYIN, () => 'zhuang1');
  expect(measureToken(createWordToken('装', 'id'))).toBe(FONT_SIZE + 2 * WORD_PADDING);
  expect(measureToken({ text: '。' })).toBe(FONT_SIZE);
});

test('pinyin widens a word only if it is wider than the hanzi', () => {
  const measureToken = createTokenMeasurer(WITH_PINYIN, wordId => wordId);
  const hanziWidth = FONT_SIZE + 2 * WORD_PADDING;
  expect(measureToken(createWordToken('装', '装:zhuang1'))).toBeGreaterThan(hanziWidth);
  expect(measureToken(createWordToken('饿', '饿:e4'))).toBe(hanziWidth);
});

test('a line’s top includes the paragraph gaps above it', () => {
  const metrics = { ...WITHOUT_PINYIN, lineHeight: 40, paragraphGap: 5 };
  expect([0, 1, 2, 3].map(index => getLineTop(LINES, index, metrics))).toEqual([0, 40, 85, 125]);
});

test('a text without lines has no height', () => {
  expect(getLineTop([], 0, WITHOUT_PINYIN)).toBe(0);
});

test.each([
  [-1, 0],
  [9, 0],
  [10, 1],
  [999, 2],
])('the text offset %i is on line %i', (textOffset, expected) => {
  expect(findLineIndex(LINES, index => LINES[index].textOffset <= textOffset)).toBe(expected);
});
