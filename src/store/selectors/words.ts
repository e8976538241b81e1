// Word look-ups that cover both the dictionary and the learner's own words.
import { createSelector } from '@reduxjs/toolkit';

import type { Dictionary } from '../../data/dictionary';
import { groupBy } from '../../lib/collections';
import type { Word } from '../../lib/content';
import type { Matcher } from '../../lib/reading/segment';
import { addUserWords } from '../../lib/reading/userWordMatcher';
import type { CardState, Settings, UserWord } from '../../lib/records';
import type { Table } from '../../services/storage/userData';
import type { RootState } from '../store';

const selectDictionary = (state: RootState): Dictionary => state.content.dictionary;
const selectUserWords = (state: RootState): Table<UserWord> => state.userData.userWords;

export function selectSettings(state: RootState): Settings {
  return state.userData.settings;
}

export function selectCard(state: RootState, wordId: string): CardState | undefined {
  return state.userData.cards.get(wordId);
}

export function selectWord(state: RootState, wordId: string): Word | undefined {
  return selectUserWords(state).get(wordId) ?? selectDictionary(state).getWord(wordId);
}

/** Cheaper than selectWord, because it parses no record. */
export function selectWordExists(state: RootState, wordId: string): boolean {
  return (
    selectUserWords(state).get(wordId) !== undefined ||
    selectDictionary(state).findWordIndex(wordId) !== undefined
  );
}

export const selectMatcher = createSelector(
  [selectDictionary, selectUserWords],
  (dictionary, userWords): Matcher => addUserWords(dictionary, userWords.values()),
);

/** Returns a function that lists the words with a spelling: user words, then likeliest reading. */
export const selectWordFinder = createSelector(
  [selectDictionary, selectUserWords],
  (dictionary, userWords): ((spelling: string) => Word[]) => {
    const normalize = (spelling: string): string => dictionary.normalizeText(spelling).text;
    const userWordsBySpelling = groupBy(userWords.values(), word => normalize(word.hanzi));
    return spelling => [
      ...(userWordsBySpelling.get(normalize(spelling)) ?? []),
      ...dictionary.findWords(spelling),
    ];
  },
);
