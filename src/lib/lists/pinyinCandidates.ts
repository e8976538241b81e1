// Lists the parts of a row that could be its pinyin. Only a word's reading can confirm one.
import { parseTypedPinyin, type TypedPinyin } from '../pinyin/typed';
import { trimLeadingSeparators, trimTrailingSeparators, type Field } from './fields';

export interface PinyinCandidate {
  text: string;
  typed: TypedPinyin;
  field: Field;
  /** Offsets in the field's text. */
  start: number;
  end: number;
  /** False if it runs on into a gloss, as "you" does in "you have". */
  isDelimited: boolean;
}

const TOKENS = /(?:u:|\(r\)|[^\s()（）[\]【】/,，;；:：.。!?=|–—"“”-]){1,200}/gi;
/** What sets pinyin apart in a cell that it shares with a gloss. */
const BOUNDARY_BEFORE = /(?:^|[\n(（[【]|[-–—:] )$/;
const BOUNDARY_AFTER = /^(?:$|[\n)）\]】:]| [-–—] )/;
const TONELESS_TEXT = /^[^1-5À-ǜ]*$/;
/** The acute accent is left out, because Spanish glosses have it too. */
const WRITTEN_TONE = /[āǎàēěèīǐìōǒòūǔùǖǘǚǜ]|[aeiouv](?:ng?)?[1-4]/;

export function containsTone(text: string): boolean {
  return WRITTEN_TONE.test(text);
}

/** Returns the offsets of each run of up to `maxTokenCount` tokens at either end of `text`. */
function findEdgeRanges(text: string, maxTokenCount: number): [number, number][] {
  const tokens = Array.from(text.matchAll(TOKENS), match => ({
    start: match.index,
    end: match.index + match[0].length,
  }));
  const prefixEnds = tokens.slice(0, maxTokenCount).reverse();
  const suffixStarts = tokens.slice(1).slice(-maxTokenCount);
  return [
    ...prefixEnds.map(({ end }): [number, number] => [tokens[0].start, end]),
    ...suffixStarts.map(({ start }): [number, number] => [start, tokens[tokens.length - 1].end]),
  ];
}

/** Textbooks print ɑ and ɡ for a and g, and put an optional erhua in parentheses. */
function normalizeSpelling(text: string): string {
  return text.replace(/ɑ/g, 'a').replace(/ɡ/g, 'g').replace('(r)', 'r');
}

function createCandidate(field: Field, start: number, end: number): PinyinCandidate | undefined {
  const text = normalizeSpelling(field.text.slice(start, end));
  const isDelimited =
    (field.followsWord && start === 0) ||
    (BOUNDARY_AFTER.test(field.text.slice(end)) &&
      BOUNDARY_BEFORE.test(field.text.slice(0, start)));
  if (!isDelimited && TONELESS_TEXT.test(text)) return undefined;
  const typed = parseTypedPinyin(text);
  return typed ? { text, typed, field, start, end, isDelimited } : undefined;
}

export function findPinyinCandidates(
  fields: readonly Field[],
  maxSyllableCount: number,
): PinyinCandidate[] {
  return fields.flatMap(field =>
    findEdgeRanges(field.text, maxSyllableCount).flatMap(
      ([start, end]) => createCandidate(field, start, end) ?? [],
    ),
  );
}

export function removePinyin(
  fields: readonly Field[],
  { field, start, end }: PinyinCandidate,
): Field[] {
  const before = trimTrailingSeparators(field.text.slice(0, start));
  const text = `${before} ${trimLeadingSeparators(field.text.slice(end))}`.trim();
  return fields.map(other => (other === field ? { ...field, text } : other));
}
