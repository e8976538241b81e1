// Drives the store's study commands as the screens do.
import type { CardState, Rating } from '../../src/lib/records';
import { createUserWord } from '../../src/lib/userWords';
import { readSnapshot } from '../../src/store/commands/backup';
import { createDeck } from '../../src/store/commands/decks';
import { gradeCurrentCard, recordStudyDay, startReview } from '../../src/store/commands/review';
import { updateSettings } from '../../src/store/commands/settings';
import { commitChanges } from '../../src/store/commands/storage';
import { selectQueue } from '../../src/store/selectors/queue';
import { selectCard } from '../../src/store/selectors/words';
import type { ReviewScope } from '../../src/store/slices';
import { EASY } from '../scheduling/fixtures';
import { openStore } from '../support/openStore';

export type TestStore = ReturnType<typeof openStore>;

export const WRITE_ERROR = new Error('ENOSPC: no space left on device');

export function createWordIds(prefix: string, count: number) {
  return Array.from({ length: count }, (_, index) => `${prefix}${index}`);
}

function createWord(id: string) {
  return { ...createUserWord({ hanzi: '词', pinyin: 'ci2', gloss: id }, 'en', 0), id };
}

/** Creates a deck of user words with these ids, and returns its id. */
export function addDeck(store: TestStore, name: string, wordIds: string[]) {
  const entries = wordIds.map(wordId => ({ wordId, newWord: createWord(wordId) }));
  return store.dispatch(createDeck(name, entries));
}

/** Stores `cards` outside any deck, each with a user word. */
export function addCards(store: TestStore, cards: CardState[]) {
  const userWords = cards.map(card => createWord(card.wordId));
  store.dispatch(commitChanges({ put: { cards, userWords } }));
}

/** The deck's words are "new0", "new1" and so on. The daily limit is 5. */
export function openStoreWithDeck(cardCount: number) {
  const store = openStore();
  store.dispatch(updateSettings({ dailyNew: 5 }));
  addDeck(store, 'Deck', createWordIds('new', cardCount));
  return store;
}

export function relaunchApp({ database, loadAsset, clock }: TestStore) {
  const store = openStore({ database, loadAsset });
  store.clock.time = clock.time;
  return store;
}

export function setLocalTime(store: TestStore, localTime: string) {
  store.clock.time = Date.parse(localTime);
}

/** The app goes to the background and comes back when the clock shows `localTime`. */
export function resumeAppAt(store: TestStore, localTime: string) {
  store.dispatch(recordStudyDay());
  setLocalTime(store, localTime);
  store.dispatch(recordStudyDay());
}

export function failNextWrite(store: TestStore) {
  store.database.beforeWrite = jest.fn().mockImplementationOnce(() => {
    throw WRITE_ERROR;
  });
}

export function getQueue(store: TestStore) {
  return selectQueue(store.getState(), store.clock.time);
}

export function getCard(store: TestStore, wordId: string) {
  return selectCard(store.getState(), wordId);
}

export function getCursor(store: TestStore) {
  return store.getState().review!.cursor;
}

/** Reads the data as the next launch would, so that it holds only what was written. */
export function readStoredData(store: TestStore) {
  return readSnapshot(relaunchApp(store).repository);
}

export function gradeShownCard(store: TestStore, rating: Rating) {
  store.dispatch(gradeCurrentCard(getCursor(store), rating));
}

/** Grades cards until the summary, and returns their ids in the order shown. */
export function finishReview(store: TestStore, rating: Rating = EASY) {
  const shownIds: string[] = [];
  while (getCursor(store).currentId !== undefined) {
    shownIds.push(getCursor(store).currentId!);
    gradeShownCard(store, rating);
  }
  return shownIds;
}

export function runReview(store: TestStore, scope: ReviewScope = {}, rating: Rating = EASY) {
  store.dispatch(startReview(scope));
  return finishReview(store, rating);
}
