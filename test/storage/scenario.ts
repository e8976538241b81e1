// A store filled through the real commands, and ways to observe everything that it holds.
import { DEFAULT_SETTINGS, type Rating, type Snapshot } from '../../src/lib/records';
import { Journal } from '../../src/services/storage/journal';
import { importBackup, readSnapshot, type ImportMode } from '../../src/store/commands/backup';
import { defineUserWord, setKnown, setStarred } from '../../src/store/commands/cards';
import { createDeck } from '../../src/store/commands/decks';
import {
  correctReading,
  loadWordCounts,
  saveReading,
  saveReadingProgress,
} from '../../src/store/commands/readings';
import { gradeCurrentCard, startReview, undoLastAnswer } from '../../src/store/commands/review';
import { completeOnboarding, updateSettings } from '../../src/store/commands/settings';
import type { MemoryDatabase } from '../support/memoryDatabase';
import { openStore } from '../support/openStore';

export type TestStore = ReturnType<typeof openStore>;

export const TEA_ID = '茶:cha2';
export const WATER_ID = '水:shui3';

export function ignoreProgress() {}

/** For test files in which failed writes are expected, and so are their logged warnings. */
export function silenceWarnings() {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.warn).mockRestore());
}

export function gradeNextCard({ dispatch, getState, clock }: TestStore, rating: Rating) {
  if (!getState().review) dispatch(startReview({}));
  const cursor = getState().review?.cursor;
  if (cursor?.currentId === undefined) throw new Error('The review queue is empty');
  clock.time += 1000;
  dispatch(gradeCurrentCard(cursor, rating));
}

/** Compacts a journal that is below the threshold, which keeps the number of writes small. */
export function forceCompaction({ repository }: TestStore) {
  const spy = jest.spyOn(Journal.prototype, 'countUncompactedEntries').mockReturnValue(Infinity);
  repository.compactIfNeeded();
  spy.mockRestore();
}

/**
 * Holds every kind of record: a page of each table, two log chunks, an archived grade that was
 * undone, and a grade and a star that are still journal entries.
 */
export function openPopulatedStore(database?: MemoryDatabase) {
  const store = openStore({ database });
  const { dispatch } = store;
  dispatch(
    completeOnboarding({ uiLang: 'en', glosses: 'both', level: 1, marksLowerLevelsKnown: false }),
  );
  dispatch(updateSettings({ dailyNew: 30, reminderTime: '08:15' }));
  const word = dispatch(defineUserWord({ hanzi: '李明', pinyin: 'li3 ming2', gloss: 'Li Ming' }));
  const sentence = { before: '我喜欢喝', word: '茶', after: '。' };
  dispatch(createDeck('Drinks', [{ wordId: TEA_ID, note: 'té', sentence }, { wordId: word.id }]));
  const readingId = dispatch(saveReading({ title: 'Tea', body: '我喜欢喝茶。\n李明喝水。' }));
  dispatch(correctReading(readingId, { start: 1, end: 2, wordId: '喜:xi3' }));
  dispatch(saveReadingProgress(readingId, 7, dispatch(loadWordCounts(readingId))));
  dispatch(setKnown(['绿色:lu:4se4'], true));
  gradeNextCard(store, 4);
  gradeNextCard(store, 1);
  forceCompaction(store);
  dispatch(undoLastAnswer());
  gradeNextCard(store, 3);
  forceCompaction(store);
  gradeNextCard(store, 4);
  dispatch(setStarred(WATER_ID, true));
  return store;
}

export function createSnapshot(fields: Partial<Snapshot> = {}): Snapshot {
  return {
    cardStates: [],
    reviewLogs: [],
    userDecks: [],
    deckCards: [],
    userWords: [],
    readings: [],
    settings: DEFAULT_SETTINGS,
    studyState: { startedDeckIds: [] },
    ...fields,
  };
}

export function importSnapshot(store: TestStore, snapshot: Snapshot, mode: ImportMode = 'replace') {
  return store.dispatch(importBackup(snapshot, mode, ignoreProgress));
}

/** Reads every record, so it also finds damage in those that a launch does not read. */
export function readState({ repository, dispatch }: TestStore) {
  const snapshot = readSnapshot(repository);
  snapshot.readings.forEach(reading => dispatch(loadWordCounts(reading.id)));
  return {
    ...snapshot,
    logCount: repository.countLogs(),
    device: repository.getUserData().device,
    canUndoImport: repository.canUndoReplace(),
  };
}

export async function readDamages(store: TestStore) {
  await new Promise<void>(resolve => queueMicrotask(resolve));
  return store.getState().damages;
}

/** Starts the app on `database`, and returns all of its data and what the learner is told. */
export async function launchApp(database: MemoryDatabase) {
  const store = openStore({ database });
  const state = readState(store);
  const damages = await readDamages(store);
  return { store, state, damages, losses: damages.filter(damage => damage !== 'repaired') };
}
