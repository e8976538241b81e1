// Matches one row of a list with a word.
import type { Word } from '../content';
import { splitSyllables } from '../pinyin/syllables';
import { convertToNumberedPinyin } from '../pinyin/typed';
import { containsHan, isAllHan } from '../text';
import type { UserWordInput } from '../userWords';
import { collectFields, containsLetters, joinGloss, type Field } from './fields';
import { findHeadwords, getLiteralHeadword } from './headword';
import { findPinyinCandidates, removePinyin } from './pinyinCandidates';
import { applyOtherScript, applyPinyin, type WordFinder } from './readings';
import type { ListRow } from './rows';

export interface MatchedLine {
  rowIndex: number;
  word: Word;
  /** Every word with the line's spelling, `word` included. */
  readings: Word[];
  /** The gloss on the line. */
  note?: string;
}

export interface UnmatchedLine {
  rowIndex: number;
  text: string;
  /** The word, pinyin and gloss on the line, for keeping it as a user word. */
  draft: UserWordInput;
}

export type EntryLine = MatchedLine | UnmatchedLine;

/** What matching a row needs to know about the whole list. */
export interface MatchContext {
  findWords: WordFinder;
  wordColumn: number;
  hasTones: boolean;
}

function findWordCell(cells: readonly string[], wordColumn: number): number {
  if (containsHan(cells[wordColumn] ?? '')) return wordColumn;
  const indexes = [containsHan, containsLetters, Boolean].map(test => cells.findIndex(test));
  return indexes.find(index => index >= 0) ?? 0;
}

/** With no reading to compare, pinyin is what has tones and one syllable for each character. */
function createDraft(spelling: string, fields: readonly Field[]): UserWordInput {
  const characterCount = Array.from(spelling).filter(containsHan).length;
  const candidates = characterCount > 0 ? findPinyinCandidates(fields, characterCount) : [];
  const pinyin = candidates.find(
    ({ text, typed }) =>
      typed.tones.size > 0 &&
      splitSyllables(convertToNumberedPinyin(text) ?? '').length === characterCount,
  );
  const gloss = joinGloss(spelling, pinyin ? removePinyin(fields, pinyin) : fields);
  return { hanzi: spelling, pinyin: pinyin?.text ?? '', gloss };
}

export function matchRow(
  { text, cells }: ListRow,
  rowIndex: number,
  { findWords, wordColumn, hasTones }: MatchContext,
): EntryLine {
  const wordIndex = findWordCell(cells, wordColumn);
  const headwords = findHeadwords(cells[wordIndex]);
  const literal = getLiteralHeadword(cells[wordIndex]);
  const isIrregular = containsHan(literal.spelling) && !isAllHan(literal.spelling);
  let firstMatch: MatchedLine | undefined;
  for (const headword of isIrregular ? [literal, ...headwords] : headwords) {
    // The dictionary has entries such as "88" and "A", but a line matches on its hanzi.
    const readings = findWords(headword.spelling).filter(
      word => word.source === 'user' || containsHan(word.hanzi),
    );
    if (readings.length === 0) continue;
    const allFields = collectFields(cells, wordIndex, headword);
    const scriptChoice = applyOtherScript({ words: readings, fields: allFields }, findWords);
    const pinyinChoice = applyPinyin(scriptChoice, hasTones);
    const { words, fields } = pinyinChoice ?? scriptChoice;
    const note = joinGloss(headword.spelling, fields) || undefined;
    const match = { rowIndex, word: words[0], readings, note };
    if (pinyinChoice) return match;
    firstMatch ??= match;
  }
  if (firstMatch) return firstMatch;
  const [headword] = headwords;
  const fields = collectFields(cells, wordIndex, headword);
  return { rowIndex, text, draft: createDraft(headword.spelling || text, fields) };
}
