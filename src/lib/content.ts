// The record types of the dictionary and of the built-in content.

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const HSK_LEVELS = [1, 2, 3, 4, 5, 6, '7-9'] as const;
export type HskLevel = (typeof HSK_LEVELS)[number];

export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'measure',
  'conjunction',
  'pronoun',
  'preposition',
  'particle',
  'numeral',
  'quantity',
  'prefix',
  'suffix',
  'interjection',
  'onomatopoeia',
] as const;
export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export interface MeasureWord {
  hanzi: string;
  pinyin: string;
}

export interface Word {
  id: string;
  hanzi: string;
  traditional?: string;
  /** Numbered, such as "ni3 hao3". Empty for a user word without a reading. */
  pinyin: string;
  glossEn: string[];
  glossEs: string[];
  hsk3Level: HskLevel | null;
  hsk2Level: number | null;
  categories: string[];
  audioKey?: string;
  source: 'builtin' | 'cedict' | 'user';
  partsOfSpeech?: PartOfSpeech[];
  /** The full CC-CEDICT senses, present where glossEn holds our own shorter glosses. */
  dictionarySenses?: string[];
  measureWords?: MeasureWord[];
  /** True for a row of content/extra-readings.tsv. */
  isExtraReading?: boolean;
  chengyuId?: string;
}

export interface ExampleToken {
  text: string;
  /** Absent on punctuation. */
  pinyin?: string;
}

export interface Example {
  id: string;
  wordId?: string;
  grammarId?: string;
  chengyuId?: string;
  zh: string;
  pinyin: string;
  tokens: ExampleToken[];
  en: string;
  es: string;
  audioKey: string;
}

export interface Category {
  id: string;
  nameEn: string;
  nameEs: string;
}

export interface BuiltinDeck {
  id: string;
  /** The English name. */
  name: string;
  nameEs: string;
  kind: 'builtin';
  level?: string;
  situation?: string;
  createdAt: string;
  cardCount: number;
}

export interface GrammarPoint {
  id: string;
  level: number;
  /** The English title. */
  title: string;
  titleEs: string;
  /** The English pattern. */
  pattern: string;
  patternEs: string;
  explanationEn: string;
  explanationEs: string;
}

export interface Chengyu {
  id: string;
  wordId: string;
  idiom: string;
  pinyin: string;
  literalEn: string;
  literalEs: string;
  figurativeEn: string;
  figurativeEs: string;
  storyEn: string;
  storyEs: string;
  audioKey: string;
}

export interface ConfusableSet {
  id: string;
  chars: string[];
}

export function getLevelDeckId(level: HskLevel): string {
  return `hsk-${level}`;
}

export function formatLevel(level: HskLevel | number): string {
  return `HSK ${level}`.replace('-', '–');
}
