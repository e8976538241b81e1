// The terms under which a word is indexed. The content build and the search share these rules.
import type { Word } from '../../lib/content';
import { removeTone, splitSyllables } from '../../lib/pinyin/syllables';
import { foldText } from '../../lib/text';

/** The first character of a term names its kind. */
export const TERM_KINDS = {
  character: 'c',
  reading: 'r',
  firstGloss: 'f',
  gloss: 'g',
  glossWord: 'w',
};

/** Longer glosses are found by their words only, which keeps the index small. */
const MAX_PHRASE_WORDS = 3;
const LEADING_FUNCTION_WORD = /^(?:to be|to|an?|the|el|las?|los|una?) /;

/** An apostrophe does not end a word: "Xi'an" is not "xi" and "an". */
/** The code point keeps the index ASCII, which halves its size on Hermes. */
export function createCharacterTerm(character: string): string {
  return TERM_KINDS.character + character.codePointAt(0);
}

export function splitGlossWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

export function removeParentheticals(gloss: string): string {
  return gloss.replace(/\((?:[^()]|\([^()]*\))*\)/g, ' ');
}

/** "to eat (a meal)" and "Eat" both give "eat", and "el gato" gives "gato". */
export function normalizePhrase(gloss: string): string {
  return splitGlossWords(removeParentheticals(gloss)).join(' ').replace(LEADING_FUNCTION_WORD, '');
}

/** What follows a comma is a description, as in "Paris, capital of France". */
function listPhrases(glosses: readonly string[]): string[] {
  return glosses
    .flatMap(gloss => removeParentheticals(gloss).split(';'))
    .map(phrase => normalizePhrase(phrase.split(', ', 1)[0]));
}

/** `letters` is toneless pinyin. People often type ü as u, so the index does not distinguish them. */
export function normalizeReading(letters: string): string {
  return letters.replace(/u:|v/g, 'u');
}

export function listWordTerms(
  word: Pick<Word, 'hanzi' | 'traditional' | 'pinyin' | 'glossEn' | 'glossEs'>,
): Set<string> {
  const terms = new Set<string>();
  for (const character of word.hanzi + (word.traditional ?? '')) {
    terms.add(createCharacterTerm(character));
  }

  const syllables = splitSyllables(word.pinyin.toLowerCase()).map(removeTone);
  const withErhuaSpelledOut = syllables.map(syllable => (syllable === 'r' ? 'er' : syllable));
  for (const spelling of [syllables, withErhuaSpelledOut]) {
    terms.add(TERM_KINDS.reading + normalizeReading(spelling.join('')));
  }

  for (const glosses of [word.glossEn, word.glossEs]) {
    for (const glossWord of splitGlossWords(glosses.join(' '))) {
      terms.add(TERM_KINDS.glossWord + glossWord);
    }
    listPhrases(glosses).forEach((phrase, index) => {
      if (phrase === '' || phrase.split(' ').length > MAX_PHRASE_WORDS) return;
      terms.add((index === 0 ? TERM_KINDS.firstGloss : TERM_KINDS.gloss) + phrase);
    });
  }
  return terms;
}
