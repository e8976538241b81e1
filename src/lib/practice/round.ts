// What the practice modes share: their input, the sampling of a deck and the result of a round.
import type { ConfusableSet, Example, Word } from '../content';
import type { GlossSettings } from '../glosses';
import { iterateShuffled, type RandomSource } from './shuffle';

/** Bounds the time to build a round, also for a large deck with few words that suit the mode. */
export const MAX_SAMPLED_WORDS = 500;

export interface CountRange {
  min: number;
  max: number;
}

/** A deck and the look-ups that a round builder needs. */
export interface PracticeSource {
  wordIds: readonly string[];
  confusableSets: readonly ConfusableSet[];
  glossSettings: GlossSettings;
  getWord(wordId: string): Word | undefined;
  findWords(spelling: string): Word[];
  getExamples(word: Word): Example[];
}

export type Outcome = 'correct' | 'incorrect';
export type TileState = 'idle' | 'selected' | 'hidden' | Outcome;

export interface WordResult {
  wordId: string;
  outcome: Outcome;
}

interface SamplingRules<Question> {
  countRange: CountRange;
  /** Returns undefined if `word` does not suit the mode. */
  createQuestion(word: Word): Question | undefined;
  /** No two questions of a round have a key in common. */
  getUniqueKeys(question: Question): string[];
}

/** Returns undefined if the sampled words yield fewer than `countRange.min` questions. */
export function sampleQuestions<Question>(
  source: PracticeSource,
  random: RandomSource,
  { countRange, createQuestion, getUniqueKeys }: SamplingRules<Question>,
): Question[] | undefined {
  const questions: Question[] = [];
  const usedKeys = new Set<string>();
  let sampledCount = 0;
  for (const wordId of iterateShuffled(source.wordIds, random)) {
    if (questions.length === countRange.max || sampledCount === MAX_SAMPLED_WORDS) break;
    sampledCount++;
    const word = source.getWord(wordId);
    const question = word && createQuestion(word);
    if (!question) continue;
    const keys = getUniqueKeys(question);
    if (keys.some(key => usedKeys.has(key))) continue;
    keys.forEach(key => usedKeys.add(key));
    questions.push(question);
  }
  return questions.length >= countRange.min ? questions : undefined;
}
