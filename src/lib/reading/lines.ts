// Breaks tokens into lines. Hanzi are one em wide, so the lines are known without rendering them.
// Each line is then a list row of fixed height, and the length of a text does not affect scrolling.
import { removeInvisibleCharacters } from '../text';
import type { Token } from './segment';

export interface Line {
  /** The range of token indexes, without the line break. */
  startIndex: number;
  endIndex: number;
  /** The UTF-16 offset of the first token in the body. */
  textOffset: number;
  /** The number of paragraphs that end above this line. */
  paragraphIndex: number;
}

const CANNOT_START_LINE = /^[，。．！？、；：”’」』）］｝〕〗】》〉…—～％·,.!?;:)\]% ]/;
const CANNOT_END_LINE = /^[“‘「『（［｛〔〖【《〈([]/;

/** Returns the last index up to `overflowIndex` at which the line from `startIndex` may break. */
function findBreakIndex(
  tokens: readonly Token[],
  startIndex: number,
  overflowIndex: number,
): number | undefined {
  for (let index = overflowIndex; index > startIndex; index--) {
    if (
      !CANNOT_START_LINE.test(tokens[index].text) &&
      !CANNOT_END_LINE.test(tokens[index - 1].text)
    ) {
      return index;
    }
  }
  return undefined;
}

/** A line without a permitted break may overflow until it has this many tokens. */
const MAX_UNBREAKABLE_TOKENS = 4;

export function breakLines(
  tokens: readonly Token[],
  maxWidth: number,
  measureToken: (token: Token) => number,
): Line[] {
  const lines: Line[] = [];
  let paragraphIndex = 0;
  let startIndex = 0;
  let textOffset = 0;
  let width = 0;

  function endLine(endIndex: number): void {
    lines.push({ startIndex, endIndex, textOffset, paragraphIndex });
    for (; startIndex < endIndex; startIndex++) textOffset += tokens[startIndex].text.length;
  }

  tokens.forEach((token, index) => {
    // A line break's token also holds the invisible characters next to it.
    if (token.text.includes('\n')) {
      if (index > startIndex) {
        endLine(index);
        paragraphIndex++;
      }
      startIndex++;
      textOffset += token.text.length;
      width = 0;
      return;
    }
    width += measureToken(token);
    if (width <= maxWidth) return;
    const breakIndex = findBreakIndex(tokens, startIndex, index);
    if (breakIndex === undefined && index - startIndex < MAX_UNBREAKABLE_TOKENS) return;
    endLine(breakIndex ?? index);
    width = 0;
    for (let carried = startIndex; carried <= index; carried++) {
      width += measureToken(tokens[carried]);
    }
  });
  if (startIndex < tokens.length) endLine(tokens.length);
  return lines;
}

/** Returns a slight overestimate of the width of `text` in ems. */
export function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of removeInvisibleCharacters(text)) {
    if (character >= '\u2000') width += character.length === 1 ? 1 : 1.3;
    else if (/[·×÷±§¶]/.test(character)) width += 1;
    else if (/[MWmw@%]/.test(character)) width += 0.93;
    else if (/[ ijl.,:;'!|()]/.test(character)) width += 0.32;
    else width += /[a-z0-9]/.test(character) ? 0.59 : 0.72;
  }
  return width;
}
