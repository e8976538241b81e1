// Commands that change a card's flags, and the learner's own words.
import { createNewCard } from '../../lib/cards';
import { groupBy } from '../../lib/collections';
import { getGlossLanguages } from '../../lib/glosses';
import { throwIfProblem } from '../../lib/inputError';
import { formatTimestamp, type CardState, type UserWord } from '../../lib/records';
import { createUserWord, findUserWordProblems, type UserWordInput } from '../../lib/userWords';
import { selectCard, selectSettings, selectWordFinder } from '../selectors/words';
import type { Command, RootState } from '../store';
import { commitChanges } from './storage';

export function getOrCreateCard(state: RootState, wordId: string, now: number): CardState {
  return selectCard(state, wordId) ?? createNewCard(wordId, now);
}

/** Returns only the cards whose flag differs from `known`, with the flag changed. */
export function createKnownChanges(
  state: RootState,
  wordIds: readonly string[],
  known: boolean,
  now: number,
): CardState[] {
  const knownChangedAt = formatTimestamp(now);
  return [...new Set(wordIds)]
    .map(wordId => getOrCreateCard(state, wordId, now))
    .filter(card => card.known !== known)
    .map(card => ({ ...card, known, knownChangedAt }));
}

/** Returns the ids that changed. Setting those back undoes the command exactly. */
export function setKnown(wordIds: readonly string[], known: boolean): Command<string[]> {
  return (dispatch, getState, { clock }) => {
    const cards = createKnownChanges(getState(), wordIds, known, clock.getTime());
    dispatch(commitChanges({ put: { cards } }));
    return cards.map(card => card.wordId);
  };
}

/**
 * Unmarks the largest group of `wordIds` that one command marked known. That undoes the marking of
 * a level, also in a later launch, and keeps the words that were marked one by one.
 */
export function undoBulkKnown(wordIds: readonly string[]): Command<string[]> {
  return (dispatch, getState) => {
    const groups = groupBy(wordIds, wordId => selectCard(getState(), wordId)?.knownChangedAt);
    const [largestGroup = []] = [...groups.values()].sort(
      (first, second) => second.length - first.length,
    );
    return dispatch(setKnown(largestGroup, false));
  };
}

export function setStarred(wordId: string, starred: boolean): Command {
  return (dispatch, getState, { clock }) => {
    const now = clock.getTime();
    const card = getOrCreateCard(getState(), wordId, now);
    const starredChangedAt = formatTimestamp(now);
    dispatch(commitChanges({ put: { cards: [{ ...card, starred, starredChangedAt }] } }));
  };
}

/** Defining a spelling again replaces that user word's reading and gloss, and keeps its card. */
export function defineUserWord(input: UserWordInput): Command<UserWord> {
  return (dispatch, getState, { clock }) => {
    Object.values(findUserWordProblems(input)).forEach(throwIfProblem);
    const [glossLanguage] = getGlossLanguages(selectSettings(getState()));
    const created = createUserWord(input, glossLanguage, clock.getTime());
    const existing = selectWordFinder(getState())(created.hanzi).find(
      ({ source }) => source === 'user',
    );
    const word = { ...created, id: existing?.id ?? created.id };
    dispatch(commitChanges({ put: { userWords: [word] } }));
    return word;
  };
}
