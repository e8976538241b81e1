// The zod schemas of a backup's records. Fields beyond the specification's are optional.
// docs/backup-format.md documents them.
import { z } from 'zod';

import { HSK_LEVELS, LANGUAGES } from '../content';
import {
  DAILY_NEW_RANGE,
  MAX_DECK_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
  READER_FONT_SIZE_RANGE,
  RETENTION_RANGE,
} from '../limits';
import { areCorrectionsValid } from '../reading/corrections';
import {
  CARD_PHASES,
  DEFAULT_SETTINGS,
  RATINGS,
  READER_PINYIN_MODES,
  type Snapshot,
} from '../records';
import { STEP_MINUTES } from '../scheduling/grading';
import { countCodePoints } from '../text';

const TIME_AND_OFFSET =
  /T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d+)?)?(Z|[+-]([01]\d|2[0-3]):?[0-5]\d)?$/;
/** A grade adds an interval to `lastReview`, and the result must keep a four-digit year. */
const MAX_LAST_REVIEW_TIME = Date.UTC(9000, 0);
/** Far above any interval, and low enough that a grade cannot overflow it to Infinity. */
const MAX_STABILITY = 1e15;
/** The study days are spread as arguments, whose number is limited. */
const MAX_ALLOWANCE_DAY_COUNT = 1000;

/** Other JSON writers store an absent value as null. */
function allowAbsent<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return schema
    .nullable()
    .transform(value => value ?? undefined)
    .optional();
}

function defaultIfAbsent<Value>(schema: z.ZodType<Value>, defaultValue: Value): z.ZodType<Value> {
  return schema.nullish().transform(value => value ?? defaultValue);
}

function createTextSchema(maxLength: number): z.ZodType<string> {
  return z.string().refine(text => text.length > 0 && countCodePoints(text) <= maxLength);
}

function limitRange(schema: z.ZodNumber, { min, max }: { min: number; max: number }): z.ZodNumber {
  return schema.min(min).max(max);
}

const id = z.string().min(1);
/** Unlike z.int(), it has no maximum that adding 1 to an imported value could exceed. */
const integer = z.number().refine(Number.isInteger);
const count = integer.min(0);
/** RFC 3339 allows a space for the T, but Date.parse is specified only with the T. */
const timestamp = z
  .string()
  .overwrite(text => text.replace(' ', 'T'))
  .refine(text => z.regexes.date.test(text.replace(TIME_AND_OFFSET, '')));

const cardState = z
  .object({
    wordId: id,
    state: z.enum(CARD_PHASES),
    due: timestamp,
    stability: z
      .number()
      .min(0)
      .transform(stability => Math.min(stability, MAX_STABILITY)),
    difficulty: z.number().min(0).max(10),
    reps: count,
    lapses: count,
    lastReview: allowAbsent(timestamp.refine(text => Date.parse(text) < MAX_LAST_REVIEW_TIME)),
    starred: z.boolean(),
    known: z.boolean(),
    step: allowAbsent(count.lt(STEP_MINUTES.length)),
    dueUtcOffset: allowAbsent(z.number().min(-1440).max(1440)),
    firstReview: allowAbsent(timestamp),
    starredChangedAt: allowAbsent(timestamp),
    knownChangedAt: allowAbsent(timestamp),
    note: allowAbsent(z.string()),
    sentence: allowAbsent(z.object({ before: z.string(), word: z.string(), after: z.string() })),
  })
  .refine(card => card.state === 'new' || card.difficulty >= 1, { path: ['difficulty'] });

const reviewLog = z.object({
  id,
  wordId: id,
  rating: z.literal(RATINGS),
  reviewedAt: timestamp,
  elapsedDays: z.number().min(0),
  scheduledDays: z.number().min(0),
});

const userDeck = z.object({
  id,
  name: createTextSchema(MAX_DECK_NAME_LENGTH),
  kind: z.literal('user'),
  level: allowAbsent(z.string()),
  situation: allowAbsent(z.string()),
  createdAt: timestamp,
  updatedAt: allowAbsent(timestamp),
});

const userWord = z.object({
  id,
  hanzi: z.string().min(1),
  traditional: allowAbsent(z.string()),
  pinyin: z.string(),
  glossEn: z.array(z.string()),
  glossEs: z.array(z.string()),
  hsk3Level: z.literal(HSK_LEVELS).nullable().default(null),
  hsk2Level: z.int().min(1).max(6).nullable().default(null),
  categories: z.array(z.string()),
  source: z.literal('user'),
  updatedAt: allowAbsent(timestamp),
});

/** A text has tens of thousands of tokens, for which one zod object each would be too slow. */
function isToken(value: { text?: unknown; wordId?: unknown } | null): boolean {
  return typeof value?.text === 'string' && typeof (value.wordId ?? '') === 'string';
}

const reading = z
  .object({
    id,
    title: createTextSchema(MAX_TITLE_LENGTH),
    body: createTextSchema(MAX_TEXT_LENGTH),
    tokens: z.custom(tokens => Array.isArray(tokens) && tokens.every(isToken)),
    comprehension: z.number().min(0).max(100),
    createdAt: timestamp,
    updatedAt: timestamp,
    openedAt: allowAbsent(timestamp),
    scrollOffset: allowAbsent(count),
    corrections: allowAbsent(z.array(z.object({ start: count, end: count, wordId: id }))),
  })
  .refine(({ corrections = [], body }) => areCorrectionsValid(corrections, body), {
    path: ['corrections'],
  })
  // Tokens derive from the body and the corrections, so they are checked but not kept.
  .transform(({ tokens: _tokens, ...fields }) => fields);

export type ListName = Exclude<keyof Snapshot, 'settings' | 'studyState'>;

export const RECORD_SCHEMAS: { [Name in ListName]: z.ZodType<Snapshot[Name][number]> } = {
  cardStates: cardState,
  reviewLogs: reviewLog,
  userDecks: userDeck,
  deckCards: z.object({ deckId: id, wordId: id, position: integer }),
  userWords: userWord,
  readings: reading,
};

const settings = z
  .object({
    uiLang: z.enum(LANGUAGES),
    showEn: z.boolean(),
    showEs: z.boolean(),
    dailyNew: limitRange(z.int(), DAILY_NEW_RANGE),
    retention: limitRange(z.number(), RETENTION_RANGE),
    reminderOn: z.boolean(),
    reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    playOnReveal: defaultIfAbsent(z.boolean(), DEFAULT_SETTINGS.playOnReveal),
    readerPinyin: defaultIfAbsent(z.enum(READER_PINYIN_MODES), DEFAULT_SETTINGS.readerPinyin),
    readerFontSize: defaultIfAbsent(
      limitRange(z.int(), READER_FONT_SIZE_RANGE),
      DEFAULT_SETTINGS.readerFontSize,
    ),
  })
  .refine(({ showEn, showEs }) => showEn || showEs, { path: ['showEn'] });

const allowance = z.object({
  studyDays: z
    .array(z.int())
    .min(1)
    .transform(studyDays => studyDays.slice(-MAX_ALLOWANCE_DAY_COUNT)),
  usedCount: count,
});

const studyState = z.object({
  startedDeckIds: z.array(id),
  allowance: allowAbsent(allowance),
  lastDeckId: allowAbsent(id),
});

/** In the outline each record is an empty object. RECORD_SCHEMAS checks the records themselves. */
const recordList = z.array(z.object({}));

export const OUTLINE_SCHEMA = z.object({
  exportedAt: timestamp,
  cardStates: recordList,
  reviewLogs: recordList,
  userDecks: recordList,
  deckCards: recordList,
  userWords: recordList,
  readings: recordList,
  settings,
  studyState: allowAbsent(studyState),
});
