// Numbered pinyin as it is shown.
import { formatPinyin, getPinyinSpans, getSentenceSpans } from '../../src/lib/pinyin/display';
import { listAllWords } from '../content/realContent';

test.each([
  ['na3 r5', 'nǎr'],
  ['nu:3 er2', "nǚ'ér"],
  ['ce4 lu:e4', 'cèlüè'],
  ['lv3 xing2', 'lǚxíng'],
  ['Ou1 yang2', 'Ōuyáng'],
  ['liu4', 'liù'],
  ['gui4', 'guì'],
  ['xiong2 mao1', 'xióngmāo'],
  ['ke3 ai4', "kě'ài"],
  ['xie4 xie5', 'xièxie'],
  ['Lu:3', 'Lǚ'],
  ['m2', 'ḿ'],
  ['ng4', 'ǹg'],
  ['hng5', 'hng'],
  ['Bei3 jing1 Da4 xue2', 'Běijīng Dàxué'],
  ['yi1 , er4', 'yī, èr'],
  ['Ying1 - E2', 'Yīng-É'],
  ['ka3 la1 O K', 'kǎlā O K'],
  ['san1 C', 'sān C'],
  ['', ''],
])('%j is shown as %j', (pinyin, expected) => {
  expect(formatPinyin(pinyin)).toBe(expected);
});

test.each([
  ['ke3 neng2', { kě: 3, néng: 2 }],
  ['yi4 dian3 r5', { yì: 4, diǎnr: 3 }],
  ['hao3 , ma5 - ni3', { hǎo: 3, ma: 5, nǐ: 3 }],
  ['T xu4', { xù: 4 }],
])('the tones of %j follow its stored syllables', (pinyin, expected) => {
  const syllableSpans = getPinyinSpans(pinyin).filter(span => span.tone !== null);
  expect(syllableSpans.map(({ text, tone }) => [text, tone])).toEqual(Object.entries(expected));
});

test('a sentence has spaces between words and Latin punctuation', () => {
  const spans = getSentenceSpans([
    { text: '他', pinyin: 'ta1' },
    { text: '说', pinyin: 'shuo1' },
    { text: '：“' },
    { text: '谢谢', pinyin: 'xie4 xie5' },
    { text: '，' },
    { text: '好', pinyin: 'hao3' },
    { text: '。”' },
  ]);
  expect(spans.map(span => span.text).join('')).toBe('tā shuō: “xièxie, hǎo.”');
});

test('no dictionary word is shown with a tone digit or "u:"', () => {
  const shownReadings = listAllWords().map(word => formatPinyin(word.pinyin));
  expect(shownReadings.filter(reading => /[a-z]\d|u:/.test(reading))).toEqual([]);
});
