// The text that accompanies a word on its line, and how it becomes a gloss.
import { containsHan } from '../text';
import type { Headword } from './headword';

export interface Field {
  text: string;
  /** True for the rest of the word's own cell, in which only spaces may separate the parts. */
  followsWord: boolean;
}

const SEPARATORS = '\\s\\-–—―=:：,，;；、|｜/／→·';
const LEADING_SEPARATORS = new RegExp(
  `^["”'’]?(?:[-=]>|\\.(?= |$)|[${SEPARATORS})）\\]】」》]){0,40}`,
);
const TRAILING_SEPARATORS = new RegExp(`(?:[-=]>|[${SEPARATORS}(（[【「《]){1,40}$`);
const ENCLOSED_TEXT = /^[(（[【]([^()（）[\]【】]*)[)）\]】]$|^["“]([^"“”]*)["”]$/;
/** Latin to Greek Extended, kana and Hangul: a gloss may be in any language. */
const LETTER = /[A-Za-z\u00c0-\u1fff\u3041-\u30fa\uac00-\ud7a3]/;
/** A number, a date, a level, or a dash that stands for an empty cell. */
const METADATA = /^(?:hsk)?[\d\s.,:/%+–—-]*$/i;
const HAN_NUMERAL = /^[〇零一二两兩三四五六七八九十百千万萬亿億]+$/;

export function containsLetters(text: string): boolean {
  return LETTER.test(text) || containsHan(text);
}

function removeEnclosure(text: string): string {
  return text.replace(ENCLOSED_TEXT, '$1$2').trim();
}

/** Tidies what remains of a text after its start has been taken. */
export function trimLeadingSeparators(text: string): string {
  return removeEnclosure(text.replace(LEADING_SEPARATORS, ''));
}

/** Tidies what remains of a text after its end has been taken. */
export function trimTrailingSeparators(text: string): string {
  return removeEnclosure(text.replace(TRAILING_SEPARATORS, ''));
}

/** Returns the text of a row other than its word, which is in the cell at `wordIndex`. */
export function collectFields(
  cells: readonly string[],
  wordIndex: number,
  { before, after }: Headword,
): Field[] {
  const createField = (text: string): Field => ({ text, followsWord: false });
  // Before the word, anything without letters is a number or a bullet.
  const leadingTexts = [...cells.slice(0, wordIndex), trimTrailingSeparators(before)];
  return [
    ...leadingTexts.filter(containsLetters).map(createField),
    { text: trimLeadingSeparators(after.replace(TRAILING_SEPARATORS, '')), followsWord: true },
    ...cells.slice(wordIndex + 1).map(createField),
  ].filter(field => field.text);
}

export function joinGloss(spelling: string, fields: readonly Field[]): string {
  const texts = fields.map(field => field.text).filter(Boolean);
  const glosses = texts.filter(text => !METADATA.test(text));
  // "8" is the gloss of 八.
  if (glosses.length === 0 && HAN_NUMERAL.test(spelling)) return texts[0] ?? '';
  return [...new Set(glosses)].join(', ');
}
