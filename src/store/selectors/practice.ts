// The decks that practice offers, and a deck as the input of the round builders.
import { getLevelDeckId } from '../../lib/content';
import type { PracticeSource } from '../../lib/practice/round';
import type { RootState } from '../store';
import { selectDeck, selectDeckWordIds, type Deck } from './decks';
import { selectSettings, selectWord, selectWordFinder } from './words';

/** Returns the started decks in the order they were started, then HSK 1. */
export function selectSuggestedDecks(state: RootState): Deck[] {
  const deckIds = new Set([...state.userData.studyState.startedDeckIds, getLevelDeckId(1)]);
  return [...deckIds].flatMap(deckId => selectDeck(state, deckId) ?? []);
}

export function selectPracticeSource(state: RootState, deckId: string): PracticeSource {
  const { catalog } = state.content;
  return {
    wordIds: selectDeckWordIds(state, deckId),
    confusableSets: catalog.getConfusableSets(),
    glossSettings: selectSettings(state),
    getWord: wordId => selectWord(state, wordId),
    findWords: spelling => selectWordFinder(state)(spelling),
    getExamples: word => catalog.getWordExamples(word),
  };
}
