// Compiles the lexicon asset: which words each spelling leads to, in which order, and its cues.
import type { LexiconAsset } from '../../src/data/assets';
import { packIntegers, packStrings } from '../../src/data/packed';
import { packWordIds } from '../../src/data/wordIds';
import { groupBy } from '../../src/lib/collections';
import { MAX_WORD_LENGTH } from '../../src/lib/limits';
import {
  createCueMasks,
  MAX_CUES_PER_SPELLING,
  TOKEN_CLASSES,
  type Cues,
} from '../../src/lib/reading/cues';
import { countCodePoints, isAllHan } from '../../src/lib/text';
import { buildTrie, type TrieKey } from './buildTrie';
import { ContentError } from './problems';
import type { ReadingCue } from './readingCues';
import { isMinorEntry, isProperName } from './senses';
import type { Sources } from './sources';
import { getTokenClass } from './tokenClasses';
import type { WordList } from './wordList';
import { getReadingShare, type JoinedWord } from './words';

function groupWordsBySpelling(words: readonly JoinedWord[]): Map<string, JoinedWord[]> {
  const wordsBySpelling = new Map<string, JoinedWord[]>();
  for (const word of words) {
    for (const spelling of new Set([word.hanzi, ...word.entries.map(entry => entry.traditional)])) {
      wordsBySpelling.set(spelling, [...(wordsBySpelling.get(spelling) ?? []), word]);
    }
  }
  return wordsBySpelling;
}

/** Returns sort keys in priority order; a higher key means a likelier reading of `spelling`. */
function scoreReading(
  spelling: string,
  word: JoinedWord,
  defaultWords: ReadonlySet<JoinedWord>,
  sources: Sources,
): number[] {
  const isSimplified = word.hanzi === spelling;
  const entries = word.entries.filter(entry => isSimplified || entry.traditional === spelling);
  const fullEntries = entries.filter(entry => !isMinorEntry(entry));
  return [
    Number(defaultWords.has(word)),
    Number(word.extraRow === undefined),
    Number(fullEntries.length > 0 || (isSimplified && word.row !== undefined)),
    Number(word.row !== undefined),
    getReadingShare(word, sources) ?? 0,
    fullEntries.filter(entry => !isProperName(entry)).flatMap(entry => entry.senses).length,
  ];
}

function compareScores(first: number[], second: number[]): number {
  const index = first.findIndex((value, keyIndex) => value !== second[keyIndex]);
  return index === -1 ? 0 : second[index] - first[index];
}

function serializeCues(cues: readonly ReadingCue[], wordList: WordList): string {
  if (cues.length > MAX_CUES_PER_SPELLING) {
    throw new ContentError(
      `reading-cues.tsv: ${cues[0].hanzi} has ${cues.length} rows with conditions, expected at most ${MAX_CUES_PER_SPELLING}`,
    );
  }
  const stored: Cues<number> = {
    before: createCueMasks(cues.map(cue => cue.before)),
    after: createCueMasks(cues.map(cue => cue.after)),
    results: cues.map(cue => wordList.getIndex(cue.word)),
  };
  return JSON.stringify(stored);
}

export function compileLexicon(
  wordList: WordList,
  readingCues: readonly ReadingCue[],
  sources: Sources,
): LexiconAsset {
  const defaultWords = new Set(readingCues.filter(cue => cue.isDefault).map(cue => cue.word));
  const cuesByHanzi = groupBy(
    readingCues.filter(cue => !cue.isDefault),
    cue => cue.hanzi,
  );
  const groups: string[] = [];
  const keys: TrieKey[] = [];
  const cues: Record<string, string> = {};

  for (const [spelling, words] of groupWordsBySpelling(wordList.words)) {
    words.sort((first, second) =>
      compareScores(
        scoreReading(spelling, first, defaultWords, sources),
        scoreReading(spelling, second, defaultWords, sources),
      ),
    );
    const wordIndexes = words.map(word => wordList.getIndex(word));
    const value = words.length === 1 ? wordIndexes[0] : wordList.words.length + groups.length;
    if (words.length > 1) groups.push(packIntegers(wordIndexes));
    const isMatchable = isAllHan(spelling) && countCodePoints(spelling) <= MAX_WORD_LENGTH;
    keys.push({ key: spelling, value, isMatchable });

    const spellingCues = [...new Set([spelling, ...words.map(word => word.hanzi)])]
      .flatMap(hanzi => cuesByHanzi.get(hanzi) ?? [])
      .filter(cue => words.length > 1 && words.includes(cue.word));
    if (spellingCues.length > 0) cues[spelling] = serializeCues(spellingCues, wordList);
  }

  return {
    trie: buildTrie(keys),
    groups: packStrings(groups),
    wordCount: wordList.words.length,
    wordIds: packWordIds(wordList.words.map(word => word.id)),
    tokenClasses: wordList.words
      .map(word => String.fromCharCode(TOKEN_CLASSES.indexOf(getTokenClass(word, sources))))
      .join(''),
    cues,
    radicals: sources.radicals,
  };
}
