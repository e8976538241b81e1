// Record ids. User data stores word ids permanently, so their format must never change.
import { nanoid } from 'nanoid/non-secure';

import { getCitationSyllables } from './pinyin/syllables';

const WORD_ID_SEPARATOR = ':';
const RANDOM_ID_LENGTH = 16;

/** Returns an id such as "喜欢:xi3huan5". It ignores capitals and the spoken tone of 一 and 不. */
export function createWordId(hanzi: string, pinyin: string): string {
  return hanzi + WORD_ID_SEPARATOR + getCitationSyllables(hanzi, pinyin).join('');
}

export function getWordIdSpelling(wordId: string): string {
  return wordId.split(WORD_ID_SEPARATOR, 1)[0];
}

/** The card key that holds the known flag of a han character without a dictionary entry. */
export function createCharacterCardId(character: string): string {
  return character + WORD_ID_SEPARATOR;
}

/** Ids are not secrets, and Hermes has no crypto API, so the non-secure generator is enough. */
export function createRandomId(): string {
  return nanoid(RANDOM_ID_LENGTH);
}
