// Finds words by hanzi, pinyin or gloss. Results are produced lazily, best first, so a caller that
// stops after one page pays only for that page.
import type { Word } from '../../lib/content';
import { compareTypedPinyin, parseTypedPinyin, type TypedPinyin } from '../../lib/pinyin/typed';
import { HAN_PATTERN } from '../../lib/text';
import {
  containsPosting,
  findPostings,
  findPrefixMatches,
  iterateIntersection,
  type TermIndex,
} from './termIndex';
import { normalizePhrase, normalizeReading, splitGlossWords, TERM_KINDS } from './terms';

export interface SearchSource {
  index: TermIndex;
  getWordAt(wordIndex: number): Word;
}

const HAN_CHARACTERS = new RegExp(HAN_PATTERN, 'g');
/** A shorter prefix would match most glosses. */
const MIN_GLOSS_PREFIX_LENGTH = 3;

export function extractHanzi(query: string): string {
  return query.match(HAN_CHARACTERS)?.join('') ?? '';
}

function* searchHanzi({ index, getWordAt }: SearchSource, hanzi: string): Generator<number> {
  const terms = Array.from(hanzi, character => TERM_KINDS.character + character);
  const containsQuery = (spelling = ''): boolean => extractHanzi(spelling).includes(hanzi);
  for (const wordIndex of iterateIntersection(index, terms)) {
    // The index does not hold the characters' order, which matters only if there are several.
    const word = terms.length > 1 ? getWordAt(wordIndex) : undefined;
    if (!word || containsQuery(word.hanzi) || containsQuery(word.traditional)) yield wordIndex;
  }
}

function* searchPinyin(
  { index, getWordAt }: SearchSource,
  typed: TypedPinyin | null,
  match: 'exact' | 'prefix',
): Generator<number> {
  if (!typed) return;
  const term = TERM_KINDS.reading + normalizeReading(typed.letters);
  const candidates =
    match === 'exact' ? iterateIntersection(index, [term]) : findPrefixMatches(index, term);
  // The index holds neither tones, syllable boundaries nor ü. Only those need the word's record.
  const needsRecord =
    typed.tones.size > 0 || typed.boundaries.size > 0 || typed.letters.includes('v');
  for (const wordIndex of candidates) {
    if (!needsRecord || compareTypedPinyin(typed, getWordAt(wordIndex)) === match) yield wordIndex;
  }
}

/** The last word of the query may be unfinished. */
function searchGlossPrefix({ index }: SearchSource, glossWords: readonly string[]): number[] {
  if (glossWords.join(' ').length < MIN_GLOSS_PREFIX_LENGTH) return [];
  const terms = glossWords.map(glossWord => TERM_KINDS.glossWord + glossWord);
  const leadingPostings = terms.slice(0, -1).map(term => findPostings(index, term));
  if (leadingPostings.includes('')) return [];
  return findPrefixMatches(index, terms[terms.length - 1]).filter(wordIndex =>
    leadingPostings.every(postings => containsPosting(postings, wordIndex)),
  );
}

/** Yields word indexes, possibly with repeats. */
export function* searchWords(source: SearchSource, query: string): Generator<number> {
  const hanzi = extractHanzi(query);
  if (hanzi) {
    yield* searchHanzi(source, hanzi);
    return;
  }
  const typed = parseTypedPinyin(query);
  const phrase = normalizePhrase(query);
  const glossWords = splitGlossWords(query);
  // A query such as "men" is both pinyin and a gloss, so the two exact kinds share the first rank.
  yield* [
    ...searchPinyin(source, typed, 'exact'),
    ...iterateIntersection(source.index, [TERM_KINDS.firstGloss + phrase]),
  ].sort((first, second) => first - second);
  yield* iterateIntersection(source.index, [TERM_KINDS.gloss + phrase]);
  yield* iterateIntersection(
    source.index,
    glossWords.map(glossWord => TERM_KINDS.glossWord + glossWord),
  );
  yield* searchPinyin(source, typed, 'prefix');
  yield* searchGlossPrefix(source, glossWords);
}
