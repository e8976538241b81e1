// The build refuses a bad row with its file and line. An appended vocabulary row is on line 13.
import { buildEditedFixture, formatVocabularyRow } from './editedFixture';

/** Adds a BOM, CRLF, quotes around every cell and an empty last column. */
function saveAsSpreadsheet(text: string) {
  const quoteCell = (cell: string) => `"${cell.replaceAll('"', '""')}"`;
  const lines = text.split('\n').map(line => `${line.split('\t').map(quoteCell).join('\t')}\t`);
  return `\ufeff${lines.join('\r\n')}\r\n`;
}

describe.each([
  ['a text editor', (text: string) => text],
  ['a spreadsheet', saveAsSpreadsheet],
])('in a table saved by %s', (_description, saveText) => {
  test.each([
    [{ en: '' }, 'column en: missing gloss'],
    [{ es: ' ; ' }, 'column es: missing gloss'],
    [{ en: 'a; b; c; d' }, 'column en: expected at most 3 glosses'],
    [{ en: 'book, as in 看书' }, 'a gloss contains 书 itself'],
    [{ level: '9-Jul' }, 'column level'],
    [{ categories: 'books' }, 'unknown category "books"'],
    [{ hanzi: '茶', pinyin: 'Cha2' }, 'repeated id "茶:cha2", first at'],
    [{ pinyin: 'cha2' }, 'pinyin "cha2" does not fit 书'],
    [{ pinyin: 'shu4' }, 'pinyin "shu4" does not fit 书'],
    [{ pinyin: 'shū' }, 'pinyin "shū" does not fit 书'],
    [{ pinyin: 'shu1 shu1' }, 'pinyin "shu1 shu1" does not fit 书'],
    [{ example: '我 有{you4} 书 。' }, 'pinyin "you4" does not fit 有'],
    [{ example: '我 还 有 书 。' }, 'the reading of 还 must be stated'],
    [{ example: '我 有 3 书 。' }, 'unexpected "3" in example'],
    [{ example: '我 有 猫 。' }, 'example does not contain 书:shu1'],
    [{ example: '他 喜欢 看 书 ！' }, 'repeated example, first at'],
    [{ example_es: '' }, 'missing example or translation'],
  ])('the word %j is refused', (fields, message) => {
    const appendRow = (text: string) => saveText(text + formatVocabularyRow(fields));
    expect(() => buildEditedFixture('vocabulary.tsv', appendRow)).toThrow(
      `vocabulary.tsv:13: ${message}`,
    );
  });

  test.each([
    ['decks.tsv', '茶 水', '茶 咖啡', '2: unknown word 咖啡'],
    ['decks.tsv', '茶 水', '茶 茶', '2: repeated word 茶'],
    ['decks.tsv', '茶 水', '茶 还', '2: the reading of 还 must be stated'],
    ['vocabulary.tsv', '还{hai2}', '还{huan2}', '10: example does not contain 还:hai2'],
    [
      'vocabulary.tsv',
      'Soy profesor.',
      'Soy\tprofesor.',
      '2: a value is in a column without a name',
    ],
    ['vocabulary.tsv', '\tes\t', '\tspanish\t', '1: missing columns: es'],
    ['grammar.tsv', '他 来 吗 ？', '我 是 老师 。', '2: repeated example'],
    ['chengyu.tsv', '别 画蛇添足 。', '别 来 。', '2: example does not contain 画蛇添足'],
    ['confusables.tsv', '太', '大', '2: expected at least 2 characters, all distinct'],
  ])('%s with %j changed to %j is refused', (fileName, original, replacement, message) => {
    const editText = (text: string) => saveText(text.replace(original, replacement));
    expect(() => buildEditedFixture(fileName, editText)).toThrow(`${fileName}:${message}`);
  });
});

test('a table saved by a spreadsheet gives the same assets', () => {
  expect(buildEditedFixture('vocabulary.tsv', saveAsSpreadsheet)).toEqual(
    buildEditedFixture('vocabulary.tsv', text => text),
  );
});

test('line numbers count blank lines and the lines inside a quoted cell', () => {
  const editText = (text: string) =>
    text.replace('Soy profesor.', '"Soy\r\nprofesor."\n') + formatVocabularyRow({ en: '' });
  expect(() => buildEditedFixture('vocabulary.tsv', editText)).toThrow(
    'vocabulary.tsv:15: column en',
  );
});

test('an unclosed quote, which would absorb the following rows, is refused', () => {
  const editText = (text: string) => text.replace('Soy profesor.', '"Soy profesor.');
  expect(() => buildEditedFixture('vocabulary.tsv', editText)).toThrow(
    'vocabulary.tsv:2: Quoted field unterminated',
  );
});

test('a table in another encoding is refused', () => {
  const editText = (text: string) => Buffer.from(`${text}music\tMusic\tMúsica`, 'latin1');
  expect(() => buildEditedFixture('categories.tsv', editText)).toThrow(
    'categories.tsv:4: invalid UTF-8',
  );
});

test('one build reports every bad row', () => {
  const editText = (text: string) => text.replace('\tbeber', '\t').replace('\tagua', '\t');
  expect(() => buildEditedFixture('vocabulary.tsv', editText)).toThrow(/tsv:5: .*\n.*tsv:7: /);
});
