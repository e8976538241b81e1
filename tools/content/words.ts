// Joins the vocabulary tables and CC-CEDICT into one ranked list of words.
import { HSK_LEVELS } from '../../src/lib/content';
import { groupBy } from '../../src/lib/collections';
import { createWordId } from '../../src/lib/ids';
import { getCitationSyllables, getTone, removeTone } from '../../src/lib/pinyin/syllables';
import { containsHan } from '../../src/lib/text';
import { isMinorEntry, isProperName, sortEntries } from './senses';
import type { CedictEntry, Sources } from './sources';
import type { Row } from './tables';

/** One simplified spelling with one reading. */
export interface JoinedWord {
  id: string;
  hanzi: string;
  pinyin: string;
  entries: CedictEntry[];
  /** Set on built-in words. */
  row?: Row<'vocabulary'>;
  /** Set on readings that CC-CEDICT lacks. */
  extraRow?: Row<'extra-readings'>;
}

/** True if the two readings differ at most in a neutral tone or in the tone of 一 or 不. */
function isSameReading(hanzi: string, firstPinyin: string, secondPinyin: string): boolean {
  const first = getCitationSyllables(hanzi, firstPinyin);
  const second = getCitationSyllables(hanzi, secondPinyin);
  if (first.length !== second.length) return false;
  return first.every((syllable, index) => {
    const other = second[index];
    // A lone syllable in the neutral tone is another word: 过 guo and 过 guò.
    const hasNeutralTone = first.length > 1 && (getTone(syllable) === 5 || getTone(other) === 5);
    return hasNeutralTone ? removeTone(syllable) === removeTone(other) : syllable === other;
  });
}

/** Returns the dictionary words that a built-in word without an exact entry absorbs. */
function findLooseMatches(row: Row<'vocabulary'>, sameSpelling: JoinedWord[]): JoinedWord[] {
  const unclaimed = sameSpelling.filter(word => !word.row);
  // The syllabus and the dictionary sometimes read one word differently: 下载 xiàzài and xiàzǎi.
  if (sameSpelling.length === 1) return unclaimed;
  return unclaimed.filter(word => isSameReading(row.hanzi, row.pinyin, word.pinyin));
}

/** Returns the share of the character's occurrences that have this reading, if Unihan counts it. */
export function getReadingShare(word: JoinedWord, sources: Sources): number | undefined {
  const counts = sources.readingCounts.get(word.hanzi);
  if (!counts) return undefined;
  const totalCount = [...counts.values()].reduce((sum, count) => sum + count);
  return (counts.get(word.pinyin.toLowerCase()) ?? 0) / totalCount;
}

export function hasCommonSense(word: JoinedWord): boolean {
  return word.entries.some(entry => !isMinorEntry(entry) && !isProperName(entry));
}

function sortByRank(words: JoinedWord[], sources: Sources): JoinedWord[] {
  const wordsByHanzi = groupBy(words, word => word.hanzi);
  return words
    .map(word => ({
      word,
      levelIndex: word.row ? HSK_LEVELS.indexOf(word.row.level) : HSK_LEVELS.length,
      // Frequencies are per spelling, so a minor word must not inherit that of its homograph.
      isMinor:
        !word.row && wordsByHanzi.get(word.hanzi)?.length !== 1 && word.entries.every(isMinorEntry),
      frequency:
        (sources.statistics.get(word.hanzi)?.frequency ?? 0) *
        (getReadingShare(word, sources) ?? 1),
    }))
    .sort(
      (first, second) =>
        first.levelIndex - second.levelIndex ||
        Number(first.isMinor) - Number(second.isMinor) ||
        second.frequency - first.frequency,
    )
    .map(({ word }) => word);
}

/** Returns built-in words by level and frequency, then dictionary words by frequency. */
export function joinWords(rows: readonly Row<'vocabulary'>[], sources: Sources): JoinedWord[] {
  const hanEntries = sources.entries.filter(entry => containsHan(entry.simplified));
  const entriesById = groupBy(hanEntries, entry => createWordId(entry.simplified, entry.pinyin));
  const wordsById = new Map<string, JoinedWord>();
  for (const [id, entries] of entriesById) {
    const [{ simplified, pinyin }] = sortEntries(entries);
    wordsById.set(id, { id, hanzi: simplified, pinyin, entries });
  }
  const wordsByHanzi = groupBy(wordsById.values(), word => word.hanzi);

  const inexactRows: Row<'vocabulary'>[] = [];
  for (const row of rows) {
    const word = wordsById.get(createWordId(row.hanzi, row.pinyin));
    if (word) Object.assign(word, { pinyin: row.pinyin, row });
    else inexactRows.push(row);
  }
  for (const row of inexactRows) {
    const absorbed = findLooseMatches(row, wordsByHanzi.get(row.hanzi) ?? []);
    absorbed.forEach(word => wordsById.delete(word.id));
    const id = createWordId(row.hanzi, row.pinyin);
    const entries = absorbed.flatMap(word => word.entries);
    wordsById.set(id, { id, hanzi: row.hanzi, pinyin: row.pinyin, entries, row });
  }
  return sortByRank([...wordsById.values()], sources);
}
