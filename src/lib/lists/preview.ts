// Sorts every row of a pasted list into matched, unmatched or ignored.
import { groupBy } from '../collections';
import { InputError } from '../inputError';
import { findWordColumn } from './columns';
import {
  matchRow,
  type EntryLine,
  type MatchContext,
  type MatchedLine,
  type UnmatchedLine,
} from './matching';
import { containsTone } from './pinyinCandidates';
import type { WordFinder } from './readings';
import { splitRows } from './rows';
import { classifyRows } from './structure';

export const IGNORE_REASONS = ['header', 'comment', 'repeat'] as const;

export interface IgnoredLine {
  text: string;
  reason: (typeof IGNORE_REASONS)[number];
}

export interface ListPreview {
  matched: MatchedLine[];
  unmatched: UnmatchedLine[];
  ignored: IgnoredLine[];
}

function getLineKey(line: EntryLine): string {
  return 'word' in line ? `word ${line.word.id}` : `text ${line.draft.hanzi}`;
}

/** Returns the first of `lines`, with the different glosses of them all. */
function mergeRepeats(lines: readonly EntryLine[]): EntryLine {
  const [first] = lines;
  const glosses = lines.map(line => ('word' in line ? line.note : line.draft.gloss));
  const gloss = [...new Set(glosses.filter(Boolean))].join('; ');
  if ('word' in first) return { ...first, note: gloss || undefined };
  return { ...first, draft: { ...first.draft, gloss } };
}

/** Throws an InputError if `text` is empty or has more than MAX_LIST_LINES lines. */
export function createListPreview(text: string, findWords: WordFinder): ListPreview {
  const rows = classifyRows(splitRows(text), findWords);
  if (rows.length === 0) throw new InputError({ code: 'listEmpty' });

  const entryRows = rows.filter(row => row.kind === 'entry');
  const context: MatchContext = {
    findWords,
    wordColumn: findWordColumn(entryRows.map(row => row.cells)),
    hasTones: entryRows.some(row => row.cells.some(containsTone)),
  };
  const entries = entryRows.map((row, index) => ({ row, line: matchRow(row, index, context) }));

  const preview: ListPreview = { matched: [], unmatched: [], ignored: [] };
  for (const row of rows) {
    if (row.kind !== 'entry') preview.ignored.push({ text: row.text, reason: row.kind });
  }
  for (const group of groupBy(entries, entry => getLineKey(entry.line)).values()) {
    const line = mergeRepeats(group.map(entry => entry.line));
    if ('word' in line) preview.matched.push(line);
    else preview.unmatched.push(line);
    for (const { row } of group.slice(1)) {
      preview.ignored.push({ text: row.text, reason: 'repeat' });
    }
  }
  return preview;
}
