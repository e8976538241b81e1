// Deck look-ups that cover both the built-in decks and the learner's own.
import { createSelector } from '@reduxjs/toolkit';

import { isUnstudied } from '../../lib/cards';
import { groupBy } from '../../lib/collections';
import type { BuiltinDeck } from '../../lib/content';
import { getDeckCardKey, getDeckNameKey } from '../../lib/decks';
import type { DeckCard, UserDeck } from '../../lib/records';
import type { RootState } from '../store';

export type Deck = BuiltinDeck | UserDeck;

export interface DeckProgress {
  /** Words that have been graded or marked known. */
  startedCount: number;
  cardCount: number;
}

const NO_WORD_IDS: readonly string[] = [];

/** Oldest first. */
export const selectUserDecks = createSelector(
  [(state: RootState) => state.userData.decks],
  (decks): UserDeck[] =>
    [...decks.values()].sort(
      (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
    ),
);

export const selectDeckCardsByDeck = createSelector(
  [(state: RootState) => state.userData.deckCards],
  (deckCards): Map<string, DeckCard[]> => {
    const cardsByDeck = groupBy(deckCards.values(), card => card.deckId);
    cardsByDeck.forEach(cards => cards.sort((first, second) => first.position - second.position));
    return cardsByDeck;
  },
);

const selectWordIdsByUserDeck = createSelector(
  [selectDeckCardsByDeck],
  (cardsByDeck): Map<string, string[]> =>
    new Map(Array.from(cardsByDeck, ([deckId, cards]) => [deckId, cards.map(card => card.wordId)])),
);

export function selectDeck(state: RootState, deckId: string): Deck | undefined {
  return state.userData.decks.get(deckId) ?? state.content.catalog.getDeck(deckId);
}

/** In deck order. The array keeps its identity until a user deck's cards change. */
export function selectDeckWordIds(state: RootState, deckId: string): readonly string[] {
  if (selectDeck(state, deckId)?.kind === 'builtin') {
    return state.content.catalog.getDeckWordIds(deckId);
  }
  return selectWordIdsByUserDeck(state).get(deckId) ?? NO_WORD_IDS;
}

export function selectIsInUserDeck(state: RootState, deckId: string, wordId: string): boolean {
  return state.userData.deckCards.get(getDeckCardKey({ deckId, wordId })) !== undefined;
}

export function selectIsDeckStarted(state: RootState, deckId: string): boolean {
  return state.userData.studyState.startedDeckIds.includes(deckId);
}

export function selectDeckProgress(state: RootState, deckId: string): DeckProgress {
  const wordIds = selectDeckWordIds(state, deckId);
  const startedIds = wordIds.filter(wordId => !isUnstudied(state.userData.cards.get(wordId)));
  return { startedCount: startedIds.length, cardCount: wordIds.length };
}

/** The name keys of all decks except `exceptDeckId`, for findDeckNameProblem. */
export function selectTakenDeckNames(state: RootState, exceptDeckId?: string): Set<string> {
  const builtinNames = state.content.catalog.getDecks().flatMap(deck => [deck.name, deck.nameEs]);
  const userDecks = selectUserDecks(state).filter(deck => deck.id !== exceptDeckId);
  return new Set([...builtinNames, ...userDecks.map(deck => deck.name)].map(getDeckNameKey));
}

export function selectDecksOfWord(state: RootState, wordId: string): Deck[] {
  const { catalog } = state.content;
  return [
    ...catalog.getDecks().filter(deck => catalog.getDeckWordIds(deck.id).includes(wordId)),
    ...selectUserDecks(state).filter(deck => selectIsInUserDeck(state, deck.id, wordId)),
  ];
}
