// The learner's records, as stored and exported. Dates are ISO 8601 strings.
import type { Language, Word } from './content';

export const RATINGS = [1, 2, 3, 4] as const;
/** Again, Hard, Good, Easy. */
export type Rating = (typeof RATINGS)[number];

export const CARD_PHASES = ['new', 'learning', 'review', 'relearning'] as const;

/** The sentence of a text in which a word was found, split around the word. */
export interface SourceSentence {
  before: string;
  word: string;
  after: string;
}

export interface CardState {
  wordId: string;
  state: (typeof CARD_PHASES)[number];
  due: string;
  stability: number;
  difficulty: number;
  reps: number;
  lapses: number;
  lastReview?: string;
  starred: boolean;
  known: boolean;
  /** The index of the current learning or relearning step. */
  step?: number;
  /** Minutes east of UTC at `due`. It keeps the due day the same after a change of time zone. */
  dueUtcOffset?: number;
  firstReview?: string;
  starredChangedAt?: string;
  knownChangedAt?: string;
  note?: string;
  sentence?: SourceSentence;
}

export interface ReviewLog {
  id: string;
  wordId: string;
  rating: Rating;
  reviewedAt: string;
  elapsedDays: number;
  scheduledDays: number;
}

export interface UserDeck {
  id: string;
  name: string;
  kind: 'user';
  level?: string;
  situation?: string;
  createdAt: string;
  /** The last change to the deck's name or cards. */
  updatedAt?: string;
}

export interface DeckCard {
  deckId: string;
  wordId: string;
  position: number;
}

export interface UserWord extends Word {
  source: 'user';
  updatedAt?: string;
}

/** The learner's choice of word for a range of a text. Offsets are UTF-16 code units. */
export interface Correction {
  start: number;
  end: number;
  wordId: string;
}

/** A saved text without its body, which is read on demand. */
export interface Reading {
  id: string;
  title: string;
  /** As of the last time that the text was open. */
  comprehension: number;
  createdAt: string;
  updatedAt: string;
  openedAt?: string;
  /** The UTF-16 offset of the first visible line. */
  scrollOffset?: number;
  corrections?: Correction[];
}

export const READER_PINYIN_MODES = ['off', 'unknown', 'all'] as const;
export type ReaderPinyinMode = (typeof READER_PINYIN_MODES)[number];

export interface Settings {
  uiLang: Language;
  showEn: boolean;
  showEs: boolean;
  dailyNew: number;
  retention: number;
  reminderOn: boolean;
  /** "HH:MM" */
  reminderTime: string;
  playOnReveal: boolean;
  readerPinyin: ReaderPinyinMode;
  readerFontSize: number;
}

export const DEFAULT_SETTINGS: Settings = {
  uiLang: 'en',
  showEn: true,
  showEs: true,
  dailyNew: 20,
  retention: 0.9,
  reminderOn: false,
  reminderTime: '19:00',
  playOnReveal: false,
  readerPinyin: 'off',
  readerFontSize: 22,
};

/** The new cards introduced in the current period. See scheduling/allowance.ts. */
export interface Allowance {
  studyDays: number[];
  usedCount: number;
}

export interface StudyState {
  /** In the order in which they were started. */
  startedDeckIds: string[];
  allowance?: Allowance;
  /** The deck to which a word was last added. */
  lastDeckId?: string;
}

export const DEFAULT_STUDY_STATE: StudyState = { startedDeckIds: [] };

/** Everything that a backup holds, in memory. */
export interface Snapshot {
  cardStates: CardState[];
  reviewLogs: ReviewLog[];
  userDecks: UserDeck[];
  deckCards: DeckCard[];
  userWords: UserWord[];
  readings: (Reading & { body: string })[];
  settings: Settings;
  studyState: StudyState;
}

export function formatTimestamp(time: number): string {
  return new Date(time).toISOString();
}
