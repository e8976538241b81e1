// Selectors for saved texts.
import { createSelector } from '@reduxjs/toolkit';

import { isUnderstood } from '../../lib/cards';
import {
  findWordsToLearn,
  getComprehension,
  type WordCounts,
  type WordsToLearn,
} from '../../lib/reading/comprehension';
import type { StoredReading } from '../../services/storage/userData';
import type { RootState } from '../store';

function getLastUseTime({ updatedAt, openedAt = updatedAt }: StoredReading): number {
  return Math.max(Date.parse(updatedAt), Date.parse(openedAt));
}

/** Most recently used first. */
export const selectReadings = createSelector(
  [(state: RootState) => state.userData.readings],
  (readings): StoredReading[] =>
    [...readings.values()].sort((first, second) => getLastUseTime(second) - getLastUseTime(first)),
);

export const selectComprehension = createSelector(
  [(state: RootState) => state.userData.cards, (_: RootState, counts: WordCounts) => counts],
  (cards, counts): number | null =>
    getComprehension(counts, cardId => isUnderstood(cards.get(cardId))),
);

export function selectWordsToLearn(state: RootState, counts: WordCounts): WordsToLearn {
  return findWordsToLearn(counts, cardId => isUnderstood(state.userData.cards.get(cardId)));
}
