// Finds words by hanzi, pinyin or gloss. Results are produced lazily, best first, so a caller that
// stops after one page pays only for that page.
import type { Word } from '../../lib/content';
import {
  compareTypedPinyin,
  parseTypedPinyin,
  type PinyinMatch,
  type TypedPinyin,
} from '../../lib/pinyin/typed';
import { listHanCharacters } from '../../lib/text';
import { findPrefixMatches, iterateIntersection, type TermIndex } from './termIndex';
import {
  createCharacterTerm,
  normalizePhrase,
  normalizeReading,
  splitGlossWords,
  TERM_KINDS,
} from './terms';

export interface SearchSource {
  index: TermIndex;
  getWordAt(wordIndex: number): Word;
}

/** An exact match is a whole reading or a whole gloss. A partial match holds the query. */
export type MatchKind = 'exact' | 'partial';

interface RankedWord {
  wordIndex: number;
  rank: number;
}

/** A word that matches by a later gloss ranks like one this much rarer that matches by its first. */
const LATER_GLOSS_RANK_PENALTY = 2000;
/** A shorter prefix would match most glosses. */
const MIN_GLOSS_PREFIX_LENGTH = 3;

export function extractHanzi(query: string): string {
  return listHanCharacters(query).join('');
}

function* searchHanzi({ index, getWordAt }: SearchSource, hanzi: string): Generator<number> {
  const terms = Array.from(hanzi, createCharacterTerm);
  const containsQuery = (spelling = ''): boolean => extractHanzi(spelling).includes(hanzi);
  for (const wordIndex of iterateIntersection(index, terms)) {
    // The index does not hold the characters' order, which matters only if there are several.
    const word = terms.length > 1 ? getWordAt(wordIndex) : undefined;
    if (!word || containsQuery(word.hanzi) || containsQuery(word.traditional)) yield wordIndex;
  }
}

/** The index holds neither tones, syllable boundaries nor ü. Only those need the word's record. */
function* filterByPinyin(
  { getWordAt }: SearchSource,
  candidates: Iterable<number>,
  typed: TypedPinyin,
  match: PinyinMatch,
): Generator<number> {
  const needsRecord =
    typed.tones.size > 0 || typed.boundaries.size > 0 || typed.letters.includes('v');
  for (const wordIndex of candidates) {
    if (!needsRecord || compareTypedPinyin(typed, getWordAt(wordIndex)) === match) yield wordIndex;
  }
}

function searchPinyin(source: SearchSource, query: string, match: PinyinMatch): Iterable<number> {
  const typed = parseTypedPinyin(query);
  if (!typed) return [];
  const term = TERM_KINDS.reading + normalizeReading(typed.letters);
  const candidates =
    match === 'prefix'
      ? findPrefixMatches(source.index, term)
      : iterateIntersection(source.index, [term]);
  return filterByPinyin(source, candidates, typed, match);
}

/** The last word of the query may be unfinished. */
function searchGlossPrefix({ index }: SearchSource, glossWords: readonly string[]): number[] {
  if (glossWords.join(' ').length < MIN_GLOSS_PREFIX_LENGTH) return [];
  const terms = glossWords.map(glossWord => TERM_KINDS.glossWord + glossWord);
  const leadingTerms = terms.slice(0, -1);
  const candidates =
    leadingTerms.length > 0 ? new Set(iterateIntersection(index, leadingTerms)) : undefined;
  return findPrefixMatches(index, terms[terms.length - 1], candidates);
}

function* searchExact(source: SearchSource, query: string): Generator<number> {
  const phrase = normalizePhrase(query);
  const assignRanks = (wordIndexes: Iterable<number>, penalty: number): RankedWord[] =>
    Array.from(wordIndexes, wordIndex => ({ wordIndex, rank: wordIndex + penalty }));
  // A query such as "men" is both pinyin and a gloss, so readings and glosses are ranked together.
  yield* [
    ...assignRanks(searchPinyin(source, query, 'exact'), 0),
    ...assignRanks(iterateIntersection(source.index, [TERM_KINDS.firstGloss + phrase]), 0),
    ...assignRanks(
      iterateIntersection(source.index, [TERM_KINDS.gloss + phrase]),
      LATER_GLOSS_RANK_PENALTY,
    ),
  ]
    .sort((first, second) => first.rank - second.rank)
    .map(({ wordIndex }) => wordIndex);
  yield* searchPinyin(source, query, 'neutralVariant');
}

function* searchPartial(source: SearchSource, query: string): Generator<number> {
  const glossWords = splitGlossWords(normalizePhrase(query) || query);
  yield* iterateIntersection(
    source.index,
    glossWords.map(glossWord => TERM_KINDS.glossWord + glossWord),
  );
  yield* searchPinyin(source, query, 'prefix');
  yield* searchGlossPrefix(source, glossWords);
}

/** Returns word indexes, possibly with repeats. An exact spelling is found by the trie instead. */
export function searchWords(
  source: SearchSource,
  query: string,
  kind: MatchKind,
): Iterable<number> {
  const hanzi = extractHanzi(query);
  if (hanzi) return kind === 'exact' ? [] : searchHanzi(source, hanzi);
  return kind === 'exact' ? searchExact(source, query) : searchPartial(source, query);
}
