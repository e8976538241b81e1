// Chooses among the readings of a spelling by the other script and the pinyin on its line.
import type { Word } from '../content';
import { MAX_WORD_LENGTH } from '../limits';
import { compareTypedPinyin, convertToNumberedPinyin } from '../pinyin/typed';
import { countCodePoints, HAN_PATTERN } from '../text';
import { trimLeadingSeparators, type Field } from './fields';
import { findPinyinCandidates, removePinyin, type PinyinCandidate } from './pinyinCandidates';

/** Returns the words with a spelling in either script, likeliest reading first. */
export type WordFinder = (spelling: string) => Word[];

/** The readings that are still possible, and the fields that have not been interpreted yet. */
export interface ReadingChoice {
  words: Word[];
  fields: Field[];
}

interface PinyinMatch {
  word: Word;
  candidate: PinyinCandidate;
  score: number;
}

const PINYIN_SCORES = { none: 0, sameLetters: 1, toneless: 2, compatible: 3, identical: 4 };
const LEADING_SPELLING = new RegExp(
  `^[[(（【]?([A-Z]{0,4}${HAN_PATTERN}(?:[，·]?${HAN_PATTERN}){0,${2 * MAX_WORD_LENGTH}}[A-Z]{0,4})`,
);

/** Takes the word's other spelling from the fields. 发[髮] leaves only the reading fà. */
export function applyOtherScript(choice: ReadingChoice, findWords: WordFinder): ReadingChoice {
  let { words } = choice;
  const fields = choice.fields.map(field => {
    const match = LEADING_SPELLING.exec(field.text);
    if (!match) return field;
    const text = trimLeadingSeparators(field.text.slice(match[0].length));
    if (text && !field.followsWord) return field;
    const wordIds = findWords(match[1]).map(word => word.id);
    const sharedWords = words.filter(word => wordIds.includes(word.id));
    if (sharedWords.length === 0) return field;
    words = sharedWords;
    return { ...field, text };
  });
  return { words, fields };
}

function isUsedInGlosses({ glossEn, glossEs, dictionarySenses = [] }: Word, text: string): boolean {
  const glosses = [...glossEn, ...glossEs, ...dictionarySenses];
  return glosses.some(gloss => gloss.split(/[\s,;()]/).includes(text));
}

function scorePinyin(
  { text, typed, isDelimited }: PinyinCandidate,
  word: Word,
  listHasTones: boolean,
): number {
  if (compareTypedPinyin(typed, word) === 'exact') {
    // Where tones are written, a syllable without one is neutral: dìdao is not dìdào.
    const isIdentical = listHasTones && convertToNumberedPinyin(text) === word.pinyin.toLowerCase();
    if (isIdentical) return PINYIN_SCORES.identical;
    return typed.tones.size > 0 ? PINYIN_SCORES.compatible : PINYIN_SCORES.toneless;
  }
  // The accent of "mamá" is no tone mark.
  if (!isDelimited || typed.tones.size === 0 || isUsedInGlosses(word, text)) {
    return PINYIN_SCORES.none;
  }
  // Sources differ in neutral tones, in sandhi and in writing erhua.
  const hasSameLetters = [typed.letters, typed.letters.replace(/r$/, ''), `${typed.letters}r`].some(
    letters => compareTypedPinyin({ ...typed, letters, tones: new Map() }, word) === 'exact',
  );
  return hasSameLetters ? PINYIN_SCORES.sameLetters : PINYIN_SCORES.none;
}

function findBestPinyin(
  words: readonly Word[],
  candidates: readonly PinyinCandidate[],
  listHasTones: boolean,
): PinyinMatch | undefined {
  let best: PinyinMatch | undefined;
  for (const word of words) {
    for (const candidate of candidates) {
      const score = scorePinyin(candidate, word, listHasTones);
      if (score > (best?.score ?? PINYIN_SCORES.none)) best = { word, candidate, score };
    }
  }
  return best;
}

/** Takes the pinyin from the fields. Returns undefined if no field spells one of the readings. */
export function applyPinyin(
  { words, fields }: ReadingChoice,
  listHasTones: boolean,
): ReadingChoice | undefined {
  const candidates = findPinyinCandidates(fields, countCodePoints(words[0].hanzi));
  const delimitedCandidates = candidates.filter(({ isDelimited }) => isDelimited);
  const best =
    findBestPinyin(words, delimitedCandidates, listHasTones) ??
    findBestPinyin(words, candidates, listHasTones);
  if (!best) return undefined;
  const { word, candidate } = best;
  // A table may have one column with tone marks and another with tone numbers.
  const repeatedFields = new Set(
    candidates
      .filter(other => other !== candidate && other.text === other.field.text)
      .filter(other => scorePinyin(other, word, false) === PINYIN_SCORES.compatible)
      .map(other => other.field),
  );
  const otherFields = removePinyin(fields, candidate).filter(field => !repeatedFields.has(field));
  // "Beijing" spells 北京, but as the only text on the line it is the gloss.
  const isOnlyGloss =
    otherFields.every(field => !field.text) && isUsedInGlosses(word, candidate.text);
  return { words: [word], fields: isOnlyGloss ? fields : otherFields };
}
