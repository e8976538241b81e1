// Pinyin as people type it.
import { formatPinyin } from '../../src/lib/pinyin/display';
import {
  compareTypedPinyin,
  convertToNumberedPinyin,
  parseTypedPinyin,
} from '../../src/lib/pinyin/typed';
import { listAllWords } from '../content/realContent';

test.each([
  ['nǐhǎo', 'ni3 hao3'],
  ['NI3HAO3', 'ni3 hao3'],
  ['ｎｉ３ ｈａｏ３', 'ni3 hao3'],
  ['nĭ hăo', 'ni3 hao3'],
  ['ɡuɑ\u0304nɡ', 'guang1'],
  ['lv4se4', 'lu:4 se4'],
  ['lǜsè', 'lu:4 se4'],
  ['xüe2', 'xue2'],
  ['xiān', 'xian1'],
  ['xīān', 'xi1 an1'],
  ['Xī’ān', 'xi1 an1'],
  ['fǎngǎn', 'fan3 gan3'],
  ["fāng'àn", 'fang1 an4'],
  ['nǚér', 'nu:3 er2'],
  ['nǎr', 'na3 r5'],
  ['nar3', 'na3 r5'],
  ['ma1ma0', 'ma1 ma5'],
  ['māma', 'ma1 ma5'],
])('%s is stored as %j', (text, expected) => {
  expect(convertToNumberedPinyin(text)).toBe(expected);
});

test.each(['', ' ', '3', 'ni33', 'ni6', 'study', '你好', 'ni!'])('%j is not pinyin', text => {
  expect(convertToNumberedPinyin(text)).toBeNull();
});

test.each([
  ['nihao', '你好', 'ni3 hao3', 'exact'],
  ['ni3hao', '你好', 'ni3 hao3', 'exact'],
  ['ni3h', '你好', 'ni3 hao3', 'prefix'],
  ['ni2hao3', '你好', 'ni3 hao3', 'different'],
  ['nihaoma', '你好', 'ni3 hao3', 'different'],
  ['xi1', '先', 'xian1', 'different'],
  ["xi'an", '先', 'xian1', 'different'],
  ['lv4', '路', 'lu4', 'different'],
  ['lu4', '绿', 'lu:4', 'exact'],
  ['yi1xia4', '一下', 'yi2 xia4', 'exact'],
  ['yi3xia4', '一下', 'yi2 xia4', 'different'],
  ['bu2shi4', '不是', 'bu4 shi4', 'exact'],
  ['na3er2', '哪儿', 'na3 r5', 'exact'],
  ['na3e', '哪儿', 'na3 r5', 'prefix'],
  ['nar3', '哪儿', 'na3 r5', 'exact'],
  ['nar3', '那儿', 'na4 r5', 'different'],
  ['xi3huan1', '喜欢', 'xi3 huan5', 'neutralVariant'],
  ['zuo2tian5', '昨天', 'zuo2 tian1', 'neutralVariant'],
  ['ma1', '吗', 'ma5', 'different'],
])('%s compared with %s (%s) is %s', (text, hanzi, pinyin, expected) => {
  expect(compareTypedPinyin(parseTypedPinyin(text)!, { hanzi, pinyin })).toBe(expected);
});

test('the shown pinyin of every built-in word converts back to its stored form', () => {
  const readings = listAllWords()
    .filter(word => word.source === 'builtin')
    .map(word => word.pinyin.toLowerCase());
  expect(
    readings.filter(pinyin => convertToNumberedPinyin(formatPinyin(pinyin)) !== pinyin),
  ).toEqual([]);
});
