// Assigns each word the class by which reading cues can refer to it.
import type { PartOfSpeech } from '../../src/lib/content';
import type { TokenClass } from '../../src/lib/reading/cues';
import type { Sources } from './sources';
import type { JoinedWord } from './words';

const CLASSES_BY_PART_OF_SPEECH: Partial<Record<PartOfSpeech, TokenClass>> = {
  noun: '@noun',
  verb: '@verb',
  adjective: '@adjective',
  adverb: '@adverb',
  measure: '@measure',
  conjunction: '@conjunction',
  pronoun: '@pronoun',
  preposition: '@preposition',
  particle: '@particle',
  numeral: '@number',
};

const CLASSES_BY_JIEBA_TAG: [RegExp, TokenClass][] = [
  [/^n[rstz]/, '@name'],
  [/^[nstf]/, '@noun'],
  [/^v/, '@verb'],
  [/^(a|b|z$)/, '@adjective'],
  [/^d/, '@adverb'],
  [/^r/, '@pronoun'],
  [/^m/, '@number'],
  [/^q/, '@measure'],
  [/^p/, '@preposition'],
  [/^c/, '@conjunction'],
  [/^[uy]/, '@particle'],
  [/^[il]/, '@idiom'],
];

/** The syllabus's first part of speech takes precedence over jieba's tag. */
export function getTokenClass(word: JoinedWord, sources: Sources): TokenClass {
  const partOfSpeech = word.row?.pos[0];
  const tag = sources.statistics.get(word.hanzi)?.tag ?? '';
  return (
    (partOfSpeech && CLASSES_BY_PART_OF_SPEECH[partOfSpeech]) ??
    CLASSES_BY_JIEBA_TAG.find(([pattern]) => pattern.test(tag))?.[1] ??
    '@other'
  );
}
