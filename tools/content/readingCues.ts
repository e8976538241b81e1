// Resolves the rows of reading-cues.tsv and extends them to traditional spellings.
import { ANY_NEIGHBOR, TOKEN_CLASSES } from '../../src/lib/reading/cues';
import { containsHan } from '../../src/lib/text';
import type { ProblemList } from './problems';
import { isMinorEntry } from './senses';
import type { Row } from './tables';
import type { WordList } from './wordList';
import type { JoinedWord } from './words';

export interface ReadingCue {
  hanzi: string;
  word: JoinedWord;
  before: string[];
  after: string[];
  /** True for a row without conditions, which ranks its reading first. */
  isDefault: boolean;
}

function isValidItem(item: string, edgePattern: RegExp, wordList: WordList): boolean {
  if (item === ANY_NEIGHBOR) return true;
  if (item.startsWith('@')) return TOKEN_CLASSES.some(tokenClass => tokenClass === item);
  if (item.includes('*')) return edgePattern.test(item);
  return !containsHan(item) || wordList.findByHanzi(item).length > 0;
}

function addTraditionalForms(items: readonly string[], wordList: WordList): string[] {
  const traditionalItems = items.flatMap(item => {
    const hanzi = item.replace('*', '');
    return wordList
      .findByHanzi(hanzi)
      .flatMap(word => word.entries)
      .filter(entry => !isMinorEntry(entry))
      .map(entry => item.replace(hanzi, entry.traditional));
  });
  return [...new Set([...items, ...traditionalItems])];
}

export function resolveReadingCues(
  rows: readonly Row<'reading-cues'>[],
  wordList: WordList,
  problems: ProblemList,
): ReadingCue[] {
  return rows.flatMap(row => {
    const invalidItems = [
      ...row.before.filter(item => !isValidItem(item, /^\*.$/, wordList)),
      ...row.after.filter(item => !isValidItem(item, /^.\*$/, wordList)),
    ];
    for (const item of invalidItems) {
      problems.add(row, `"${item}" is not a dictionary word, an edge or a token class`);
    }
    const word = wordList.findWord(row.hanzi, row.pinyin);
    if (!word) {
      problems.add(row, `unknown word ${row.hanzi} "${row.pinyin}"`);
      return [];
    }
    return {
      hanzi: row.hanzi,
      word,
      before: addTraditionalForms(row.before, wordList),
      after: addTraditionalForms(row.after, wordList),
      isDefault: row.before.length === 0 && row.after.length === 0,
    };
  });
}
