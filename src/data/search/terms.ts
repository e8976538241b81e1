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

export function splitGlossWords(text: string): string[] {
  return foldText(text).match(/[a-z0-9]+/g) ?? [];
}

/** "to eat (a meal)" and "Eat" both give "eat". */
export function normalizePhrase(gloss: string): string {
  return splitGlossWords(gloss.replace(/\([^()]*\)/g, ' '))
    .join(' ')
    .replace(/^to /, '');
}

/** `letters` is toneless pinyin. People often type ü as u, so the index does not distinguish them. */
export function normalizeReading(letters: string): string {
  return letters.replace(/u:|v/g, 'u');
}

export function listWordTerms(
  word: Pick<Word, 'hanzi' | 'traditional' | 'pinyin' | 'glossEn' | 'glossEs'>,
): Set<string> {
  const terms = new Set<string>();
  for (const character of word.hanzi + (word.traditional ?? ''))
    terms.add(TERM_KINDS.character + character);

  const syllables = splitSyllables(word.pinyin.toLowerCase()).map(removeTone);
  const withErhuaSpelledOut = syllables.map(syllable => (syllable === 'r' ? 'er' : syllable));
  for (const spelling of [syllables, withErhuaSpelledOut])
    terms.add(TERM_KINDS.reading + normalizeReading(spelling.join('')));

  for (const glosses of [word.glossEn, word.glossEs]) {
    const text = glosses.join(';');
    splitGlossWords(text).forEach(glossWord => terms.add(TERM_KINDS.glossWord + glossWord));
    text
      .split(';')
      .map(normalizePhrase)
      .forEach((phrase, index) => {
        if (phrase === '' || phrase.split(' ').length > MAX_PHRASE_WORDS) return;
        terms.add((index === 0 ? TERM_KINDS.firstGloss : TERM_KINDS.gloss) + phrase);
      });
  }
  return terms;
}
