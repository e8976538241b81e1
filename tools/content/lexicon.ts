// Compiles the lexicon asset: which words each spelling leads to, in which order, and its cues.
import type { LexiconAsset, StoredCue } from '../../src/data/assets';
import { packIntegers, packStrings } from '../../src/data/packed';
import { groupBy } from '../../src/lib/collections';
import { MAX_WORD_LENGTH } from '../../src/lib/limits';
import { TOKEN_CLASSES } from '../../src/lib/reading/cues';
import { countCodePoints, isAllHan } from '../../src/lib/text';
import { buildTrie, type TrieKey } from './buildTrie';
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

    const storedCues: StoredCue[] = [...new Set([spelling, ...words.map(word => word.hanzi)])]
      .flatMap(hanzi => cuesByHanzi.get(hanzi) ?? [])
      .filter(cue => words.length > 1 && words.includes(cue.word))
      .map(({ word, before, after }) => ({ wordIndex: wordList.getIndex(word), before, after }));
    if (storedCues.length > 0) cues[spelling] = JSON.stringify(storedCues);
  }

  return {
    trie: buildTrie(keys),
    groups: packStrings(groups),
    wordCount: wordList.words.length,
    spellings: packStrings(wordList.words.map(word => word.hanzi)),
    idSuffixes: packStrings(wordList.words.map(word => word.id.slice(word.hanzi.length))),
    tokenClasses: wordList.words
      .map(word => String.fromCharCode(TOKEN_CLASSES.indexOf(getTokenClass(word, sources))))
      .join(''),
    cues,
    radicals: sources.radicals,
  };
}
