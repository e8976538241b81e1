// The learner's corrections of a split or a reading, and how they follow edits.
import fc from 'fast-check';

import {
  addCorrection,
  areCorrectionsValid,
  remapCorrections,
} from '../../src/lib/reading/corrections';
import { segmentText } from '../../src/lib/reading/segment';
import { dictionary } from '../content/realContent';
import { PROPERTY_OPTIONS, splitText, textArbitrary } from './texts';

/** Reads "大家[都]会" as a body with a correction on each bracketed range. */
function parseMarkedText(markedText: string) {
  const corrections = Array.from(markedText.matchAll(/\[(.+?)\]/g), (match, index) => {
    const start = match.index - index * 2;
    return { start, end: start + match[1].length, wordId: match[1] };
  });
  return { body: markedText.replace(/[[\]]/g, ''), corrections };
}

function expectRemapping(markedOldText: string, markedNewText: string) {
  const old = parseMarkedText(markedOldText);
  const expected = parseMarkedText(markedNewText);
  expect(remapCorrections(old.corrections, old.body, expected.body)).toEqual(expected.corrections);
}

const rangesArbitrary = fc.array(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 3 })));

function createCorrections(ranges: [number, number][], body: string) {
  return ranges
    .filter(([start, length]) => start + length <= body.length)
    .map(([start, length]) => ({
      start,
      end: start + length,
      wordId: body.slice(start, start + length),
    }))
    .reduce(addCorrection, []);
}

test('the text around a correction is matched again', () => {
  const { body, corrections } = parseMarkedText('大家[都]会说[中文]');
  expect(splitText(body, dictionary, corrections)).toEqual(['大家', '都', '会', '说', '中文']);
});

test('a corrected reading applies to that occurrence only', () => {
  const tokens = segmentText('他还没来，他还没来', dictionary, [
    { start: 1, end: 2, wordId: '还:huan2' },
  ]);
  const wordIds = tokens.filter(token => token.text === '还').map(token => token.wordId);
  expect(wordIds).toEqual(['还:huan2', '还:hai2']);
});

test('a new correction replaces those that it overlaps and keeps adjacent ones', () => {
  const { corrections } = parseMarkedText('[他][研究生][命][的]');
  expect(addCorrection(corrections, { start: 3, end: 5, wordId: '生命' })).toEqual(
    parseMarkedText('[他]研究[生命][的]').corrections,
  );
});

test.each([
  ['no edit', '大家[都]会', '大家[都]会'],
  ['an insertion before it', '大家[都]会', '我们大家[都]会'],
  ['a deletion after it', '大家[都]会说中文', '大家[都]会'],
  ['edits at both ends', '大家[都]会说中文', '标题\n大家[都]会说中文。'],
  ['an edit next to it and one far away', '大家[都]会说中文，对吗', '他们[都]会说中文，对吧'],
  ['an edit of its own text', '他研究[生命]', '他研究生活'],
  [
    'edits at both ends of a text with a repeated line',
    '唱：我们大家都会说中文。我们大家[都]会说中文。完',
    '歌：我们大家都会说中文。我们大家[都]会说中文。终',
  ],
  [
    'the deletion of its line, which recurs after another correction',
    '我们大家[都]会说中文。他在研究[生命]的起源。我们大家都会说中文。完',
    '他在研究[生命]的起源。我们大家都会说中文。终',
  ],
  [
    'a swap of two paragraphs',
    '我们大家[都]会说中文\n他在研究[生命]的起源呢',
    '他在研究[生命]的起源呢\n我们大家[都]会说中文',
  ],
])('a correction is remapped after %s', (_description, markedOldText, markedNewText) => {
  expectRemapping(markedOldText, markedNewText);
});

test('a correction survives any edits outside its sentence', () => {
  const fillerArbitrary = fc.string({ unit: fc.constantFrom(...'猫狗都会。\n') });
  const markedTextArbitrary = fc
    .tuple(fillerArbitrary, fillerArbitrary, fillerArbitrary)
    .map(
      ([head, middle, tail]) => `${head}我们大家[都]会说中文${middle}他在研究[生命]的起源。${tail}`,
    );
  fc.assert(
    fc.property(markedTextArbitrary, markedTextArbitrary, expectRemapping),
    PROPERTY_OPTIONS,
  );
});

test('after any edit, the corrections are valid and cover the same characters', () => {
  const bodyArbitrary = fc.string({
    unit: fc.constantFrom('猫', '狗'),
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(bodyArbitrary, bodyArbitrary, rangesArbitrary, (oldBody, newBody, ranges) => {
      const remapped = remapCorrections(createCorrections(ranges, oldBody), oldBody, newBody);
      expect(areCorrectionsValid(remapped, newBody)).toBe(true);
      for (const { start, end, wordId } of remapped) expect(newBody.slice(start, end)).toBe(wordId);
    }),
    PROPERTY_OPTIONS,
  );
});

test('with any corrections, the tokens join to the text', () => {
  fc.assert(
    fc.property(textArbitrary, rangesArbitrary, (text, ranges) => {
      expect(splitText(text, dictionary, createCorrections(ranges, text)).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});
