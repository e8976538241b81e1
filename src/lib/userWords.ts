// Validates and creates the words that the learner defines.
import type { Language } from './content';
import { createRandomId } from './ids';
import type { InputProblem } from './inputError';
import { MAX_WORD_LENGTH } from './limits';
import { convertToNumberedPinyin } from './pinyin/typed';
import { formatTimestamp, type UserWord } from './records';
import { countCodePoints, isAllHan, removeInvisibleCharacters } from './text';

export interface UserWordInput {
  hanzi: string;
  /** As typed; may be empty. */
  pinyin: string;
  gloss: string;
}

export type UserWordProblems = Partial<Record<keyof UserWordInput, InputProblem>>;

/** A spelling that was copied from a text can hold characters that the learner cannot see. */
function cleanSpelling(hanzi: string): string {
  return removeInvisibleCharacters(hanzi).trim();
}

/** Checks a word that the reader must be able to match. */
export function findUserWordProblems({ hanzi, pinyin, gloss }: UserWordInput): UserWordProblems {
  const problems: UserWordProblems = {};
  const spelling = cleanSpelling(hanzi);
  if (!isAllHan(spelling) || countCodePoints(spelling) > MAX_WORD_LENGTH) {
    problems.hanzi = { code: 'wordNotHan' };
  }
  if (pinyin.trim() && !convertToNumberedPinyin(pinyin)) {
    problems.pinyin = { code: 'pinyinInvalid' };
  }
  if (!gloss.trim()) problems.gloss = { code: 'glossEmpty' };
  return problems;
}

export function createUserWord(
  input: UserWordInput,
  glossLanguage: Language,
  now: number,
): UserWord {
  const glosses = input.gloss.trim() ? [input.gloss.trim()] : [];
  return {
    id: `user-${createRandomId()}`,
    hanzi: cleanSpelling(input.hanzi),
    pinyin: convertToNumberedPinyin(input.pinyin) ?? '',
    glossEn: glossLanguage === 'en' ? glosses : [],
    glossEs: glossLanguage === 'es' ? glosses : [],
    hsk3Level: null,
    hsk2Level: null,
    categories: [],
    source: 'user',
    updatedAt: formatTimestamp(now),
  };
}
