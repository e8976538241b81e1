// No line is dropped silently, and no line affects the others.
import fc from 'fast-check';

import { InputError } from '../../src/lib/inputError';
import { MAX_LIST_LINES } from '../../src/lib/limits';
import { createListPreview } from '../../src/lib/lists/preview';
import { previewList, summarizeList } from './previewList';

const FRAGMENTS = [...'""([)]<>#/- 1a书長', '<b>', '&amp;', 'shū', '\u{20bb7}'];
const arbitraryCell = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 4 });
const arbitraryRow = fc.array(arbitraryCell, { maxLength: 3 });

function getMatchedHanzi(text: string) {
  return previewList(text).matched.map(line => line.word.hanzi);
}

describe('ignored lines', () => {
  test('each is listed with its reason', () => {
    expect(previewList('#html:true\n// Week 1\nWord\tMeaning\n学习\n學習').ignored).toEqual([
      { text: '#html:true', reason: 'header' },
      { text: '// Week 1', reason: 'comment' },
      { text: 'Word\tMeaning', reason: 'header' },
      { text: '學習', reason: 'repeat' },
    ]);
  });

  test('repeats keep each different gloss', () => {
    expect(summarizeList('书\tbook\n书\n書\tletter\n书\tbook')).toEqual(['书:shu1 = book; letter']);
  });

  test('two readings of a spelling are not repeats', () => {
    expect(summarizeList('长\tcháng\n长\tzhǎng')).toEqual(['长:chang2', '长:zhang3']);
  });

  test('a repeated unmatched word is offered once', () => {
    expect(previewList('xyzq\nxyzq\ttest').unmatched).toMatchObject([
      { draft: { hanzi: 'xyzq', gloss: 'test' } },
    ]);
  });

  test.each([
    '汉字',
    '拼音\tpinyin',
    '意思\tmeaning',
    '中文\tChinese\tHSK1',
    '英文\tyīngwén\tEnglish\tvocab',
    '背\tback',
    '阅读\treading\tvocab',
  ])('the entry %j is not taken for a header', line => {
    expect(getMatchedHanzi(`${line}\n茶`)).toEqual([line.split('\t')[0], '茶']);
  });

  test('an unknown first line is not taken for a header', () => {
    expect(summarizeList('xyzq\ttest\n茶\ttea')).toEqual(['茶:cha2 = tea', '? xyzq\ttest']);
  });

  test('a word typed under a table is read, though the first column is metadata', () => {
    expect(getMatchedHanzi('No.\tWord\tMeaning\n1\t书\tbook\n茶')).toEqual(['书', '茶']);
  });
});

describe('quotes', () => {
  test.each([
    '书,"book\n猫,cat\n茶,tea',
    '书,"book\n猫,cat\n茶,"tea"',
    '书,"book\n猫,cat\n茶,tea"',
    '书\t"book\n猫\t"cat\n茶\t"tea',
    '"书,book\n猫\n茶',
    '"书\n猫\n茶"',
  ])('the unclosed quote in %j hides no line', text => {
    expect(getMatchedHanzi(text)).toEqual(['书', '猫', '茶']);
  });

  test('a quoted cell may span lines that hold Chinese', () => {
    expect(summarizeList('书,"book\n\n我看书。\na ""letter"""\n茶,tea')).toEqual([
      '书:shu1 = book\n我看书。\na "letter"',
      '茶:cha2 = tea',
    ]);
  });

  test('a quoted cell that spans lines may precede the word', () => {
    expect(summarizeList('"book\nletter",书')).toEqual(['书:shu1 = book\nletter']);
  });
});

test('a clean line matches between any two lines', () => {
  fc.assert(
    fc.property(
      arbitraryRow,
      arbitraryRow,
      fc.constantFrom('\t', ',', ';'),
      (before, after, delimiter) => {
        const lines = [before, ['猫', 'cat'], after].map(cells => cells.join(delimiter));
        expect(summarizeList(lines.join('\n'))).toContain('猫:mao1 = cat');
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe('limits', () => {
  test.each(['', ' \n\u3000\r\n', '\ufeff', ',,\n,,'])('%j is refused as empty', text => {
    expect(() => previewList(text)).toThrow(new InputError({ code: 'listEmpty' }));
  });

  test('MAX_LIST_LINES lines are read, and blank lines do not count', () => {
    const lines = Array.from({ length: MAX_LIST_LINES }, (_, index) => `xyzq${index}`);
    expect(previewList(lines.join('\n \n')).unmatched).toHaveLength(MAX_LIST_LINES);
  });

  test('one more line is refused before any look-up', () => {
    const findWords = jest.fn();
    expect(() => createListPreview('茶\n'.repeat(MAX_LIST_LINES + 1), findWords)).toThrow(
      new InputError({ code: 'listTooLong' }),
    );
    expect(findWords).not.toHaveBeenCalled();
  });
});
