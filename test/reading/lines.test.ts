// Line breaking.
import fc from 'fast-check';

import { breakLines, estimateTextWidth } from '../../src/lib/reading/lines';
import { segmentText } from '../../src/lib/reading/segment';
import { isAllHan } from '../../src/lib/text';
import { dictionary } from '../content/realContent';
import { PROPERTY_OPTIONS, spellingArbitrary, splitText, textArbitrary } from './texts';

function layOutText(text: string, maxWidth: number) {
  const tokens = segmentText(text, dictionary);
  return breakLines(tokens, maxWidth, token => estimateTextWidth(token.text)).map(line => {
    const lineTokens = tokens.slice(line.startIndex, line.endIndex);
    return { ...line, text: lineTokens.map(token => token.text).join('') };
  });
}

function listLineTexts(text: string, maxWidth: number) {
  return layOutText(text, maxWidth).map(line => line.text);
}

test.each([
  ['a word is not split', '我喜欢朋友', 4, ['我喜欢', '朋友']],
  ['！ does not start a line', '你好！', 2, ['你好！']],
  ['closing marks take their word to the next line', '我喜欢猫。”', 5, ['我喜欢', '猫。”']],
  ['an opening mark does not end a line', '他说：“你好', 4, ['他说：', '“你好']],
  ['a long run of marks is broken', '！'.repeat(12), 6, ['！'.repeat(6), '！'.repeat(6)]],
  ['a line break before a zero-width space is kept', '猫\n\u200b狗', 9, ['猫', '狗']],
  ['zero-width spaces take no room', '猫\u200b狗\u200b', 2, ['猫\u200b狗\u200b']],
  ['a long full-width number wraps', '１'.repeat(12), 8, ['１'.repeat(6), '１'.repeat(6)]],
])('%s', (_description, text, maxWidth, expected) => {
  expect(listLineTexts(text, maxWidth)).toEqual(expected);
});

test('blank lines between two paragraphs count as one paragraph break', () => {
  const lines = layOutText('\n喜欢朋友\n\n\n猫\n', 2);
  expect(lines.map(line => line.paragraphIndex)).toEqual([0, 0, 1]);
});

test('the middle dot of a foreign name is as wide as a hanzi', () => {
  expect(estimateTextWidth('哈利·波特')).toBe(5);
});

const widthArbitrary = fc.integer({ min: 1, max: 20 });

test('the lines hold every token except the line breaks, in order', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) => {
      const expected = splitText(text).filter(tokenText => !tokenText.includes('\n'));
      expect(listLineTexts(text, maxWidth).join('')).toBe(expected.join(''));
    }),
    PROPERTY_OPTIONS,
  );
});

test('every line is a non-empty part of the text at its textOffset', () => {
  fc.assert(
    fc.property(textArbitrary, widthArbitrary, (text, maxWidth) =>
      layOutText(text, maxWidth).every(
        line => line.text !== '' && text.startsWith(line.text, line.textOffset),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('every line fits if the longest word with its punctuation does', () => {
  const phraseArbitrary = fc.tuple(
    fc.constantFrom('', '', '“'),
    spellingArbitrary.filter(isAllHan),
    fc.constantFrom('', '', '，', '。”', '\n'),
  );
  const phrasesArbitrary = fc.array(phraseArbitrary, { maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(phrasesArbitrary, fc.integer({ min: 12, max: 20 }), (phrases, maxWidth) =>
      listLineTexts(phrases.flat().join(''), maxWidth).every(
        lineText => estimateTextWidth(lineText) <= maxWidth,
      ),
    ),
    PROPERTY_OPTIONS,
  );
});
