// Commands that create, change, start and pause decks. Each is one atomic change.
import { mergeNotes } from '../../lib/cards';
import { findDeckNameProblem, getDeckCardKey } from '../../lib/decks';
import { createRandomId } from '../../lib/ids';
import { InputError, throwIfProblem } from '../../lib/inputError';
import {
  formatTimestamp,
  type CardState,
  type SourceSentence,
  type StudyState,
  type UserDeck,
  type UserWord,
} from '../../lib/records';
import type { ChangeSet } from '../../services/storage/userData';
import {
  selectDeckCardsByDeck,
  selectDeckWordIds,
  selectIsInUserDeck,
  selectTakenDeckNames,
} from '../selectors/decks';
import type { Command, RootState } from '../store';
import { getOrCreateCard } from './cards';
import { commitChanges } from './storage';

export interface DeckEntry {
  wordId: string;
  note?: string;
  sentence?: SourceSentence;
  /** The word to create, if `wordId` names a user word that does not exist yet. */
  newWord?: UserWord;
}

function getUserDeck(state: RootState, deckId: string): UserDeck {
  const deck = state.userData.decks.get(deckId);
  if (!deck) throw new Error(`No user deck has the id ${deckId}`);
  return deck;
}

/** A card keeps its first sentence. A different note is added to its note, so that none is lost. */
function annotateCard(card: CardState, { note, sentence }: DeckEntry): CardState {
  return {
    ...card,
    note: mergeNotes(card.note || undefined, note || undefined),
    sentence: card.sentence ?? sentence,
  };
}

function createEntryRows(
  state: RootState,
  deck: UserDeck,
  entries: readonly DeckEntry[],
  now: number,
): ChangeSet['put'] {
  const existingCards = selectDeckCardsByDeck(state).get(deck.id) ?? [];
  const firstPosition = (existingCards[existingCards.length - 1]?.position ?? -1) + 1;
  const addedWordIds = [...new Set(entries.map(entry => entry.wordId))].filter(
    wordId => !selectIsInUserDeck(state, deck.id, wordId),
  );
  const cards = new Map<string, CardState>();
  for (const entry of entries.filter(({ note, sentence }) => note || sentence)) {
    const card = cards.get(entry.wordId) ?? getOrCreateCard(state, entry.wordId, now);
    cards.set(entry.wordId, annotateCard(card, entry));
  }
  return {
    decks: [{ ...deck, updatedAt: formatTimestamp(now) }],
    deckCards: addedWordIds.map((wordId, index) => ({
      deckId: deck.id,
      wordId,
      position: firstPosition + index,
    })),
    cards: [...cards.values()],
    userWords: entries.flatMap(entry => entry.newWord ?? []),
  };
}

function applyDeckStarted(studyState: StudyState, deckId: string, isStarted: boolean): StudyState {
  const deckIds = new Set(studyState.startedDeckIds);
  if (isStarted) deckIds.add(deckId);
  else deckIds.delete(deckId);
  return { ...studyState, startedDeckIds: [...deckIds] };
}

/** Creates and starts a deck, and returns its id. */
export function createDeck(name: string, entries: readonly DeckEntry[]): Command<string> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    throwIfProblem(findDeckNameProblem(name, selectTakenDeckNames(state)));
    if (entries.length === 0) throw new InputError({ code: 'deckEmpty' });
    const now = clock.getTime();
    const id = createRandomId();
    const deck: UserDeck = { id, name: name.trim(), kind: 'user', createdAt: formatTimestamp(now) };
    dispatch(
      commitChanges({
        put: createEntryRows(state, deck, entries, now),
        studyState: { ...applyDeckStarted(state.userData.studyState, id, true), lastDeckId: id },
      }),
    );
    return id;
  };
}

/** Returns the number of words that the deck did not hold yet. */
export function addToDeck(deckId: string, entries: readonly DeckEntry[]): Command<number> {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const put = createEntryRows(state, getUserDeck(state, deckId), entries, clock.getTime());
    dispatch(
      commitChanges({ put, studyState: { ...state.userData.studyState, lastDeckId: deckId } }),
    );
    return put?.deckCards?.length ?? 0;
  };
}

export function removeFromDeck(deckId: string, wordId: string): Command {
  return (dispatch, getState, { clock }) => {
    if (selectDeckWordIds(getState(), deckId).length <= 1) {
      throw new InputError({ code: 'deckEmpty' });
    }
    const deck = {
      ...getUserDeck(getState(), deckId),
      updatedAt: formatTimestamp(clock.getTime()),
    };
    const deckCards = [getDeckCardKey({ deckId, wordId })];
    dispatch(commitChanges({ put: { decks: [deck] }, remove: { deckCards } }));
  };
}

export function renameDeck(deckId: string, name: string): Command {
  return (dispatch, getState, { clock }) => {
    throwIfProblem(findDeckNameProblem(name, selectTakenDeckNames(getState(), deckId)));
    const updatedAt = formatTimestamp(clock.getTime());
    const deck = { ...getUserDeck(getState(), deckId), name: name.trim(), updatedAt };
    dispatch(commitChanges({ put: { decks: [deck] } }));
  };
}

/** The cards' schedules are kept. */
export function deleteDeck(deckId: string): Command {
  return (dispatch, getState) => {
    const { id } = getUserDeck(getState(), deckId);
    const deckCards = selectDeckCardsByDeck(getState()).get(id) ?? [];
    const studyState = applyDeckStarted(getState().userData.studyState, id, false);
    const lastDeckId = studyState.lastDeckId === id ? undefined : studyState.lastDeckId;
    dispatch(
      commitChanges({
        remove: { decks: [id], deckCards: deckCards.map(getDeckCardKey) },
        studyState: { ...studyState, lastDeckId },
      }),
    );
  };
}

export function setDeckStarted(deckId: string, isStarted: boolean): Command {
  return (dispatch, getState) => {
    const { studyState } = getState().userData;
    if (studyState.startedDeckIds.includes(deckId) === isStarted) return;
    dispatch(commitChanges({ studyState: applyDeckStarted(studyState, deckId, isStarted) }));
  };
}
