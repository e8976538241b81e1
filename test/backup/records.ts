// Records with only the required fields, and a backup made of them.
import type { CardState, ReviewLog, Snapshot, UserDeck, UserWord } from '../../src/lib/records';
import { TEA_ID } from '../storage/scenario';

export const MONDAY = '2027-01-04T10:00:00.000Z';
export const TUESDAY = '2027-01-05T10:00:00.000Z';

type ReadingWithBody = Snapshot['readings'][number];

export function createCard(fields: Partial<CardState> = {}): CardState {
  return {
    wordId: TEA_ID,
    state: 'review',
    due: '2027-01-10T03:00:00.000Z',
    stability: 5.8,
    difficulty: 3.99,
    reps: 2,
    lapses: 0,
    lastReview: MONDAY,
    starred: false,
    known: false,
    ...fields,
  };
}

export function createLog(fields: Partial<ReviewLog> = {}): ReviewLog {
  return {
    id: 'log-1',
    wordId: TEA_ID,
    rating: 4,
    reviewedAt: MONDAY,
    elapsedDays: 0,
    scheduledDays: 6,
    ...fields,
  };
}

export function createUserDeck(fields: Partial<UserDeck> = {}): UserDeck {
  return { id: 'deck-1', name: 'Bebidas', kind: 'user', createdAt: MONDAY, ...fields };
}

export function createWord(fields: Partial<UserWord> = {}): UserWord {
  return {
    id: 'word-1',
    hanzi: '𠮷田',
    pinyin: 'ji2 tian2',
    glossEn: ['Yoshida'],
    glossEs: [],
    hsk3Level: null,
    hsk2Level: null,
    categories: [],
    source: 'user',
    ...fields,
  };
}

export function createReading(fields: Partial<ReadingWithBody> = {}): ReadingWithBody {
  return {
    id: 'reading-1',
    title: 'Té "]}, {[" \\',
    body: '茶。\n',
    comprehension: 100,
    createdAt: MONDAY,
    updatedAt: MONDAY,
    ...fields,
  };
}

export function createDocument(fields: object = {}) {
  const tokens = [{ text: '茶', wordId: TEA_ID }, { text: '。' }, { text: '\n' }];
  return {
    version: 1,
    exportedAt: TUESDAY,
    cardStates: [createCard()],
    reviewLogs: [createLog()],
    userDecks: [createUserDeck()],
    deckCards: [{ deckId: 'deck-1', wordId: TEA_ID, position: 0 }],
    userWords: [createWord()],
    readings: [{ ...createReading(), tokens }],
    settings: {
      uiLang: 'es',
      showEn: false,
      showEs: true,
      dailyNew: 5,
      retention: 0.85,
      reminderOn: false,
      reminderTime: '07:30',
    },
    ...fields,
  };
}

/** Returns the document's JSON with `value` at a path such as "cardStates[0].due". */
export function serializeWithValue(path: string, value: unknown) {
  const document = JSON.parse(JSON.stringify(createDocument()));
  const keys = path.split(/[.[\]]+/).filter(Boolean);
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], document);
  parent[keys[keys.length - 1]] = value;
  return JSON.stringify(document);
}
