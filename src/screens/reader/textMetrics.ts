// The sizes of the reading view, shared by its line breaking and its rendering.
import { HANZI_LINE_HEIGHT } from '../../components/Hanzi';
import { countLeadingMatches } from '../../lib/collections';
import { estimateTextWidth, type Line } from '../../lib/reading/lines';
import type { Token } from '../../lib/reading/segment';

export const TEXT_GUTTER = 16;
/** On each side of a word. It keeps neighbouring underlines apart. */
export const WORD_PADDING = 2;
const LINE_HEIGHT_RATIO = 38 / 22;
const PINYIN_SIZE_RATIO = 0.55;
const PINYIN_LINE_HEIGHT_RATIO = 1.4;
const PARAGRAPH_GAP_RATIO = 0.7;

export interface TextMetrics {
  fontSize: number;
  hanziHeight: number;
  pinyinSize: number;
  /** 0 when pinyin is off. */
  pinyinHeight: number;
  lineHeight: number;
  paragraphGap: number;
}

export function createTextMetrics(fontSize: number, hasPinyin: boolean): TextMetrics {
  const pinyinSize = Math.round(fontSize * PINYIN_SIZE_RATIO);
  const pinyinHeight = hasPinyin ? Math.round(pinyinSize * PINYIN_LINE_HEIGHT_RATIO) : 0;
  return {
    fontSize,
    hanziHeight: Math.round(fontSize * HANZI_LINE_HEIGHT),
    pinyinSize,
    pinyinHeight,
    lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) + pinyinHeight,
    paragraphGap: Math.round(fontSize * PARAGRAPH_GAP_RATIO),
  };
}

/** Room is kept for a known word's pinyin too, so that marking a word never reflows the text. */
export function createTokenMeasurer(
  metrics: TextMetrics,
  getPinyin: (wordId: string) => string,
): (token: Token) => number {
  const widths = new Map<Token, number>();

  function computeWidth({ text, wordId, cardId }: Token): number {
    const textWidth = estimateTextWidth(text) * metrics.fontSize;
    if (cardId === undefined) return textWidth;
    const letters =
      metrics.pinyinHeight > 0 && wordId !== undefined
        ? getPinyin(wordId).replace(/[^a-z]/gi, '')
        : '';
    return Math.max(textWidth, estimateTextWidth(letters) * metrics.pinyinSize) + 2 * WORD_PADDING;
  }

  return token => {
    let width = widths.get(token);
    if (width === undefined) {
      width = computeWidth(token);
      widths.set(token, width);
    }
    return width;
  };
}

export function getLineTop(lines: readonly Line[], index: number, metrics: TextMetrics): number {
  const paragraphIndex = lines[Math.min(index, lines.length - 1)]?.paragraphIndex ?? 0;
  return index * metrics.lineHeight + paragraphIndex * metrics.paragraphGap;
}

/** Binary search for the last line that satisfies `isAtOrBefore`. Returns 0 if none does. */
export function findLineIndex(
  lines: readonly Line[],
  isAtOrBefore: (index: number) => boolean,
): number {
  return Math.max(0, countLeadingMatches(lines.length, isAtOrBefore) - 1);
}
