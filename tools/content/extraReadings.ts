// Turns the rows of extra-readings.tsv into words. They add no spelling, so no split changes.
import { createWordId } from '../../src/lib/ids';
import type { ProblemList } from './problems';
import { sortEntries } from './senses';
import type { Row } from './tables';
import type { WordList } from './wordList';
import type { JoinedWord } from './words';

export function createExtraWords(
  rows: readonly Row<'extra-readings'>[],
  wordList: WordList,
  problems: ProblemList,
): JoinedWord[] {
  problems.checkUnique(rows, 'id', row => createWordId(row.hanzi, row.pinyin));
  return rows.flatMap(row => {
    const { hanzi, pinyin } = row;
    const entries = sortEntries(wordList.findByHanzi(hanzi).flatMap(word => word.entries));
    if (entries.length === 0) {
      problems.add(row, `${hanzi} is not a simplified spelling in CC-CEDICT`);
      return [];
    }
    if (wordList.findWord(hanzi, pinyin)) {
      problems.add(row, `${hanzi} already has the reading "${pinyin}"`);
    }
    if (!wordList.fitsCharacters(hanzi, pinyin)) {
      problems.add(row, `pinyin "${pinyin}" does not fit ${hanzi}`);
    }
    const entry = { ...entries[0], pinyin, senses: row.en };
    return { id: createWordId(hanzi, pinyin), hanzi, pinyin, entries: [entry], extraRow: row };
  });
}
