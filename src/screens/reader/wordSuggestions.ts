// Suggests user words around a token, and locates a defined one in the text.
import type { Word } from '../../lib/content';
import { formatPinyin } from '../../lib/pinyin/display';
import type { TextRange } from '../../lib/reading/sentences';
import { HAN_PATTERN } from '../../lib/text';
import type { UserWordInput } from '../../lib/userWords';

/** Most names have at most this many characters. */
const MAX_SUGGESTED_LENGTH = 4;
const LEADING_HAN = new RegExp(`^${HAN_PATTERN}{1,${MAX_SUGGESTED_LENGTH}}`);

/** Returns the token itself, then the other spellings that start where it does. */
export function suggestUserWords(
  body: string,
  token: TextRange,
  findWords: (spelling: string) => Word[],
): UserWordInput[] {
  const following = body.slice(token.start, token.start + MAX_SUGGESTED_LENGTH * 2);
  const characters = Array.from(LEADING_HAN.exec(following)?.[0] ?? '');
  const prefixes = characters.map((_, index) => characters.slice(0, index + 1).join(''));
  return [...new Set([body.slice(token.start, token.end), ...prefixes])].map(hanzi => {
    const word: Word | undefined = findWords(hanzi)[0];
    const pinyin =
      word?.pinyin ??
      Array.from(hanzi, character => findWords(character)[0]?.pinyin ?? '').join(' ');
    const gloss = word?.source === 'user' ? [...word.glossEn, ...word.glossEs].join('; ') : '';
    return { hanzi, pinyin: formatPinyin(pinyin.toLowerCase()), gloss };
  });
}

/** Returns the occurrence of `spelling` that overlaps `token`, if there is one. */
export function findOverlappingRange(
  body: string,
  token: TextRange,
  spelling: string,
): TextRange | undefined {
  const start = body.indexOf(spelling, token.start - spelling.length + 1);
  return start !== -1 && start < token.end ? { start, end: start + spelling.length } : undefined;
}
