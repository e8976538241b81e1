// Locates tokens in a text, and the sentence around one.
import type { SourceSentence } from '../records';
import type { Token } from './segment';

export interface TextRange {
  start: number;
  end: number;
}

/** The code points kept on each side of the word, so that a text without punctuation fits a card. */
const MAX_CONTEXT_LENGTH = 40;
/** A period before a letter or digit is part of a number, an abbreviation or an address. */
const FINAL_PUNCTUATION = '(?:[。！？!?]|[.．](?![0-9A-Za-z０-９]))';
const CLOSING_MARKS = '[”’」』）]*';
const UP_TO_LAST_SENTENCE_END = new RegExp(`^[^]*(?:${FINAL_PUNCTUATION}|[；\\n])${CLOSING_MARKS}`);
const UP_TO_FIRST_SENTENCE_END = new RegExp(
  `^[^]*?(?:${FINAL_PUNCTUATION}+${CLOSING_MARKS}|(?=[；\\n])|$)`,
);

export function extractSentence(body: string, { start, end }: TextRange): SourceSentence {
  // The slices are longer than MAX_CONTEXT_LENGTH code points, so a split surrogate is cut off below.
  const sliceLength = MAX_CONTEXT_LENGTH * 2 + 2;
  const textBefore = body.slice(Math.max(0, start - sliceLength), start);
  const textAfter = body.slice(end, end + sliceLength);
  const before = Array.from(textBefore.replace(UP_TO_LAST_SENTENCE_END, '').trimStart());
  const after = Array.from(UP_TO_FIRST_SENTENCE_END.exec(textAfter)?.[0].trimEnd() ?? '');
  const getEllipsis = (characters: string[]): string =>
    characters.length > MAX_CONTEXT_LENGTH ? '…' : '';
  return {
    before: getEllipsis(before) + before.slice(-MAX_CONTEXT_LENGTH).join(''),
    word: body.slice(start, end),
    after: after.slice(0, MAX_CONTEXT_LENGTH).join('') + getEllipsis(after),
  };
}

/** Returns the range of each word's first occurrence, by word id. */
export function findFirstOccurrences(tokens: readonly Token[]): Map<string, TextRange> {
  const ranges = new Map<string, TextRange>();
  let start = 0;
  for (const { text, wordId } of tokens) {
    const end = start + text.length;
    if (wordId !== undefined && !ranges.has(wordId)) ranges.set(wordId, { start, end });
    start = end;
  }
  return ranges;
}

export type LocatedToken = Token & TextRange;

/** Returns the token that contains the UTF-16 offset `textOffset`. */
export function findTokenAt(
  tokens: readonly Token[],
  textOffset: number,
): LocatedToken | undefined {
  let start = 0;
  for (let index = 0; index < tokens.length; index++) {
    const end = start + tokens[index].text.length;
    if (textOffset < end) return { ...tokens[index], start, end };
    start = end;
  }
  return undefined;
}
