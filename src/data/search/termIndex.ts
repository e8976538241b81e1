// An inverted index from sorted terms to ascending word indexes. A lower index is a commoner word.
import { countLeadingMatches } from '../../lib/collections';
import {
  countStrings,
  packIntegers,
  packStrings,
  readInteger,
  readString,
  type PackedIntegers,
  type PackedStrings,
} from '../packed';

export interface TermIndex {
  terms: PackedStrings;
  /** Per term: its word indexes as PackedIntegers. */
  postings: PackedStrings;
}

/** The word at position `n` of `termSets` gets the index `firstWordIndex + n`. */
export function buildTermIndex(
  termSets: readonly ReadonlySet<string>[],
  firstWordIndex = 0,
): TermIndex {
  const postingsByTerm = new Map<string, number[]>();
  termSets.forEach((wordTerms, position) => {
    for (const term of wordTerms) {
      const postings = postingsByTerm.get(term) ?? [];
      postings.push(firstWordIndex + position);
      postingsByTerm.set(term, postings);
    }
  });
  const terms = [...postingsByTerm.keys()].sort();
  return {
    terms: packStrings(terms),
    postings: packStrings(terms.map(term => packIntegers(postingsByTerm.get(term) ?? []))),
  };
}

function countTermsBelow({ terms }: TermIndex, term: string): number {
  return countLeadingMatches(countStrings(terms), position => readString(terms, position) < term);
}

/** The postings of neighbouring terms are adjacent, so those of a range of terms are one slice. */
function readPostingRange(index: TermIndex, firstTerm: string, endTerm: string): PackedIntegers {
  const { text, offsets } = index.postings;
  return text.slice(
    readInteger(offsets, countTermsBelow(index, firstTerm)),
    readInteger(offsets, countTermsBelow(index, endTerm)),
  );
}

function findPostings(index: TermIndex, term: string): PackedIntegers {
  return readPostingRange(index, term, term + '\u0000');
}

/** Returns the words of every term that starts with `prefix`, in ascending order, with repeats. */
export function findPrefixMatches(
  index: TermIndex,
  prefix: string,
  candidates?: ReadonlySet<number>,
): number[] {
  if (candidates?.size === 0) return [];
  const postings = readPostingRange(index, prefix, prefix + '\uffff');
  const wordIndexes: number[] = [];
  for (let position = 0; position * 2 < postings.length; position++) {
    const wordIndex = readInteger(postings, position);
    if (!candidates || candidates.has(wordIndex)) wordIndexes.push(wordIndex);
  }
  return wordIndexes.sort((first, second) => first - second);
}

function containsPosting(postings: PackedIntegers, wordIndex: number): boolean {
  const length = postings.length / 2;
  const position = countLeadingMatches(
    length,
    candidate => readInteger(postings, candidate) < wordIndex,
  );
  return position < length && readInteger(postings, position) === wordIndex;
}

/** Yields the words that have all of `terms`, in ascending order. */
export function* iterateIntersection(
  index: TermIndex,
  terms: readonly string[],
): Generator<number> {
  const [shortest = '', ...others] = terms
    .map(term => findPostings(index, term))
    .sort((first, second) => first.length - second.length);
  for (let position = 0; position * 2 < shortest.length; position++) {
    const wordIndex = readInteger(shortest, position);
    if (others.every(postings => containsPosting(postings, wordIndex))) yield wordIndex;
  }
}
