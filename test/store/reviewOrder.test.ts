// Which cards a review shows, and in which order.
import { countRemainingCards } from '../../src/lib/scheduling/cursor';
import { countDueCards } from '../../src/lib/scheduling/queue';
import { createDeck, deleteDeck, setDeckStarted } from '../../src/store/commands/decks';
import { continueReview, startReview } from '../../src/store/commands/review';
import { commitChanges } from '../../src/store/commands/storage';
import { selectIsDeckStarted } from '../../src/store/selectors/decks';
import { AGAIN, createLearningCard, createReviewCard, GOOD } from '../scheduling/fixtures';
import { openStore } from '../support/openStore';
import {
  addCards,
  addDeck,
  createWordIds,
  finishReview,
  getCard,
  getCursor,
  getQueue,
  gradeShownCard,
  openStoreWithDeck,
  readStoredData,
  runReview,
  setLocalTime,
} from './study';

test('due steps come first, then reviews, then new cards', () => {
  const store = openStoreWithDeck(2);
  addCards(store, [createReviewCard('review'), createLearningCard('step', '2027-01-11T11:59')]);
  expect(runReview(store)).toEqual(['step', 'review', 'new0', 'new1']);
});

describe('a card on a step', () => {
  test('interrupts the queue once it is due', () => {
    const store = openStoreWithDeck(3);
    store.dispatch(startReview({}));
    gradeShownCard(store, AGAIN);
    setLocalTime(store, '2027-01-11T12:01');
    expect(finishReview(store)).toEqual(['new1', 'new0', 'new2']);
  });

  test.each([
    ['2027-01-11T12:00:59', 2],
    ['2027-01-11T12:01:00', 3],
  ])('counts as remaining only when due: at %s, %i cards remain', (time, expectedCount) => {
    const store = openStoreWithDeck(3);
    store.dispatch(startReview({}));
    gradeShownCard(store, AGAIN);
    const { cards } = store.getState().userData;
    expect(countRemainingCards(getCursor(store), cards, Date.parse(time))).toBe(expectedCount);
  });

  test('is not shown early unasked', () => {
    const store = openStoreWithDeck(2);
    expect(runReview(store, {}, GOOD)).toEqual(['new0', 'new1']);
    expect(runReview(store)).toEqual([]);
  });

  test('is shown early, once, on going on from the summary', () => {
    const store = openStoreWithDeck(2);
    runReview(store, {}, GOOD);
    store.dispatch(continueReview());
    expect(finishReview(store, AGAIN)).toEqual(['new0', 'new1']);
  });

  test('is shown early on request only if no other card is due', () => {
    const store = openStore();
    addCards(store, [createReviewCard('review'), createLearningCard('step', '2027-01-11T12:05')]);
    expect(runReview(store, { startsEarly: true })).toEqual(['review']);
    expect(runReview(store, { startsEarly: true })).toEqual(['step']);
  });
});

describe('with 600 cards overdue', () => {
  // Predicted recall rises with the index.
  const wordIds = createWordIds('overdue', 600);
  const cards = wordIds.map((wordId, index) => createReviewCard(wordId, { stability: index + 1 }));

  function openStoreWithBacklog() {
    const store = openStoreWithDeck(2);
    addCards(store, [...cards].reverse());
    setLocalTime(store, '2027-03-01T12:00');
    return store;
  }

  test('the count is the true one', () => {
    expect(countDueCards(getQueue(openStoreWithBacklog()))).toBe(600);
  });

  test('a full review shows all of them before the new cards', () => {
    expect(runReview(openStoreWithBacklog())).toEqual([...wordIds, 'new0', 'new1']);
  });

  test('a batch has the 30 least likely to be recalled', () => {
    expect(runReview(openStoreWithBacklog(), { isBatch: true })).toEqual(wordIds.slice(0, 30));
  });

  test('going on from a batch gives the next 30', () => {
    const store = openStoreWithBacklog();
    runReview(store, { isBatch: true });
    store.dispatch(continueReview());
    expect(finishReview(store)).toEqual(wordIds.slice(30, 60));
  });

  test('a batch rewrites no other card', () => {
    const store = openStoreWithBacklog();
    runReview(store, { isBatch: true });
    expect(wordIds.slice(30).map(wordId => getCard(store, wordId))).toEqual(cards.slice(30));
  });
});

describe('studying one deck', () => {
  test('shows only its own due and new cards', () => {
    const store = openStoreWithDeck(2);
    addCards(store, [createReviewCard('dueInside'), createReviewCard('dueOutside')]);
    const deckId = addDeck(store, 'Other', ['newInside', 'dueInside']);
    expect(runReview(store, { deckId })).toEqual(['dueInside', 'newInside']);
  });

  test('shares the daily limit with the other decks', () => {
    const store = openStoreWithDeck(30);
    runReview(store, { deckId: addDeck(store, 'Other', createWordIds('other', 3)) });
    expect(runReview(store)).toEqual(['new0', 'new1']);
  });

  test('starts the deck', () => {
    const store = openStore();
    store.dispatch(startReview({ deckId: 'hsk-1' }));
    expect(selectIsDeckStarted(store.getState(), 'hsk-1')).toBe(true);
  });
});

test('decks supply new cards in the order in which they were last started', () => {
  const store = openStore();
  const firstDeckId = addDeck(store, 'First', ['first']);
  addDeck(store, 'Second', ['second']);
  store.dispatch(setDeckStarted(firstDeckId, false));
  store.dispatch(setDeckStarted(firstDeckId, true));
  expect(runReview(store)).toEqual(['second', 'first']);
});

test.each([
  ['paused', (deckId: string) => setDeckStarted(deckId, false)],
  ['deleted', deleteDeck],
])('a %s deck supplies its due cards but no new ones', (_name, createCommand) => {
  const store = openStore();
  addCards(store, [createReviewCard('due')]);
  store.dispatch(createCommand(addDeck(store, 'Deck', ['due', 'new'])));
  expect(runReview(store)).toEqual(['due']);
});

describe('a word that is no longer in the dictionary', () => {
  const wordId = '旧词:jiu4ci2';

  test('keeps its card, which is never queued', () => {
    const store = openStore();
    const card = createReviewCard(wordId);
    store.dispatch(commitChanges({ put: { cards: [card] } }));
    expect(runReview(store)).toEqual([]);
    expect(readStoredData(store).cardStates).toEqual([card]);
  });

  test('is not queued as a new card', () => {
    const store = openStore();
    store.dispatch(createDeck('Deck', [{ wordId }, { wordId: '茶:cha2' }]));
    expect(runReview(store)).toEqual(['茶:cha2']);
  });
});
