// Creating, changing and deleting decks.
import { InputError } from '../../src/lib/inputError';
import {
  addToDeck,
  createDeck,
  deleteDeck,
  removeFromDeck,
  renameDeck,
  setDeckStarted,
} from '../../src/store/commands/decks';
import { selectDeckWordIds } from '../../src/store/selectors/decks';
import { toTimestamp } from '../scheduling/fixtures';
import { openStore } from '../support/openStore';
import {
  addDeck,
  failNextWrite,
  getCard,
  readStoredData,
  runReview,
  setLocalTime,
  WRITE_ERROR,
  type TestStore,
} from './study';

const TEA = '茶:cha2';
const WATER = '水:shui3';
const DRINK = '喝:he1';

let store: TestStore;
let deckId: string;

beforeEach(() => {
  store = openStore();
  deckId = store.dispatch(createDeck('Drinks', [{ wordId: TEA }, { wordId: WATER }]));
});

describe('createDeck', () => {
  test('stores and starts the deck', () => {
    expect(readStoredData(store)).toMatchObject({
      userDecks: [{ id: deckId, name: 'Drinks', kind: 'user' }],
      deckCards: [
        { deckId, wordId: TEA, position: 0 },
        { deckId, wordId: WATER, position: 1 },
      ],
      studyState: { startedDeckIds: [deckId], lastDeckId: deckId },
    });
  });

  test('a repeated word makes one card', () => {
    const id = store.dispatch(createDeck('Tea', [{ wordId: TEA }, { wordId: TEA }]));
    expect(selectDeckWordIds(store.getState(), id)).toEqual([TEA]);
  });

  test('refuses a deck without cards', () => {
    expect(() => store.dispatch(createDeck('Empty', []))).toThrow(
      new InputError({ code: 'deckEmpty' }),
    );
  });

  test('a failed write stores neither the deck nor its new words', () => {
    const storedData = readStoredData(store);
    failNextWrite(store);
    expect(() => addDeck(store, 'Names', ['name'])).toThrow(WRITE_ERROR);
    expect(readStoredData(store)).toEqual(storedData);
  });
});

describe('addToDeck', () => {
  test('appends and counts only the words that the deck lacks', () => {
    expect(store.dispatch(addToDeck(deckId, [{ wordId: DRINK }, { wordId: TEA }]))).toBe(1);
    expect(selectDeckWordIds(store.getState(), deckId)).toEqual([TEA, WATER, DRINK]);
  });

  test('a word added after a removal gets an unused position', () => {
    store.dispatch(removeFromDeck(deckId, TEA));
    store.dispatch(addToDeck(deckId, [{ wordId: DRINK }]));
    expect(readStoredData(store).deckCards.map(card => card.position)).toEqual([1, 2]);
  });

  test('leaves a paused deck paused', () => {
    store.dispatch(setDeckStarted(deckId, false));
    store.dispatch(addToDeck(deckId, [{ wordId: DRINK }]));
    expect(readStoredData(store).studyState.startedDeckIds).toEqual([]);
  });

  test('a card collects each distinct note', () => {
    store.dispatch(addToDeck(deckId, [{ wordId: TEA, note: 'green' }]));
    store.dispatch(
      addToDeck(
        deckId,
        ['black', 'green'].map(note => ({ wordId: TEA, note })),
      ),
    );
    expect(getCard(store, TEA)?.note).toBe('green\nblack');
  });

  test('a card keeps its first sentence', () => {
    for (const before of ['我喝', '他买']) {
      const sentence = { before, word: '茶', after: '。' };
      store.dispatch(addToDeck(deckId, [{ wordId: TEA, sentence }]));
    }
    expect(getCard(store, TEA)?.sentence?.before).toBe('我喝');
  });

  test('a note leaves the schedule unchanged', () => {
    runReview(store);
    const card = getCard(store, TEA);
    store.dispatch(addToDeck(deckId, [{ wordId: TEA, note: 'green' }]));
    expect(getCard(store, TEA)).toEqual({ ...card, note: 'green' });
  });
});

describe('removeFromDeck', () => {
  test("keeps the word's schedule", () => {
    runReview(store);
    store.dispatch(removeFromDeck(deckId, TEA));
    expect(selectDeckWordIds(store.getState(), deckId)).toEqual([WATER]);
    expect(getCard(store, TEA)?.state).toBe('review');
  });

  test('refuses to remove the last card', () => {
    store.dispatch(removeFromDeck(deckId, TEA));
    expect(() => store.dispatch(removeFromDeck(deckId, WATER))).toThrow(
      new InputError({ code: 'deckEmpty' }),
    );
  });
});

describe('deleteDeck', () => {
  test('leaves no reference to the deck', () => {
    store.dispatch(deleteDeck(deckId));
    expect(JSON.stringify(readStoredData(store))).not.toContain(deckId);
  });

  test('keeps the schedules and the logs', () => {
    runReview(store);
    const { cardStates, reviewLogs } = readStoredData(store);
    store.dispatch(deleteDeck(deckId));
    expect(readStoredData(store)).toMatchObject({ cardStates, reviewLogs });
  });

  test('leaves another deck with the same word unchanged', () => {
    const otherId = store.dispatch(createDeck('Tea', [{ wordId: TEA }]));
    store.dispatch(deleteDeck(deckId));
    expect(readStoredData(store)).toMatchObject({
      deckCards: [{ deckId: otherId, wordId: TEA }],
      studyState: { startedDeckIds: [otherId], lastDeckId: otherId },
    });
  });
});

const DECK_EDITS = [
  { name: 'addToDeck', createCommand: (id: string) => addToDeck(id, [{ wordId: DRINK }]) },
  { name: 'removeFromDeck', createCommand: (id: string) => removeFromDeck(id, TEA) },
  { name: 'renameDeck', createCommand: (id: string) => renameDeck(id, 'Menu') },
];

test.each(DECK_EDITS)('$name sets updatedAt', ({ createCommand }) => {
  setLocalTime(store, '2027-01-12T09:00');
  store.dispatch(createCommand(deckId));
  expect(readStoredData(store).userDecks[0].updatedAt).toBe(toTimestamp('2027-01-12T09:00'));
});

test.each([...DECK_EDITS, { name: 'deleteDeck', createCommand: deleteDeck }])(
  '$name throws for a built-in deck',
  ({ createCommand }) => {
    expect(() => store.dispatch(createCommand('hsk-1'))).toThrow('No user deck has the id hsk-1');
  },
);

test('starting a started deck keeps its priority', () => {
  store.dispatch(setDeckStarted('hsk-1', true));
  store.dispatch(setDeckStarted(deckId, true));
  expect(readStoredData(store).studyState.startedDeckIds).toEqual([deckId, 'hsk-1']);
});
