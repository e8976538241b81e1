// SRT and WebVTT files give only their dialogue.
import { cleanBody } from '../../src/lib/reading/draft';

const SRT_TIMING = '00:00:01,000 --> 00:00:02,000';
const VTT_TIMING = '00:01.000 --> 00:02.000 align:start';
const SRT = `1\n${SRT_TIMING}\n<i>快走！</i>\n\n2\n${SRT_TIMING}\n- 去哪儿？\n- 回家。\n`;

test.each([
  ['LF', SRT],
  ['a BOM and CRLF', `\ufeff${SRT.replaceAll('\n', '\r\n')}`],
  ['doubled line breaks', SRT.replaceAll('\n', '\r\r\n')],
  ['no blank lines', SRT.replaceAll('\n\n', '\n')],
  ['no cue numbers', SRT.replace(/^\d\n/gm, '')],
  ['leading blank lines and trailing spaces', `\n\n${SRT.replaceAll('\n', ' \n')}`],
  ['no-break spaces around the arrow', SRT.replaceAll(' --> ', '\u00a0-->\u00a0')],
])('SRT with %s', (_description, text) => {
  expect(cleanBody(text)).toBe('快走！\n- 去哪儿？\n- 回家。');
});

test('the header, notes, styles and cue names of WebVTT are removed', () => {
  const blocks = [
    'WEBVTT\nKind: captions',
    'STYLE\n::cue { color: red }',
    'NOTE 译者\n小王',
    `开场\n${VTT_TIMING}\n快走！`,
  ];
  expect(cleanBody(blocks.join('\n\n'))).toBe('快走！');
});

test.each([
  ['{\\an8}<font color="#fff">快走</font>', '快走'],
  ['<v 小王>快<00:00:01.500><c.red>走</c>', '快走'],
  ['<ruby>走<rp>(</rp><rt>zǒu</rt><rp>)</rp></ruby>', '走'],
  ['快\\N走<br>吧', '快\n走\n吧'],
  ['你&amp;我 &lt;i&gt;', '你&我 <i>'],
  ['<红楼梦> 1 < 2', '<红楼梦> 1 < 2'],
])('the cue text %j gives %j', (cueText, expected) => {
  expect(cleanBody(`1\n${SRT_TIMING}\n${cueText}`)).toBe(expected);
});

test.each([
  ['SRT', `1\n${SRT_TIMING}\n110\n\n2\n${SRT_TIMING}\n快走`],
  ['WebVTT', `WEBVTT\n\n${VTT_TIMING}\n110\n\n${VTT_TIMING}\n快走`],
])('dialogue that is a number is kept in %s', (_format, text) => {
  expect(cleanBody(text)).toBe('110\n快走');
});

test.each(['1\n<b>第一课</b>\n\n 你好 &amp;\n', `字幕的格式：\n${SRT_TIMING}\n很简单。`])(
  'the prose %j stays as written',
  text => {
    expect(cleanBody(text)).toBe(text);
  },
);
