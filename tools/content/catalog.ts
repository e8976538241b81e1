// Compiles the categories, the level and situation decks, and the confusable sets.
import type { CatalogAsset } from '../../src/data/assets';
import { packIntegers } from '../../src/data/packed';
import {
  formatLevel,
  getLevelDeckId,
  HSK_LEVELS,
  type BuiltinDeck,
  type ConfusableSet,
} from '../../src/lib/content';
import { countCodePoints } from '../../src/lib/text';
import type { ProblemList } from './problems';
import type { Row, Tables } from './tables';
import type { WordList } from './wordList';
import type { JoinedWord } from './words';

/** A constant keeps the build repeatable. */
const BUILTIN_DECK_CREATED_AT = '2027-01-01T00:00:00.000Z';

interface DeckWithWords {
  deck: Omit<BuiltinDeck, 'kind' | 'createdAt' | 'cardCount'>;
  words: JoinedWord[];
}

function resolveDeckWords(
  row: Row<'decks'>,
  wordList: WordList,
  problems: ProblemList,
): JoinedWord[] {
  const words: JoinedWord[] = [];
  for (const reference of row.words) {
    const [hanzi, pinyin] = reference.split(/[{}]/);
    const candidates = wordList
      .findByHanzi(hanzi)
      .filter(word => word.row && (!pinyin || word === wordList.findWord(hanzi, pinyin)));
    if (candidates.length === 0) problems.add(row, `unknown word ${reference}`);
    else if (candidates.length > 1) problems.add(row, `the reading of ${hanzi} must be stated`);
    else if (words.includes(candidates[0])) problems.add(row, `repeated word ${reference}`);
    else words.push(candidates[0]);
  }
  // A word's index ranks it by level and then by frequency, so this puts the easiest first.
  return words.sort((first, second) => wordList.getIndex(first) - wordList.getIndex(second));
}

export function compileCatalog(
  tables: Tables,
  wordList: WordList,
  problems: ProblemList,
): CatalogAsset {
  problems.checkUnique(tables.categories, 'id', row => row.id);
  problems.checkUnique(tables.decks, 'id', row => row.id);
  const builtinWords = wordList.words.filter(word => word.row);
  const packWords = (words: JoinedWord[]): string =>
    packIntegers(words.map(word => wordList.getIndex(word)));

  const levelDecks = HSK_LEVELS.map((level): DeckWithWords => {
    const name = formatLevel(level);
    return {
      deck: { id: getLevelDeckId(level), name, nameEs: name, level: String(level) },
      words: builtinWords.filter(word => word.row?.level === level),
    };
  });
  const situationDecks = tables.decks.map((row): DeckWithWords => ({
    deck: { id: `situation-${row.id}`, name: row.en, nameEs: row.es, situation: row.id },
    words: resolveDeckWords(row, wordList, problems),
  }));
  const decks = [...levelDecks, ...situationDecks];

  return {
    categories: tables.categories.map(({ id, en, es }) => ({ id, nameEn: en, nameEs: es })),
    decks: decks.map(({ deck, words }) => ({
      ...deck,
      kind: 'builtin',
      createdAt: BUILTIN_DECK_CREATED_AT,
      cardCount: words.length,
    })),
    deckWords: Object.fromEntries(decks.map(({ deck, words }) => [deck.id, packWords(words)])),
    categoryWords: Object.fromEntries(
      tables.categories.map(({ id }) => [
        id,
        packWords(builtinWords.filter(word => word.row?.categories.includes(id))),
      ]),
    ),
  };
}

export function compileConfusables(
  rows: readonly Row<'confusables'>[],
  wordList: WordList,
  problems: ProblemList,
): ConfusableSet[] {
  problems.checkUnique(rows, 'set', row => [...row.characters].sort().join(''));
  return rows.map(row => {
    const chars = row.characters;
    if (chars.length < 2 || new Set(chars).size !== chars.length) {
      problems.add(row, 'expected at least 2 characters, all distinct');
    }
    for (const character of chars) {
      if (countCodePoints(character) !== 1 || wordList.findByHanzi(character).length === 0) {
        problems.add(row, `"${character}" is not a simplified character of the dictionary`);
      }
    }
    return { id: chars.join(''), chars };
  });
}
