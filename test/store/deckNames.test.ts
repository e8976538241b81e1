// The length and the uniqueness of deck names.
import { createUniqueDeckName, getDeckNameKey } from '../../src/lib/decks';
import { InputError } from '../../src/lib/inputError';
import { renameDeck } from '../../src/store/commands/decks';
import { openStore } from '../support/openStore';
import { addDeck, readStoredData, type TestStore } from './study';

const ASTRAL_CHARACTER = '\u{20bb7}';

let store: TestStore;
let deckId: string;

function listDeckNames() {
  return readStoredData(store).userDecks.map(deck => deck.name);
}

beforeEach(() => {
  store = openStore();
  addDeck(store, 'Lección 1', ['first']);
  deckId = addDeck(store, 'Drinks', ['second']);
});

describe.each([
  ['createDeck', (name: string) => addDeck(store, name, ['third'])],
  ['renameDeck', (name: string) => store.dispatch(renameDeck(deckId, name))],
])('%s', (_command, saveName) => {
  test.each([
    ['one character', '茶'],
    ['60 astral characters', ASTRAL_CHARACTER.repeat(60)],
    ['a name that differs from another by an accent', 'Leccion 1'],
    ['an emoji sequence', '\u{1f469}\u200d\u{1f3eb}'],
  ])('accepts %s', (_description, name) => {
    saveName(name);
    expect(listDeckNames()).toContain(name);
  });

  test('trims the name', () => {
    saveName('\u3000Menu ');
    expect(listDeckNames()).toContain('Menu');
  });

  test.each([
    ['an empty name', '', 'deckNameEmpty'],
    ['only whitespace', ' \u3000\t', 'deckNameEmpty'],
    ['only invisible characters', '\u200b \u2060', 'deckNameEmpty'],
    ['61 characters', 'a'.repeat(61), 'deckNameTooLong'],
    ['a taken name in another case', 'LECCIÓN 1', 'deckNameTaken'],
    ['a taken name with a combining accent', 'Leccio\u0301n 1', 'deckNameTaken'],
    ['a taken name with other whitespace', ' Lección\u00a0 1', 'deckNameTaken'],
    ['a taken name with a zero-width space', 'Lección 1\u200b', 'deckNameTaken'],
    ['the English name of a built-in deck', 'At the teahouse', 'deckNameTaken'],
    ['the Spanish name of a built-in deck', 'En la casa de té', 'deckNameTaken'],
  ] as const)('refuses %s', (_description, name, code) => {
    expect(() => saveName(name)).toThrow(new InputError({ code }));
    expect(listDeckNames()).toEqual(['Lección 1', 'Drinks']);
  });
});

test('a deck can take its own name in another case', () => {
  store.dispatch(renameDeck(deckId, 'DRINKS'));
  expect(listDeckNames()).toEqual(['Lección 1', 'DRINKS']);
});

describe('createUniqueDeckName', () => {
  const longestName = ASTRAL_CHARACTER.repeat(60);

  test.each([
    ['keeps a free name', 'Menu', [], 'Menu'],
    ['adds the first free suffix', 'Menu', ['menu', 'Menu (2)'], 'Menu (3)'],
    ['truncates at 60 code points', ASTRAL_CHARACTER.repeat(80), [], longestName],
    [
      'truncates to fit the suffix',
      longestName,
      [longestName],
      `${ASTRAL_CHARACTER.repeat(56)} (2)`,
    ],
  ])('%s', (_description, name, takenNames, expected) => {
    expect(createUniqueDeckName(name, new Set(takenNames.map(getDeckNameKey)))).toBe(expected);
  });
});
