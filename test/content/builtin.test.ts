// The size and the rules of the real built-in content.
import { getLevelDeckId, HSK_LEVELS, type HskLevel } from '../../src/lib/content';
import { splitSyllables } from '../../src/lib/pinyin/syllables';
import { listHanCharacters } from '../../src/lib/text';
import { catalog, dictionary } from './realContent';

const EXAMPLE_LEVELS = [1, 2, 3, 4, 5, 6] as const;

function listDeckWords(deckId: string) {
  return catalog.getDeckWordIds(deckId).map(wordId => dictionary.getWord(wordId)!);
}

function listLevelWords(level: HskLevel) {
  return listDeckWords(getLevelDeckId(level));
}

function listLevelExamples(level: HskLevel) {
  return listLevelWords(level).flatMap(word =>
    catalog.getWordExamples(word).filter(example => example.wordId === word.id),
  );
}

const words = HSK_LEVELS.flatMap(listLevelWords);
const wordExamples = EXAMPLE_LEVELS.flatMap(listLevelExamples);
const grammarExamples = catalog
  .getGrammarPoints()
  .flatMap(({ id }) => catalog.getEntryExamples('grammar', id));
const chengyuExamples = catalog
  .getChengyuEntries()
  .flatMap(({ id }) => catalog.getEntryExamples('chengyu', id));
const situationDecks = catalog.getDecks().filter(deck => deck.situation);

test('the levels hold the 10,958 words of the 2025 syllabus', () => {
  expect(HSK_LEVELS.map(level => listLevelWords(level).length)).toEqual([
    300, 198, 497, 997, 1591, 1792, 5583,
  ]);
  expect(new Set(words).size).toBe(10_958);
});

test('every word has glosses in both languages and a category', () => {
  const incompleteWords = words.filter(word =>
    [word.glossEn, word.glossEs, word.categories].some(list => list.length === 0),
  );
  expect(incompleteWords).toEqual([]);
});

test('each of the 5,375 words of levels 1 to 6 has one example', () => {
  expect(wordExamples).toHaveLength(5375);
  expect(new Set(wordExamples.map(example => example.wordId)).size).toBe(5375);
});

test.each(EXAMPLE_LEVELS)(
  'across level %i, 90%% of the examples’ other words are no harder',
  level => {
    const allowedLevels = HSK_LEVELS.slice(0, Math.max(level, 2));
    const allowedSpellings = new Set(allowedLevels.flatMap(listLevelWords).map(word => word.hanzi));
    const otherTokens = listLevelExamples(level).flatMap(({ tokens, wordId }) =>
      tokens.filter(({ text, pinyin }) => pinyin && text !== dictionary.getWord(wordId!)?.hanzi),
    );
    const allowedTokens = otherTokens.filter(token => allowedSpellings.has(token.text));
    expect(allowedTokens.length / otherTokens.length).toBeGreaterThanOrEqual(0.9);
  },
);

test('every example has one syllable per hanzi', () => {
  const misalignedExamples = [...wordExamples, ...grammarExamples, ...chengyuExamples].filter(
    ({ zh, pinyin }) => listHanCharacters(zh).length !== splitSyllables(pinyin).length,
  );
  expect(misalignedExamples).toEqual([]);
});

test('there are 33 decks, of which 26 are by situation', () => {
  expect(catalog.getDecks()).toHaveLength(33);
  expect(situationDecks).toHaveLength(26);
});

test('a deck’s cardCount is its number of words', () => {
  expect(
    catalog.getDecks().filter(deck => deck.cardCount !== listDeckWords(deck.id).length),
  ).toEqual([]);
});

test('a situation deck has 25 to 80 words', () => {
  expect(situationDecks.filter(({ cardCount }) => cardCount < 25 || cardCount > 80)).toEqual([]);
});

test('a situation deck has its easiest words first', () => {
  for (const deck of situationDecks) {
    const levelIndexes = listDeckWords(deck.id).map(word => HSK_LEVELS.indexOf(word.hsk3Level!));
    expect(levelIndexes).toEqual([...levelIndexes].sort());
  }
});

test('a level deck has its commonest words first', () => {
  const firstSpellings = listLevelWords(1)
    .slice(0, 10)
    .map(word => word.hanzi);
  expect(firstSpellings).toEqual(expect.arrayContaining(['的', '了', '是', '我']));
});

test('every category has words, and none has more than 15% of them', () => {
  const wordCounts = catalog.getCategories().map(({ id }) => catalog.getCategoryWordIds(id).length);
  expect(wordCounts).toHaveLength(33);
  expect(Math.min(...wordCounts)).toBeGreaterThan(0);
  expect(Math.max(...wordCounts) / words.length).toBeLessThanOrEqual(0.15);
});

test('there are 371 grammar points with two examples each', () => {
  expect(catalog.getGrammarPoints()).toHaveLength(371);
  expect(grammarExamples).toHaveLength(742);
});

test('there are 400 chengyu with two examples each', () => {
  expect(catalog.getChengyuEntries()).toHaveLength(400);
  expect(chengyuExamples).toHaveLength(800);
});

test('the word of every chengyu leads to its entry', () => {
  const unlinkedEntries = catalog
    .getChengyuEntries()
    .filter(({ id, wordId }) => dictionary.getWord(wordId)?.chengyuId !== id);
  expect(unlinkedEntries).toEqual([]);
});

test('there are at least 200 confusable sets', () => {
  expect(catalog.getConfusableSets().length).toBeGreaterThanOrEqual(200);
});
