// Reads pinyin as people type it: with marks, numbers or neither, and with ü, v or u:.
import { listHanCharacters } from '../text';
import { TONE_MARKS } from './display';
import { getTone, listSpokenTones, removeTone, splitSyllables } from './syllables';

export interface TypedPinyin {
  /** Lower-case letters, with ü as "v". */
  letters: string;
  /** The typed tones, by the index of the letter that carries the mark or precedes the digit. */
  tones: Map<number, number>;
  /** The letter indexes at which a typed separator or digit forces a new syllable. */
  boundaries: Set<number>;
}

/** 'neutralVariant' differs from the reading only in a neutral tone: xǐhuān for xǐhuan. */
export type PinyinMatch = 'exact' | 'neutralVariant' | 'prefix' | 'different';

const MAX_TYPED_LENGTH = 200;
const MAX_SYLLABLE_LENGTH = 6;
const SEPARATOR = /[\s'’‘\-/·,，]/;
const FINALS =
  'a(?:i|o|ng?)?|e(?:i|ng?)?|o(?:u|ng)?|i(?:a(?:o|ng?)?|e|u|ng?|ong)?|u(?:a(?:i|ng?)?|[oien])?|v(?:e|a?n)?';
const WITH_INITIAL = new RegExp(`^(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])(?:${FINALS})$`);
const WITHOUT_INITIAL = /^(?:a(?:i|o|ng?)?|e(?:i|r|ng?)?|ou?)$/;
const SYLLABIC_NASAL = /^h?(?:m|ng?)$/;

/** Returns null if `text` holds a character that pinyin cannot contain. */
export function parseTypedPinyin(text: string): TypedPinyin | null {
  if (text.length > MAX_TYPED_LENGTH) return null;
  const typed: TypedPinyin = { letters: '', tones: new Map(), boundaries: new Set() };
  const decomposed = text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/u:|u\u0308/g, 'v')
    .replace(/ɑ/g, 'a') // Textbooks print a and g as these IPA letters.
    .replace(/ɡ/g, 'g')
    .replace(/\u0306/g, TONE_MARKS[2]); // A breve is a common substitute for the caron.
  for (const character of decomposed) {
    const length = typed.letters.length;
    if (character >= 'a' && character <= 'z') {
      typed.letters += character;
    } else if (TONE_MARKS.includes(character)) {
      typed.tones.set(length - 1, TONE_MARKS.indexOf(character) + 1);
    } else if ('012345'.includes(character) && length > 0 && !typed.boundaries.has(length)) {
      typed.tones.set(length - 1, Number(character) || 5);
      typed.boundaries.add(length);
    } else if (SEPARATOR.test(character)) {
      typed.boundaries.add(length);
    } else {
      return null;
    }
  }
  return typed.letters ? typed : null;
}

/** In "nar3" the digit follows the erhua, but belongs to the syllable before it. */
function findTypedTone(
  typed: TypedPinyin,
  start: number,
  end: number,
  nextSyllable: string | undefined,
): number | undefined {
  for (let index = start; index < end; index++) {
    if (typed.tones.has(index)) return typed.tones.get(index);
  }
  const precedesErhua = nextSyllable === 'r5' && typed.letters[end] === 'r';
  return precedesErhua && typed.tones.get(end) !== 5 ? typed.tones.get(end) : undefined;
}

function canBeOneSyllable(typed: TypedPinyin, start: number, end: number): boolean {
  let toneCount = 0;
  for (let index = start; index < end; index++) {
    if (index > start && typed.boundaries.has(index)) return false;
    if (typed.tones.has(index)) toneCount++;
  }
  return toneCount <= 1;
}

/** Returns whether `typed` spells all of the word's reading, only its start, or neither. */
export function compareTypedPinyin(
  typed: TypedPinyin,
  word: { hanzi: string; pinyin: string },
): PinyinMatch {
  const syllables = splitSyllables(word.pinyin.toLowerCase());
  const characters = listHanCharacters(word.hanzi);
  let wholeMatch: PinyinMatch = 'exact';
  let start = 0;
  for (const [index, syllable] of syllables.entries()) {
    if (start >= typed.letters.length) return 'prefix';
    const isErhua = syllable === 'r5';
    const isErhuaSpelledOut = isErhua && typed.letters[start] === 'e';
    const expected = isErhuaSpelledOut ? 'er' : removeTone(syllable).replace('u:', 'v');
    const end = Math.min(start + expected.length, typed.letters.length);
    const actual = typed.letters.slice(start, end).replace(/^([jqxy])v/, '$1u');
    const hasSameLetters =
      expected.startsWith(actual) || expected.replace('v', 'u').startsWith(actual);
    if (!hasSameLetters || !canBeOneSyllable(typed, start, end)) return 'different';

    const tone = findTypedTone(typed, start, end, syllables[index + 1]);
    const expectedTones = listSpokenTones(characters[index], syllable);
    if (tone !== undefined && !isErhua && !expectedTones.includes(tone)) {
      // A lone syllable in the neutral tone is another word: 吗 ma and 妈 mā.
      if (syllables.length === 1 || (tone !== 5 && getTone(syllable) !== 5)) return 'different';
      wholeMatch = 'neutralVariant';
    }
    if (actual.length < expected.length) return typed.boundaries.has(end) ? 'different' : 'prefix';
    start = end;
  }
  return start === typed.letters.length ? wholeMatch : 'different';
}

function isSyllableAt(typed: TypedPinyin, start: number, end: number, isStrict: boolean): boolean {
  const letters = typed.letters.slice(start, end);
  const startsWord = start === 0 || typed.boundaries.has(start);
  const isWholeWord = startsWord && (end === typed.letters.length || typed.boundaries.has(end));
  return (
    canBeOneSyllable(typed, start, end) &&
    (WITH_INITIAL.test(letters) ||
      (WITHOUT_INITIAL.test(letters) && (startsWord || !isStrict)) ||
      (SYLLABIC_NASAL.test(letters) && isWholeWord) ||
      (letters === 'r' && start > 0))
  );
}

/** `isStrict` applies the orthographic rule that a, e and o start a syllable only after a separator. */
function splitTypedSyllables(typed: TypedPinyin, isStrict: boolean): string[] | undefined {
  const { letters } = typed;
  const syllablesFrom = new Map<number, string[]>([[letters.length, []]]);
  for (let start = letters.length - 1; start >= 0; start--) {
    for (let end = Math.min(start + MAX_SYLLABLE_LENGTH, letters.length); end > start; end--) {
      const rest = syllablesFrom.get(end);
      if (!rest || !isSyllableAt(typed, start, end, isStrict)) continue;
      const spelling = letters.slice(start, end);
      const tone = spelling === 'r' ? 5 : (findTypedTone(typed, start, end, rest[0]) ?? 5);
      const stored = spelling.replace(/^([jqxy])v/, '$1u').replace('v', 'u:');
      syllablesFrom.set(start, [stored + tone, ...rest]);
      break;
    }
  }
  return syllablesFrom.get(0);
}

/** Returns the stored form of `text`, or null if it is not pinyin. A missing tone is neutral. */
export function convertToNumberedPinyin(text: string): string | null {
  const typed = parseTypedPinyin(text);
  if (!typed) return null;
  const syllables = splitTypedSyllables(typed, true) ?? splitTypedSyllables(typed, false);
  return syllables?.join(' ') ?? null;
}
