// Every way of writing a list gives the same words and notes as the clean list.
import { summarizeList } from './previewList';

const EXPECTED = ['学习:xue2xi2 = to study, to learn', '书:shu1 = book'];

test.each([
  ['a clean list', '学习\tto study, to learn\n书\tbook'],
  ['CRLF', '学习\tto study, to learn\r\n书\tbook\r\n'],
  ['CR', '学习\tto study, to learn\r书\tbook'],
  ['blank lines and padding', '\n  学习 \t to study, to learn \n \n\t书\tbook\n\n'],
  ['the traditional script', '學習\tto study, to learn\n書\tbook'],
  ['the gloss first', 'to study, to learn\t学习\nbook\t书'],
  ['the pinyin first', 'xue2xi2\tto study, to learn\t学习\nshu1\tbook\t书'],
  ['Pleco', '// Week 1\n学习[學習]\txue2xi2\tto study, to learn\n书[書]\tshu1\t\ueab2book\ueab3'],
  ['Zhongwen', '学习\t學習\txué xí\tto study, to learn\t\n书\t書\tshū\tbook\t'],
  ['CC-CEDICT', '學習 学习 [xue2 xi2] /to study, to learn/\n書 书 [shu1] /book/'],
  [
    'Anki with metadata columns',
    '#separator:tab\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n' +
      '"a#1"\tBasic\t中文\t学习\tto study, to learn\tverbs\nb2\tBasic\t中文\t书\tbook\tnouns',
  ],
  [
    'Anki with HTML',
    '"<span class=""tone2"">学</span>习"\t<div>xuéxí</div><div>to&nbsp;study, to learn</div>\n' +
      '<ruby>书<rt>shū</rt></ruby>[sound:书.mp3]\tshu<br />book<img src="a.jpg">',
  ],
  ['Anki with ruby brackets and a cloze', '学[xue2] 习[xi2]\tto study, to learn\n{{c1::书}}\tbook'],
  ['Anki with a named separator', '#separator:Colon\n学习:"to study, to learn"\n书:book'],
  ['commas and quotes', '学习,"to study, to learn"\n书,book'],
  ['commas and no quotes', '学习,to study, to learn\n书,book'],
  ['a space before a quote', '学习, xuéxí, "to study, to learn"\n书, shū, "book"'],
  ['a BOM before a quote', '\ufeff"学习";"to study, to learn"\n"书";"book"'],
  ['semicolons and the gloss first', 'to study, to learn;学习\nbook;书'],
  ['a sep= line', 'sep=;\n学习;to study, to learn\n书;book'],
  ['empty rows and columns', ',学习,"to study, to learn",,\n,,,,\n,书,book,,'],
  ['a header', 'Hanzi,Pinyin,English\n学习,xuéxí,"to study, to learn"\n书,shū,book'],
  ['a Spanish header', 'Palabra;Traducción\n学习;to study, to learn\n书;book'],
  ['a Chinese header', '生词\t词性\t意思\n学习\t动\tto study, to learn\n书\t名\tbook'],
  ['a repeated header', 'Word\tMeaning\n学习\tto study, to learn\nWord\tMeaning\n书\tbook'],
  [
    'titles over a header',
    'My 中文 class;\n我的生词表;\n;\nword;meaning\n学习;to study, to learn\n书;book',
  ],
  [
    'named extra columns',
    '#\tTopic\tWord\tMeaning\n1\t学校\t学习\tto study, to learn\n2\t东西\t书\tbook',
  ],
  [
    'unnamed extra columns',
    '1\t学习\tto study, to learn\tHSK 1\t2027-01-04\n2\t书\tbook\tHSK1\t4/1/2027',
  ],
  [
    'a Markdown table',
    '| Word | Meaning |\n|---|---|\n| **学习** | to study, to learn |\n| 书 | book |',
  ],
  ['full-width delimiters', '学习，學習，xuéxí，to study, to learn\n书，書，shū，book'],
  ['full-width punctuation', '１．学习（ｘｕｅ２ｘｉ２）：to study, to learn\n２．书【書】；book'],
  [
    'non-breaking and full-width spaces',
    '学习\u00a0xué\u00a0xí\u00a0to study, to learn\n\u3000书\u3000book',
  ],
  ['a code fence', '```csv\n学习,to study, to learn\n书,book\n```'],
  ['only spaces', '学习 xue xi to study, to learn\n书 shu book'],
  [
    'class notes',
    'Lesson 3: school\n1) 学习 (xuéxí) – to study, to learn\n第四课 生词\n2) 书 = book (shū)',
  ],
  ['class notes with the gloss first', '1. to study, to learn - 学习\n2. book (shū) -> 书'],
])('reads %s', (_name, text) => {
  expect(summarizeList(text)).toEqual(EXPECTED);
});

test.each([
  '1. ',
  '1.',
  '1 ',
  '1.2 ',
  '12、',
  '(3) ',
  '（三）',
  '一、',
  '①',
  '#4 ',
  'a) ',
  'b.\t',
  '- ',
  '* ',
  '•\t',
  '- [ ] ',
])('removes the list marker %j', marker => {
  expect(summarizeList(`${marker}学习`)).toEqual(['学习:xue2xi2']);
});

test.each([
  ['// Week 1\n睡觉[睡覺]\tshui4//jiao4\tverb sleep', ['睡觉:shui4jiao4 = verb sleep']],
  ['学习\t學習\txué xí\tto study\t', ['学习:xue2xi2 = to study']],
  ['\ufeff#separator:tab\n#html:true\n<b>猫</b>\tcat[sound:a.mp3]', ['猫:mao1 = cat']],
  ['明天;mañana\n孩子;niño, niña', ['明天:ming2tian1 = mañana', '孩子:hai2zi5 = niño, niña']],
  ['书,"book\nletter"', ['书:shu1 = book\nletter']],
  [
    '1. 学习\n2、朋友\n茶 (chá) - té\n好玩（儿）',
    ['学习:xue2xi2', '朋友:peng2you5', '茶:cha2 = té', '好玩儿:hao3wan2r5'],
  ],
  ['teacher\t老师', ['老师:lao3shi1 = teacher']],
])('reads %j', (text, expected) => {
  expect(summarizeList(text)).toEqual(expected);
});

test('reads a list that mixes delimiters', () => {
  expect(summarizeList('猫\tcat\n书,"book; letter"\n孩子;niño, niña')).toEqual([
    '猫:mao1 = cat',
    '书:shu1 = book; letter',
    '孩子:hai2zi5 = niño, niña',
  ]);
});

test('does not take an unnamed column of Chinese topics for the words', () => {
  expect(summarizeList('动物\t猫\n动物\t狗')).toEqual(['猫:mao1 = 动物', '狗:gou3 = 动物']);
});
