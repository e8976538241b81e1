// Measures how much of a text the learner knows, and which words would raise that most.
import type { Token } from './segment';

export const TARGET_COMPREHENSION = 95;

/** The number of han tokens per card id, in order of first occurrence. */
export type WordCounts = readonly (readonly [cardId: string, count: number])[];

type UnderstoodPredicate = (cardId: string) => boolean;

export function countWords(tokens: readonly Token[]): WordCounts {
  const counts = new Map<string, number>();
  tokens.forEach(({ cardId }) => {
    if (cardId !== undefined) counts.set(cardId, (counts.get(cardId) ?? 0) + 1);
  });
  return [...counts];
}

function sumCounts(counts: WordCounts): number {
  return counts.reduce((sum, entry) => sum + entry[1], 0);
}

/** Returns a percentage, or null for a text without han tokens. */
export function getComprehension(
  counts: WordCounts,
  isUnderstood: UnderstoodPredicate,
): number | null {
  if (counts.length === 0) return null;
  const understoodCount = sumCounts(counts.filter(entry => isUnderstood(entry[0])));
  return (understoodCount * 100) / sumCounts(counts);
}

/** Rounds for display. The result is 100 only if nothing is unknown. */
export function roundComprehension(percentage: number): number {
  return percentage < 100 ? Math.min(99, Math.round(percentage)) : 100;
}

export interface WordsToLearn {
  /** The unknown words, most frequent first. */
  counts: WordCounts;
  /** How many of the first `counts` bring the text to TARGET_COMPREHENSION. */
  neededCount: number;
}

export function findWordsToLearn(
  allCounts: WordCounts,
  isUnderstood: UnderstoodPredicate,
): WordsToLearn {
  const counts = allCounts
    .filter(([cardId]) => !isUnderstood(cardId))
    .sort((first, second) => second[1] - first[1]);
  const totalCount = sumCounts(allCounts);
  let understoodCount = totalCount - sumCounts(counts);
  let neededCount = 0;
  while (understoodCount * 100 < totalCount * TARGET_COMPREHENSION) {
    understoodCount += counts[neededCount++][1];
  }
  return { counts, neededCount };
}
