// Splits a list into rows of cells. Each row is parsed alone, so a bad one cannot affect the rest.
import Papa from 'papaparse';

import { InputError } from '../inputError';
import { MAX_LIST_LINES } from '../limits';
import { isAllHan } from '../text';
import { createDelimiterFinder } from './delimiters';
import { convertToPlainText } from './markup';

export interface ListRow {
  /** As pasted, but trimmed. It has several lines if a quoted cell does. */
  text: string;
  /** Plain text. Empty cells are kept, so that the indexes are those of the columns. */
  cells: string[];
}

const LINES = /[^\n\r\v\f\u0085\u2028\u2029]+/g;
/** Papa Parse reads a quote as text unless it is the first character of its cell. */
const SPACES_BEFORE_QUOTE = /(^|[\t,;|])[^\S\t\n]+"(?!")/g;

function splitLines(text: string): string[] {
  const lines: string[] = [];
  for (const [line] of text.matchAll(LINES)) {
    if (line.trim()) lines.push(line);
    if (lines.length > MAX_LIST_LINES) throw new InputError({ code: 'listTooLong' });
  }
  return lines;
}

function parseQuotedCells(rowText: string, delimiter: string): Papa.ParseResult<string[]> {
  const text = rowText.replace(SPACES_BEFORE_QUOTE, (match, previous: string) =>
    previous === '' || previous === delimiter ? `${previous}"` : match,
  );
  return Papa.parse<string[]>(text, { delimiter, newline: '\n' });
}

function splitCells(rowText: string, delimiter: string): string[] {
  const { data, errors } = parseQuotedCells(rowText, delimiter);
  // In a cell such as `"hello" on the phone` the quotes are text.
  const hasLiteralQuotes = errors.some(error => error.code === 'InvalidQuotes');
  return hasLiteralQuotes ? rowText.split(delimiter) : data.flat();
}

function hasUnpairedQuote(line: string): boolean {
  return line.split('"').length % 2 === 0;
}

/** True if `line` has a word in a cell of its own before any quote, as a new row does. */
function startsRow(line: string, delimiter: string): boolean {
  const quoteIndex = line.indexOf('"');
  const cells = (quoteIndex < 0 ? line : line.slice(0, quoteIndex + 1)).split(delimiter);
  return cells.length > 1 && cells.some(cell => isAllHan(convertToPlainText(cell)));
}

/** Returns more than 1 if the line at `start` opens a quoted cell that a later line closes. */
function countRowLines(
  lines: readonly string[],
  start: number,
  findDelimiter: (rowText: string) => string,
): number {
  if (!hasUnpairedQuote(lines[start])) return 1;
  let end = start + 1;
  while (end < lines.length && !hasUnpairedQuote(lines[end])) end++;
  const rowLines = lines.slice(start, end + 1);
  const rowText = rowLines.join('\n');
  const delimiter = findDelimiter(rowText);
  const { data, errors } = parseQuotedCells(rowText, delimiter);
  const isOneRow = errors.length === 0 && data.length === 1 && data[0].length > 1;
  const enclosesOtherRows = rowLines.slice(1).some(line => startsRow(line, delimiter));
  return isOneRow && !enclosesOtherRows ? rowLines.length : 1;
}

/** Blank lines and a spreadsheet's empty rows are left out. Throws above MAX_LIST_LINES. */
export function splitRows(text: string): ListRow[] {
  const lines = splitLines(text);
  const findDelimiter = createDelimiterFinder(lines);
  const rows: ListRow[] = [];
  for (let start = 0; start < lines.length;) {
    const end = start + countRowLines(lines, start, findDelimiter);
    const rowText = lines.slice(start, end).join('\n');
    const cells = splitCells(rowText, findDelimiter(rowText));
    if (cells.some(cell => cell.trim())) {
      rows.push({ text: rowText.trim(), cells: cells.map(convertToPlainText) });
    }
    start = end;
  }
  return rows;
}
