// Generates snapshots in which every optional field is sometimes present and sometimes absent.
import fc from 'fast-check';

import { HSK_LEVELS, LANGUAGES } from '../../src/lib/content';
import { getDeckCardKey, getDeckNameKey } from '../../src/lib/decks';
import { DAILY_NEW_RANGE, READER_FONT_SIZE_RANGE, RETENTION_RANGE } from '../../src/lib/limits';
import { CARD_PHASES, RATINGS, READER_PINYIN_MODES, type Snapshot } from '../../src/lib/records';
import { TEA_ID, WATER_ID } from '../storage/scenario';
import { MONDAY, TUESDAY } from './records';

/** JSON syntax, invisible characters, an astral character and a lone surrogate. */
const character = fc.constantFrom(...'我喜欢喝茶。añ "\\{}[],\n\r\0\u2028\ufeff\u200b𠮷', '\ud800');
export const text = fc.string({ unit: character, minLength: 1, maxLength: 12 });
export const wordId = fc.constantFrom(TEA_ID, WATER_ID, '我:wo3', '𠮷:', 'id-1', '__proto__');

// Ids and timestamps come from small sets, so that two snapshots overlap and tie.
const id = fc.constantFrom('id-1', 'id-2', 'id-3', 'id-4', 'constructor');
const timestamp = fc.constantFrom(MONDAY, TUESDAY, '2027-01-05T11:00:00+01:00', '1970-01-01');
const count = fc.nat(1000);

function generateNumber(min: number, max: number) {
  return fc.double({ min, max, noNaN: true });
}

function generateRecord<Required extends object, Optional extends object>(
  required: { [Key in keyof Required]: fc.Arbitrary<Required[Key]> },
  optional: { [Key in keyof Optional]: fc.Arbitrary<Optional[Key]> },
) {
  return fc
    .tuple(fc.record(required), fc.record(optional, { requiredKeys: [] }))
    .map(([requiredFields, optionalFields]) => ({ ...requiredFields, ...optionalFields }));
}

function generateList<Row>(row: fc.Arbitrary<Row>, getKey: (row: Row) => string) {
  return fc.uniqueArray(row, { selector: getKey, maxLength: 4 });
}

const card = generateRecord(
  {
    wordId,
    state: fc.constantFrom(...CARD_PHASES),
    due: timestamp,
    stability: generateNumber(0, 1e6),
    difficulty: generateNumber(1, 10),
    // More than a snapshot has logs, so that an import derives no firstReview.
    reps: fc.integer({ min: 5, max: 7 }),
    lapses: count,
    starred: fc.boolean(),
    known: fc.boolean(),
  },
  {
    lastReview: timestamp,
    step: fc.nat(1),
    dueUtcOffset: fc.integer({ min: -720, max: 840 }),
    firstReview: timestamp,
    starredChangedAt: timestamp,
    knownChangedAt: timestamp,
    note: text,
    sentence: fc.record({ before: text, word: text, after: text }),
  },
);

const log = fc.record({
  id,
  wordId,
  rating: fc.constantFrom(...RATINGS),
  reviewedAt: timestamp,
  elapsedDays: generateNumber(0, 1e5),
  scheduledDays: generateNumber(0, 36_500),
});

const deck = generateRecord(
  {
    id,
    name: fc.oneof(text, fc.constantFrom('Tea', 'TEA', 'Tea (2)', '𠮷'.repeat(60))),
    kind: fc.constant('user' as const),
    createdAt: timestamp,
  },
  { level: text, situation: text, updatedAt: timestamp },
);

const word = generateRecord(
  {
    id,
    hanzi: text,
    pinyin: fc.constantFrom('', 'li3 ming2'),
    glossEn: fc.array(text, { maxLength: 2 }),
    glossEs: fc.array(text, { maxLength: 2 }),
    hsk3Level: fc.constantFrom(null, ...HSK_LEVELS),
    hsk2Level: fc.constantFrom(null, 1, 6),
    categories: fc.array(text, { maxLength: 2 }),
    source: fc.constant('user' as const),
  },
  { traditional: text, updatedAt: timestamp },
);

const reading = generateRecord(
  {
    id,
    title: text,
    body: text,
    comprehension: generateNumber(0, 100),
    createdAt: timestamp,
    updatedAt: timestamp,
  },
  {
    openedAt: timestamp,
    scrollOffset: count,
    corrections: fc.subarray([{ start: 0, end: 1, wordId: TEA_ID }]),
  },
);

export const settings = fc
  .record({
    uiLang: fc.constantFrom(...LANGUAGES),
    showEn: fc.boolean(),
    showEs: fc.boolean(),
    dailyNew: fc.integer(DAILY_NEW_RANGE),
    retention: generateNumber(RETENTION_RANGE.min, RETENTION_RANGE.max),
    reminderOn: fc.boolean(),
    reminderTime: fc.constantFrom('00:00', '19:00', '23:59'),
    playOnReveal: fc.boolean(),
    readerPinyin: fc.constantFrom(...READER_PINYIN_MODES),
    readerFontSize: fc.integer(READER_FONT_SIZE_RANGE),
  })
  .filter(({ showEn, showEs }) => showEn || showEs);

export const snapshot: fc.Arbitrary<Snapshot> = fc.record({
  cardStates: generateList(card, row => row.wordId),
  reviewLogs: generateList(log, row => row.id),
  userDecks: generateList(deck, row => row.id).filter(
    decks => new Set(decks.map(({ name }) => getDeckNameKey(name))).size === decks.length,
  ),
  deckCards: generateList(fc.record({ deckId: id, wordId, position: count }), getDeckCardKey),
  userWords: generateList(word, row => row.id),
  readings: generateList(reading, row => row.id),
  settings,
  studyState: generateRecord(
    { startedDeckIds: fc.uniqueArray(id, { maxLength: 3 }) },
    {
      allowance: fc.record({ studyDays: fc.array(count, { minLength: 1 }), usedCount: count }),
      lastDeckId: id,
    },
  ),
});
