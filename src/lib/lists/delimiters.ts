// Finds the character that separates the cells of a list or of one line.
import { groupBy } from '../collections';
import { HAN_PATTERN } from '../text';
import { convertToPlainText } from './markup';

const TAB = '\t';
const DELIMITER = '[,;|，；]';
const ANY_DELIMITER = new RegExp(DELIMITER);
/** A full-width comma between two hanzi is the punctuation of a phrase. */
const HAN_PHRASE = new RegExp(`${HAN_PATTERN}(?:，?${HAN_PATTERN}){0,200}`);
const DELIMITER_AFTER_WORD = new RegExp(`^[" ]{0,2}(${DELIMITER})`);
const DELIMITER_BEFORE_WORD = new RegExp(`(${DELIMITER})[" ]{0,2}$`);
const DELIMITER_BEFORE_QUOTE = /([,;|])"/;

/** Excel's `sep=;` and Anki's `#separator:Semicolon`. */
export const DELIMITER_DIRECTIVE = /^"?(?:sep=|#separator:)([a-z]+|.?)/i;
const DELIMITERS_BY_NAME = new Map([
  ['tab', TAB],
  ['comma', ','],
  ['semicolon', ';'],
  ['pipe', '|'],
  ['colon', ':'],
  ['space', ' '],
]);

function hasUnquotedTab(line: string): boolean {
  return line
    .trim()
    .replace(/[,;|]"[^"]*"/g, '')
    .includes(TAB);
}

/** Glosses hold commas and semicolons too, so only one next to the word or to a quote counts. */
function detectDelimiter(line: string): string | undefined {
  if (hasUnquotedTab(line)) return TAB;
  if (!ANY_DELIMITER.test(line)) return undefined;
  const text = convertToPlainText(line);
  const word = HAN_PHRASE.exec(text);
  if (!word) return ANY_DELIMITER.exec(text)?.[0];
  const match =
    DELIMITER_AFTER_WORD.exec(text.slice(word.index + word[0].length)) ??
    DELIMITER_BEFORE_WORD.exec(text.slice(0, word.index)) ??
    DELIMITER_BEFORE_QUOTE.exec(text);
  return match?.[1];
}

function findDeclaredDelimiter(lines: readonly string[]): string | undefined {
  const name = lines.map(line => DELIMITER_DIRECTIVE.exec(line.trimStart())?.[1]).find(Boolean);
  if (name === undefined) return undefined;
  return name.length === 1 ? name : DELIMITERS_BY_NAME.get(name.toLowerCase());
}

/** Papa Parse's own guess needs equal cell counts, which title rows and typed lists lack. */
function findMajorityDelimiter(lines: readonly string[]): string | undefined {
  const groups = [...groupBy(lines, detectDelimiter)];
  return groups.find(([delimiter, group]) => delimiter && group.length * 2 >= lines.length)?.[0];
}

/** Returns a function that gives the delimiter of a row. One list may mix several. */
export function createDelimiterFinder(lines: readonly string[]): (rowText: string) => string {
  const listDelimiter = findDeclaredDelimiter(lines) ?? findMajorityDelimiter(lines);
  return rowText => {
    if (hasUnquotedTab(rowText)) return TAB;
    if (listDelimiter && rowText.includes(listDelimiter)) return listDelimiter;
    return detectDelimiter(rowText) ?? TAB;
  };
}
