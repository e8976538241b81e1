// Code point and han character helpers.

/** 〇, the unified ideographs, the radical blocks, compatibility ideographs and planes 2 and 3. */
export const HAN_PATTERN =
  '(?:[\\u2e80-\\u2fd5\\u3007\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufad9]|[\\ud840-\\ud8bf][\\udc00-\\udfff])';

/** Soft hyphen, zero-width and direction characters, word joiner, BOM and variation selectors. */
export const INVISIBLE_PATTERN =
  '(?:[\\u00ad\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff]|[\\ufe00-\\ufe0f]|\\udb40[\\udd00-\\uddef])';

const INVISIBLE_CHARACTERS = new RegExp(INVISIBLE_PATTERN, 'g');
const HAN = new RegExp(HAN_PATTERN);
const HAN_CHARACTERS = new RegExp(HAN_PATTERN, 'g');
const ONLY_HAN = new RegExp(`^${HAN_PATTERN}+$`);
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

export function containsHan(text: string): boolean {
  return HAN.test(text);
}

export function isAllHan(text: string): boolean {
  return ONLY_HAN.test(text);
}

export function listHanCharacters(text: string): string[] {
  return text.match(HAN_CHARACTERS) ?? [];
}

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function takeCodePoints(text: string, count: number): string {
  return Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
}

/** Returns the form of `text` for comparisons that ignore case, diacritics and letter width. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');
}
