// The rows of extra-readings.tsv: the words they become, and the rows that the build refuses.
import { createAssetLoader } from '../../src/data/assetLoader';
import { Dictionary } from '../../src/data/dictionary';
import { readTables } from '../../tools/content/tables';
import { CONTENT_DIRECTORY } from '../../tools/paths';
import { buildEditedFixture } from './editedFixture';
import { dictionary as realDictionary } from './realContent';

const VALID_ROW = '都会\tdou1 hui4\tall will; all can\ttodos van a\n';

function buildDictionary(rows: string) {
  const assets = buildEditedFixture('extra-readings.tsv', header => header + rows);
  return new Dictionary(createAssetLoader(name => assets[name]));
}

test('a row becomes a dictionary word with the existing traditional spelling', () => {
  expect(buildDictionary(VALID_ROW).getWord('都会:dou1hui4')).toMatchObject({
    traditional: '都會',
    pinyin: 'dou1 hui4',
    glossEn: ['all will', 'all can'],
    glossEs: ['todos van a'],
    source: 'cedict',
  });
});

test('an extra reading without a cue ranks after the dictionary’s reading', () => {
  const words = buildDictionary(VALID_ROW).findWords('都会');
  expect(words.map(word => word.pinyin)).toEqual(['du1 hui4', 'dou1 hui4']);
});

test.each([
  ['都来\tdou1 lai2\tall come\ttodos vienen', '2: 都来 is not a simplified spelling in CC-CEDICT'],
  ['都會\tdou1 hui4\tall will\ttodos van a', '2: 都會 is not a simplified spelling in CC-CEDICT'],
  ['都会\tDu1 hui4\tcity\tciudad', '2: 都会 already has the reading "Du1 hui4"'],
  ['都会\tdou1 cha2\tall will\ttodos van a', '2: pinyin "dou1 cha2" does not fit 都会'],
  ['都会\tdou1 hui4\tall will\t', '2: column es: missing gloss'],
  [VALID_ROW + VALID_ROW, '3: repeated id "都会:dou1hui4", first at'],
])('the table %j is refused', (rows, message) => {
  expect(() => buildDictionary(rows)).toThrow(`extra-readings.tsv:${message}`);
});

test('no extra reading of the real table ranks before an HSK word', () => {
  const rows = readTables(CONTENT_DIRECTORY)['extra-readings'];
  const outrankingRows = rows.filter(row => {
    const words = realDictionary.findWords(row.hanzi);
    return words.findIndex(word => word.hsk3Level ?? word.hsk2Level) > 0;
  });
  expect(outrankingRows).toEqual([]);
});

test('the extra reading of an HSK word is not offered as a choice', () => {
  expect(realDictionary.findWords('地点').map(word => word.pinyin)).toEqual(['di4 dian3']);
});
