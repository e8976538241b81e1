// Builds and checks questions in which the words of an example sentence are put in order.
import type { Example, Word } from '../content';
import { sampleQuestions, type CountRange, type PracticeSource } from './round';
import { shuffleItems, type RandomSource } from './shuffle';

export const SENTENCE_COUNT_RANGE: CountRange = { min: 3, max: 5 };
/** Two tiles out of order give the answer away, and more than 10 overflow a small phone. */
const TILE_COUNT_RANGE: CountRange = { min: 3, max: 10 };

export interface SentenceQuestion {
  word: Word;
  example: Example;
  /** The example's words without its punctuation, never in the correct order. */
  tiles: string[];
}

function getOrderedTiles(example: Example): string[] {
  return example.tokens.filter(token => token.pinyin !== undefined).map(token => token.text);
}

/** Compares text, so equal tiles are interchangeable. */
export function isCorrectOrder(example: Example, tiles: readonly string[]): boolean {
  return tiles.join('') === getOrderedTiles(example).join('');
}

/** Returns undefined if the tile count is out of range, or if the example repeats one word. */
function shuffleTiles(example: Example, random: RandomSource): string[] | undefined {
  const shuffled = shuffleItems(getOrderedTiles(example), random);
  if (shuffled.length < TILE_COUNT_RANGE.min || shuffled.length > TILE_COUNT_RANGE.max) {
    return undefined;
  }
  const rotated = [...shuffled.slice(1), shuffled[0]];
  return [shuffled, rotated].find(tiles => !isCorrectOrder(example, tiles));
}

function createQuestion(
  word: Word,
  source: PracticeSource,
  random: RandomSource,
): SentenceQuestion | undefined {
  for (const example of shuffleItems(source.getExamples(word), random)) {
    const tiles = shuffleTiles(example, random);
    if (tiles) return { word, example, tiles };
  }
  return undefined;
}

/** Returns undefined if `source` has too few words with a suitable example. */
export function buildSentenceRound(
  source: PracticeSource,
  random: RandomSource,
): SentenceQuestion[] | undefined {
  return sampleQuestions(source, random, {
    countRange: SENTENCE_COUNT_RANGE,
    createQuestion: word => createQuestion(word, source, random),
    getUniqueKeys: question => [question.example.zh],
  });
}
