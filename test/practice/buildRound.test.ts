// Rounds built from the store, on the real content.
import { formatPinyin } from '../../src/lib/pinyin/display';
import { buildLookAlikeRound } from '../../src/lib/practice/lookAlike';
import { buildRound, findAlternativeDeck } from '../../src/screens/practice/buildRound';
import { createDeck, setDeckStarted } from '../../src/store/commands/decks';
import { selectPracticeSource, selectSuggestedDecks } from '../../src/store/selectors/practice';
import { createGeneratedAssetLoader } from '../../tools/content/generated';
import { openStore } from '../support/openStore';
import { forEachRandomSource, keepOrder } from './sources';

const MODES = ['lookAlike', 'buildSentence', 'matchingPairs'] as const;
const ONE_CARD = [{ wordId: '茶:cha2' }];
const loadAsset = createGeneratedAssetLoader();

test.each(MODES)('every built-in deck has enough words for %s', mode => {
  const state = openStore({ loadAsset }).getState();
  const deckIds = state.content.catalog.getDecks().map(deck => deck.id);
  forEachRandomSource(random => {
    expect(deckIds.filter(deckId => buildRound(state, { mode, deckId }, random))).toEqual(deckIds);
  }, 3);
});

test('exactly one look-alike option spells a word with the pinyin that is shown', () => {
  const source = selectPracticeSource(openStore({ loadAsset }).getState(), 'hsk-1');
  forEachRandomSource(random => {
    for (const { word, answer, options } of buildLookAlikeRound(source, random)!) {
      const validOptions = options.filter(option =>
        source
          .findWords(word.hanzi.replace(answer, option))
          .some(entry => formatPinyin(entry.pinyin) === formatPinyin(word.pinyin)),
      );
      expect(validOptions).toEqual([answer]);
    }
  });
});

test('without a started deck, only HSK 1 is suggested', () => {
  expect(selectSuggestedDecks(openStore({ loadAsset }).getState()).map(deck => deck.id)).toEqual([
    'hsk-1',
  ]);
});

test('started decks are suggested first, in the order they were started', () => {
  const { dispatch, getState } = openStore({ loadAsset });
  dispatch(setDeckStarted('hsk-3', true));
  dispatch(setDeckStarted('hsk-2', true));
  expect(selectSuggestedDecks(getState()).map(deck => deck.id)).toEqual([
    'hsk-3',
    'hsk-2',
    'hsk-1',
  ]);
});

test.each(MODES)('the alternative deck for %s skips a started deck with too few words', mode => {
  const { dispatch, getState } = openStore({ loadAsset });
  const deckId = dispatch(createDeck('First', ONE_CARD));
  dispatch(createDeck('Second', ONE_CARD));
  dispatch(setDeckStarted('hsk-2', true));
  expect(findAlternativeDeck(getState(), { mode, deckId }, keepOrder)?.id).toBe('hsk-2');
});
