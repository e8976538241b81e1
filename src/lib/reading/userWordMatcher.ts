// Adds the learner's own words to a matcher.
import type { Word } from '../content';
import { MAX_WORD_LENGTH } from '../limits';
import { countCodePoints, isAllHan } from '../text';
import { createWordToken, type Match, type Matcher } from './segment';

/** A user word takes precedence over a dictionary word of the same length. */
export function addUserWords(base: Matcher, userWords: Iterable<Word>): Matcher {
  const matchesByText = new Map<string, Match>();
  const maxLengthsByFirstCode = new Map<number, number>();

  function addSpelling(spelling: string, wordId: string): void {
    const { text } = base.normalizeText(spelling);
    if (!isAllHan(text) || countCodePoints(text) > MAX_WORD_LENGTH) return;
    // A merged backup can repeat a spelling. The first word is the one that the learner edits.
    if (matchesByText.has(text)) return;
    const token = createWordToken(text, wordId);
    matchesByText.set(text, { text, tokenClass: '@name', token, cues: undefined });
    const code = text.charCodeAt(0);
    maxLengthsByFirstCode.set(code, Math.max(text.length, maxLengthsByFirstCode.get(code) ?? 0));
  }

  for (const { id, hanzi, traditional } of userWords) {
    addSpelling(hanzi, id);
    if (traditional) addSpelling(traditional, id);
  }
  if (matchesByText.size === 0) return base;

  return {
    normalizeText: text => base.normalizeText(text),
    findLongestMatch(text, offset) {
      const baseMatch = base.findLongestMatch(text, offset);
      const maxLength = maxLengthsByFirstCode.get(text.charCodeAt(offset)) ?? 0;
      for (let length = maxLength; length >= (baseMatch?.text.length ?? 1); length--) {
        const userMatch = matchesByText.get(text.slice(offset, offset + length));
        if (userMatch) return userMatch;
      }
      return baseMatch;
    },
  };
}
