// Code point and han character helpers.

/** 〇, the unified ideographs, the radical blocks, compatibility ideographs and planes 2 and 3. */
export const HAN_PATTERN =
  '(?:[\\u2e80-\\u2fd5\\u3007\\u3400-\\u4dbf\\u4e00-\\u9fff\\uf900-\\ufad9]|[\\ud840-\\ud8bf][\\udc00-\\udfff])';

const HAN = new RegExp(HAN_PATTERN);
const ONLY_HAN = new RegExp(`^${HAN_PATTERN}+$`);
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

export function containsHan(text: string): boolean {
  return HAN.test(text);
}

export function isAllHan(text: string): boolean {
  return ONLY_HAN.test(text);
}

export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

export function takeCodePoints(text: string, count: number): string {
  return Array.from(text.slice(0, count * 2))
    .slice(0, count)
    .join('');
}

/** Lower-cases `text` and removes its diacritics, for comparisons that ignore both. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}
