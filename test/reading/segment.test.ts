// Forward maximum match on the real dictionary.
import fc from 'fast-check';

import { MAX_TEXT_LENGTH, MAX_WORD_LENGTH } from '../../src/lib/limits';
import { segmentText } from '../../src/lib/reading/segment';
import { containsHan, listHanCharacters } from '../../src/lib/text';
import { dictionary } from '../content/realContent';
import {
  ASTRAL_HANZI,
  PROPERTY_OPTIONS,
  spellingArbitrary,
  splitText,
  textArbitrary,
} from './texts';

function findToken(text: string, tokenText: string) {
  return segmentText(text, dictionary).find(token => token.text === tokenText);
}

function splitNaively(characters: string[]): string[] {
  if (characters.length === 0) return [];
  const getPrefix = (length: number) => characters.slice(0, length).join('');
  let length = Math.min(MAX_WORD_LENGTH, characters.length);
  while (length > 1 && dictionary.findWords(getPrefix(length)).length === 0) length--;
  return [getPrefix(length), ...splitNaively(characters.slice(length))];
}

test.each([
  ['我喜欢喝茶。', '我/喜欢/喝茶/。'],
  ['大家都会说中文', '大家/都会/说中/文'],
  ['他研究生命的起源', '他/研究生/命/的/起源'],
  ['我买了T恤', '我/买/了/T/恤'],
  ['朋\n友', '朋/\n/友'],
  ["It's 3.14元", "It's/ /3.14/元"],
  ['２０２７年', '２０２７/年'],
  ['好👨‍👩‍👧好', '好/👨‍👩‍👧/好'],
])('%j is split as %j', (text, expected) => {
  expect(splitText(text).join('/')).toBe(expected);
});

test('an empty text has no tokens', () => {
  expect(splitText('')).toEqual([]);
});

test('a word of 8 characters is matched', () => {
  expect(splitText('新疆维吾尔自治区')).toHaveLength(1);
});

test('a dictionary word of more than 8 characters is not matched', () => {
  expect(dictionary.findWords('中国人民政治协商会议')).toHaveLength(1);
  expect(splitText('中国人民政治协商会议').length).toBeGreaterThan(1);
});

test('a Latin letter is a plain token', () => {
  expect(findToken('我住在B座', 'B')).toEqual({ text: 'B' });
});

test.each([
  ['他还没来', '还', 'hai2'],
  ['五只猫', '只', 'zhi1'],
  ['我得走了', '得', 'dei3'],
  ['他跑得很快', '得', 'de5'],
])('in %s, %s is read %s', (text, character, expected) => {
  const syllables = segmentText(text, dictionary).flatMap(token =>
    dictionary.getWord(token.wordId!)!.pinyin.split(' '),
  );
  expect(syllables[text.indexOf(character)]).toBe(expected);
});

test.each([
  ['a traditional spelling', '喜歡', '喜欢:xi3huan5'],
  ['a Kangxi radical', '中\u2f42', '中文:zhong1wen2'],
  ['a supplementary radical', '\u2ed4口', '门口:men2kou3'],
  ['a compatibility ideograph', '\uf9dc重', '隆重:long2zhong4'],
  ['a zero-width space', '朋\u200b友', '朋友:peng2you5'],
  ['a direction isolate', '朋\u2069友', '朋友:peng2you5'],
  ['a variation selector', '朋\u{e0100}友', '朋友:peng2you5'],
])('a word with %s is one token, shown as written', (_description, text, wordId) => {
  expect(segmentText(text, dictionary)).toEqual([{ text, wordId, cardId: wordId }]);
});

test('full-width punctuation next to a radical stays full-width', () => {
  expect(splitText('中\u2f42，好！')).toEqual(['中\u2f42', '，', '好', '！']);
});

test('a hanzi without an entry is one token with a card and no word', () => {
  expect(findToken(`他姓${ASTRAL_HANZI}`, ASTRAL_HANZI)).toEqual({
    text: ASTRAL_HANZI,
    cardId: `${ASTRAL_HANZI}:`,
  });
});

test('an unbroken paragraph of the maximum length is split', () => {
  expect(splitText('朋友'.repeat(MAX_TEXT_LENGTH / 2))).toHaveLength(MAX_TEXT_LENGTH / 2);
});

test('the tokens of any text join to that text', () => {
  fc.assert(
    fc.property(fc.oneof(textArbitrary, fc.string({ unit: 'binary' })), text => {
      expect(splitText(text).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a token has a card if and only if it holds hanzi', () => {
  fc.assert(
    fc.property(textArbitrary, text =>
      segmentText(text, dictionary).every(
        token => containsHan(token.text) === (token.cardId !== undefined),
      ),
    ),
    PROPERTY_OPTIONS,
  );
});

test('any run of hanzi is split as by a naive forward maximum match', () => {
  fc.assert(
    fc.property(fc.array(spellingArbitrary, { maxLength: 30, size: 'max' }), spellings => {
      const characters = listHanCharacters(spellings.join(''));
      expect(splitText(characters.join(''))).toEqual(splitNaively(characters));
    }),
    PROPERTY_OPTIONS,
  );
});
