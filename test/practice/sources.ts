// Small practice sources and seeded random sources.
import fc from 'fast-check';

import type { Example, Word } from '../../src/lib/content';
import { createWordId } from '../../src/lib/ids';
import type { PracticeSource } from '../../src/lib/practice/round';
import type { RandomSource } from '../../src/lib/practice/shuffle';
import { containsHan } from '../../src/lib/text';

const RANDOM_RESOLUTION = 1_000_000;

/** Runs `assertion` with `runCount` different, reproducible random sources. */
export function forEachRandomSource(assertion: (random: RandomSource) => void, runCount = 50) {
  const integers = fc.infiniteStream(fc.noBias(fc.nat(RANDOM_RESOLUTION - 1)));
  fc.assert(
    fc.property(integers, stream => {
      assertion(() => stream.next().value / RANDOM_RESOLUTION);
    }),
    { seed: 1, numRuns: runCount },
  );
}

/** With this random source, every shuffle keeps its input order. */
export const keepOrder: RandomSource = () => 0;

export function createWord(
  hanzi: string,
  pinyin: string,
  glossEn: string[],
  glossEs: string[] = [],
): Word {
  return {
    id: createWordId(hanzi, pinyin),
    hanzi,
    pinyin,
    glossEn,
    glossEs,
    hsk3Level: null,
    hsk2Level: null,
    categories: [],
    source: 'cedict',
  };
}

/** `segmentedText` has a space between tokens. */
export function createExample(segmentedText: string): Example {
  const tokens = segmentedText
    .split(' ')
    .map(text => (containsHan(text) ? { text, pinyin: 'a1' } : { text }));
  const zh = tokens.map(token => token.text).join('');
  return { id: zh, zh, pinyin: '', tokens, en: '', es: '', audioKey: zh };
}

export function createSource(
  words: Word[],
  overrides: Partial<PracticeSource> = {},
): PracticeSource {
  const wordsById = new Map(words.map(word => [word.id, word]));
  return {
    wordIds: [...wordsById.keys()],
    confusableSets: [],
    glossSettings: { uiLang: 'en', showEn: true, showEs: true },
    getWord: wordId => wordsById.get(wordId),
    findWords: () => [],
    getExamples: () => [],
    ...overrides,
  };
}
