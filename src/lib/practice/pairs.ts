// Builds a set of matching pairs: five spellings and their glosses.
import type { Language, Word } from '../content';
import { getGlossLines, type GlossSettings } from '../glosses';
import { sampleQuestions, type PracticeSource } from './round';
import { shuffleItems, type RandomSource } from './shuffle';

export const PAIR_COUNT = 5;
/** About two lines of a tile on a small phone. */
const MAX_JOINED_SENSES_LENGTH = 36;

export interface Pair {
  word: Word;
  senses: string[];
  language: Language;
  /** True if the word has no gloss in an enabled language. */
  isFallback: boolean;
}

/** The same pairs in the order of each column. */
export interface PairColumns {
  hanzi: Pair[];
  gloss: Pair[];
}

function createPair(word: Word, settings: GlossSettings): Pair | undefined {
  const [line] = getGlossLines(word, settings);
  if (!line) return undefined;
  // One gloss of a dictionary word or a user word can hold several senses.
  const senses = line.glosses
    .flatMap(gloss => gloss.split(';'))
    .map(sense => sense.trim())
    .filter(sense => sense !== '');
  if (senses.length === 0) return undefined;
  return { word, senses, language: line.language, isFallback: line.isFallback };
}

/** Returns undefined if `source` lacks five words that share neither a spelling nor a sense. */
export function buildPairsRound(
  source: PracticeSource,
  random: RandomSource,
): PairColumns | undefined {
  const pairs = sampleQuestions(source, random, {
    countRange: { min: PAIR_COUNT, max: PAIR_COUNT },
    createQuestion: word => createPair(word, source.glossSettings),
    getUniqueKeys: pair => [pair.word.hanzi, ...pair.senses.map(sense => sense.toLowerCase())],
  });
  return pairs && { hanzi: pairs, gloss: shuffleItems(pairs, random) };
}

/** Returns the first sense in full, followed by as many of the next senses as fit a tile. */
export function formatSenses([firstSense, ...otherSenses]: readonly string[]): string {
  let text = firstSense;
  for (const sense of otherSenses) {
    const extendedText = `${text}; ${sense}`;
    if (extendedText.length > MAX_JOINED_SENSES_LENGTH) break;
    text = extendedText;
  }
  return text;
}
