// Separates the entries of a list from its headers, comments, numbering and metadata columns.
import { containsHan, HAN_PATTERN } from '../text';
import { countColumnRoles, findColumnRole, findMetadataColumns } from './columns';
import { DELIMITER_DIRECTIVE } from './delimiters';
import { containsTone } from './pinyinCandidates';
import type { WordFinder } from './readings';
import type { ListRow } from './rows';

export interface ClassifiedRow extends ListRow {
  kind: 'entry' | 'header' | 'comment';
}

const MAX_TITLE_ROWS = 5;

const ANKI_DIRECTIVE = /^#(?:html|columns|(?:tags|deck|notetype|guid)(?: column)?):/;
const ANKI_METADATA_COLUMN = /^#[a-z]+ column:(\d+)/;
/** "#1" is numbering and "#," starts a header. The last alternative is a horizontal rule. */
const COMMENT = /^(?:\/\/|```|#(?![\d\t,;])|[-=_*|:+—─ ]{3,}$)/;

const HAN_NUMBER = '[一二三四五六七八九十]{1,3}';
const SECTION_NAMES = 'lesson|unit|week|chapter|hsk|lecci[oó]n|unidad|semana|tema|cap[ií]tulo';
const SECTION_LABEL = new RegExp(
  `^(?:(?:${SECTION_NAMES}) ?\\d|第 ?(?:${HAN_NUMBER}|\\d+) ?(?:[课課]|单元|單元))`,
  'i',
);
const VOCABULARY_LABEL = /(?:生[词詞字]|词汇|詞彙|词语|詞語|单词|單詞)表?/;

const LIST_MARKER = new RegExp(
  `^(?:${[
    '[•·●○◦▪■□☐✓➢►・①-⑳\\uf0a7\\uf0b7]', // The last two are Word's bullets.
    '(?:[-–—*+>]|\\(?[a-zA-Z]\\))(?= |$)',
    `[a-zA-Z]\\.(?= ?${HAN_PATTERN}|$)`,
    '[(（]?\\d{1,5}[.．、)）](?!\\d)',
    `[(（]?${HAN_NUMBER}[.．、)）](?= ?${HAN_PATTERN}|$)`,
  ].join('|')}) ?`,
);

/** True for "Lesson 3: food" and "第三课 生词", but not for "HSK1 学习", which has a word. */
function isSectionHeading(cells: readonly string[]): boolean {
  const text = cells.join(' ').trim();
  if (!SECTION_LABEL.test(text)) return false;
  return !containsHan(text.replace(SECTION_LABEL, '').replace(VOCABULARY_LABEL, ''));
}

/** Column names are words too: "意思, meaning" is an entry, and so is "Chinese" in mid-list. */
function isColumnHeader(cells: readonly string[], isAboveHanzi: boolean): boolean {
  const names = cells.filter(Boolean);
  if (!isAboveHanzi && !names.every(findColumnRole)) return false;
  const hanNames = names.filter(containsHan);
  if (hanNames.length > 0) {
    const hasPinyin = names.some(name => containsTone(name) && !findColumnRole(name));
    if (hasPinyin || !hanNames.some(findColumnRole)) return false;
  }
  const isLabel = hanNames.length === 0 || /[:：]$/.test(names.join(''));
  const minRoleCount = isAboveHanzi && isLabel ? 1 : 2;
  return countColumnRoles(names) >= minRoleCount;
}

function getEntryCells(cells: string[], metadataColumns: ReadonlySet<number>): string[] {
  const dataCells = cells.map((cell, index) => (metadataColumns.has(index) ? '' : cell));
  // A line added under a table starts with its word, whatever the header calls that column.
  const fitsTable = dataCells.some(containsHan(cells[0]) ? containsHan : Boolean);
  const entryCells = fitsTable ? dataCells : cells;
  const firstIndex = entryCells.findIndex(Boolean);
  return entryCells.map((cell, index) =>
    index === firstIndex ? cell.replace(LIST_MARKER, '') : cell,
  );
}

/** Returns the index of the column header that starts the table, or -1 if there is none. */
function findFirstHeader(rows: readonly ListRow[], findWords: WordFinder): number {
  let headerIndex = -1;
  let isAboveHanzi = true;
  for (const [index, { text, cells }] of rows.slice(0, MAX_TITLE_ROWS + 1).entries()) {
    if (COMMENT.test(text)) continue;
    if (isColumnHeader(cells, isAboveHanzi) && (index === 0 || cells.length > 1)) {
      headerIndex = index;
      // A title such as "Vocabulary" is a column name too, so the search goes on after one.
      if (countColumnRoles(cells) > 1) break;
    } else if (cells.some(cell => containsHan(cell) && findWords(cell).length > 0)) {
      break;
    }
    isAboveHanzi &&= !containsHan(text);
  }
  return headerIndex;
}

/** Returns every row. In an entry, the numbering is removed and the metadata cells are empty. */
export function classifyRows(rows: readonly ListRow[], findWords: WordFinder): ClassifiedRow[] {
  const firstHeaderIndex = findFirstHeader(rows, findWords);
  let metadataColumns = new Set<number>();
  return rows.map((row, index): ClassifiedRow => {
    const { text, cells } = row;
    if (DELIMITER_DIRECTIVE.test(text) || ANKI_DIRECTIVE.test(text)) {
      const columnNumber = ANKI_METADATA_COLUMN.exec(text)?.[1];
      if (columnNumber) metadataColumns.add(Number(columnNumber) - 1);
      return { ...row, kind: 'header' };
    }
    if (COMMENT.test(text)) return { ...row, kind: 'comment' };
    if (index === firstHeaderIndex || isColumnHeader(cells, false)) {
      metadataColumns = findMetadataColumns(cells);
      return { ...row, kind: 'header' };
    }
    if (index < firstHeaderIndex || isSectionHeading(cells)) return { ...row, kind: 'header' };
    return { text, cells: getEntryCells(cells, metadataColumns), kind: 'entry' };
  });
}
