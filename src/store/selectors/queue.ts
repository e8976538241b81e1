// Builds the study queue from the state.
import { buildQueue, type StudyQueue } from '../../lib/scheduling/queue';
import type { RootState } from '../store';
import { selectDeckWordIds } from './decks';
import { selectWordExists } from './words';

/** It scans every card, so it must not run on each grade. `deckId` limits it to one deck. */
export function selectQueue(state: RootState, now: number, deckId?: string): StudyQueue {
  const { cards, settings, studyState } = state.userData;
  const deckIds = deckId === undefined ? studyState.startedDeckIds : [deckId];
  const newCardDecks = deckIds.map(id => selectDeckWordIds(state, id));
  const scope = deckId === undefined ? undefined : new Set(newCardDecks[0]);
  return buildQueue({
    cards,
    newCardDecks,
    isEligible: wordId => (scope?.has(wordId) ?? true) && selectWordExists(state, wordId),
    dailyNew: settings.dailyNew,
    allowance: studyState.allowance,
    now,
  });
}
