// Validates and creates the words that the learner defines.
import type { Language } from './content';
import { createRandomId } from './ids';
import type { InputProblem } from './inputError';
import { MAX_WORD_LENGTH } from './limits';
import { convertToNumberedPinyin } from './pinyin/typed';
import { formatTimestamp, type UserWord } from './records';
import { countCodePoints, isAllHan } from './text';

export interface UserWordInput {
  hanzi: string;
  /** As typed; may be empty. */
  pinyin: string;
  gloss: string;
}

export type UserWordProblems = Partial<Record<keyof UserWordInput, InputProblem>>;

/** Checks a word that the reader must be able to match. */
export function findUserWordProblems({ hanzi, pinyin, gloss }: UserWordInput): UserWordProblems {
  const problems: UserWordProblems = {};
  if (!isAllHan(hanzi.trim()) || countCodePoints(hanzi.trim()) > MAX_WORD_LENGTH) {
    problems.hanzi = { code: 'wordNotHan' };
  }
  if (pinyin.trim() && !convertToNumberedPinyin(pinyin))
    problems.pinyin = { code: 'pinyinInvalid' };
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
    hanzi: input.hanzi.trim(),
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
