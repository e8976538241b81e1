// The pinyin and the audio keys that the build gives to examples.
import { createAssetLoader } from '../../src/data/assetLoader';
import { createSentenceAudioKey, createWordAudioKey } from '../../tools/content/audioKeys';
import { applySandhi } from '../../tools/content/sandhi';
import { openStore } from '../support/openStore';
import { buildEditedFixture, formatVocabularyRow } from './editedFixture';

function buildBookExamples(fields: Parameters<typeof formatVocabularyRow>[0]) {
  const assets = buildEditedFixture('vocabulary.tsv', text => text + formatVocabularyRow(fields));
  const loadAsset = createAssetLoader(name => assets[name]);
  const { catalog, dictionary } = openStore({ loadAsset }).getState().content;
  return catalog.getWordExamples(dictionary.getWord('书:shu1')!);
}

test.each([
  ['我 喜欢 书 。', 'wo3 xi3 huan5 shu1'],
  ['我 不 看 书 。', 'wo3 bu2 kan4 shu1'],
  ['朋友{peng2you5} 还{huan2} 书 。', 'peng2 you5 huan2 shu1'],
  ['看 不{bu5} 看 书 ？', 'kan4 bu5 kan4 shu1'],
  ['看 一天 书 。', 'kan4 yi4 tian1 shu1'],
])('%s is read %j', (example, pinyin) => {
  expect(buildBookExamples({ example })).toMatchObject([{ pinyin }]);
});

test('a word of the 7–9 band may leave its example cells empty', () => {
  expect(buildBookExamples({ level: '7-9', example: '', example_en: '', example_es: '' })).toEqual(
    [],
  );
});

test.each([
  ['不来', 'bu4 lai2', 'bu4 lai2'],
  ['不去', 'bu4 qu4', 'bu2 qu4'],
  ['一杯', 'yi1 bei1', 'yi4 bei1'],
  ['一个', 'yi1 ge5', 'yi2 ge5'],
  ['第一次', 'di4 yi1 ci4', 'di4 yi1 ci4'],
  ['十一点', 'shi2 yi1 dian3', 'shi2 yi1 dian3'],
  ['一月', 'yi1 yue4', 'yi1 yue4'],
  ['一', 'yi1', 'yi1'],
])('%s (%s) is spoken %j', (hanzi, pinyin, expected) => {
  const characters = pinyin.split(' ').map((syllable, index) => ({
    character: hanzi[index],
    syllable,
    isFixed: false,
    startsToken: true,
  }));
  expect(applySandhi(characters).join(' ')).toBe(expected);
});

test('a word’s audio key is its pinyin in lower-case ASCII', () => {
  expect(createWordAudioKey('Lu:4 se4')).toBe('words/l/lv4se4');
});

test('a sentence’s audio key depends on its pronunciation only', () => {
  const audioKey = createSentenceAudioKey([{ text: '他', pinyin: 'ta1' }]);
  expect(createSentenceAudioKey([{ text: '她', pinyin: 'ta1' }])).toBe(audioKey);
  expect(createSentenceAudioKey([{ text: '他', pinyin: 'ta5' }])).not.toBe(audioKey);
});
