// The choice of five matching pairs.
import type { Word } from '../../src/lib/content';
import type { GlossSettings } from '../../src/lib/glosses';
import { buildPairsRound, formatSenses } from '../../src/lib/practice/pairs';
import { createSource, createWord, forEachRandomSource, keepOrder } from './sources';

const ENGLISH_ONLY: GlossSettings = { uiLang: 'en', showEn: true, showEs: false };
const SPANISH_ONLY: GlossSettings = { uiLang: 'en', showEn: false, showEs: true };
const FOUR_WORDS = [
  createWord('茶', 'cha2', ['tea'], ['té']),
  createWord('还', 'hai2', ['still', 'also'], ['todavía']),
  createWord('时间', 'shi2 jian1', ['time'], ['tiempo']),
  createWord('书', 'shu1', ['book'], ['libro']),
];
const CAT = createWord('猫', 'mao1', ['cat'], ['gato']);
const WEATHER = createWord('天气', 'tian1 qi4', ['weather'], ['tiempo']);

function buildFifthPair(candidates: Word[], glossSettings = ENGLISH_ONLY) {
  return buildPairsRound(createSource([...FOUR_WORDS, ...candidates], { glossSettings }), keepOrder)
    ?.hanzi[4];
}

test('both columns hold the same five pairs', () => {
  forEachRandomSource(random => {
    const { hanzi, gloss } = buildPairsRound(createSource([...FOUR_WORDS, CAT, WEATHER]), random)!;
    expect(hanzi).toHaveLength(5);
    expect(new Set(gloss)).toEqual(new Set(hanzi));
  });
});

test('the gloss of the first hanzi can be in any row', () => {
  const rowIndexes = new Set<number>();
  forEachRandomSource(random => {
    const { hanzi, gloss } = buildPairsRound(createSource([...FOUR_WORDS, CAT]), random)!;
    rowIndexes.add(gloss.indexOf(hanzi[0]));
  });
  expect([...rowIndexes].sort()).toEqual([0, 1, 2, 3, 4]);
});

test('a deck of four words gives no round', () => {
  expect(buildPairsRound(createSource(FOUR_WORDS), keepOrder)).toBeUndefined();
});

test.each([
  ['the spelling of another', createWord('还', 'huan2', ['to give back'])],
  ['a sense of another', createWord('也', 'ye3', ['too', 'also'])],
  ['a sense of another inside one gloss', createWord('书本', 'shu1 ben3', ['volume; Book'])],
  ['no gloss', createWord('狗', 'gou3', [])],
  ['a gloss of only separators', createWord('狗', 'gou3', ['; ;'])],
])('a word with %s is skipped', (_description, word) => {
  expect(buildFifthPair([word, CAT])?.word).toBe(CAT);
});

test('senses are compared in the enabled language', () => {
  expect(buildFifthPair([WEATHER, CAT], ENGLISH_ONLY)?.word).toBe(WEATHER);
  expect(buildFifthPair([WEATHER, CAT], SPANISH_ONLY)?.word).toBe(CAT);
});

test('with both languages enabled, a pair uses the interface language', () => {
  expect(buildFifthPair([CAT], { uiLang: 'es', showEn: true, showEs: true })).toMatchObject({
    senses: ['gato'],
    language: 'es',
    isFallback: false,
  });
});

test('a word without a gloss in the enabled language falls back to the other', () => {
  expect(buildFifthPair([createWord('狗', 'gou3', ['dog'])], SPANISH_ONLY)).toMatchObject({
    senses: ['dog'],
    language: 'en',
    isFallback: true,
  });
});

test('a tile omits the senses that do not fit', () => {
  expect(formatSenses(['to be called', 'to call out', 'by (in passives)'])).toBe(
    'to be called; to call out',
  );
});

test('a tile shows a long first sense in full', () => {
  const sense = 'clasificador de cosas pequeñas y redondas (granos, dientes, estrellas)';
  expect(formatSenses([sense, 'grano'])).toBe(sense);
});
