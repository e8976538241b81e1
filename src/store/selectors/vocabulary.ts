// The Library's vocabulary list: filters and search over all three sources of words.
import { createSelector } from '@reduxjs/toolkit';

import {
  extractHanzi,
  searchWords,
  type MatchKind,
  type SearchSource,
} from '../../data/search/search';
import { buildTermIndex } from '../../data/search/termIndex';
import { listWordTerms } from '../../data/search/terms';
import { getLevelDeckId, HSK_LEVELS, type HskLevel, type Word } from '../../lib/content';
import { MAX_QUERY_LENGTH } from '../../lib/limits';
import { takeCodePoints } from '../../lib/text';
import type { RootState } from '../store';
import { selectCard, selectWordExists, selectWordFinder } from './words';

export const SEARCH_PAGE_SIZE = 50;

export interface VocabularyFilter {
  query: string;
  /** The most results of a query. A list without a query is always complete. */
  limit: number;
  level?: HskLevel;
  categoryId?: string;
  isStarred?: boolean;
}

const selectUserWordSource = createSelector(
  [(state: RootState) => state.userData.userWords],
  (userWords): SearchSource => {
    const words = [...userWords.values()];
    return {
      index: buildTermIndex(words.map(listWordTerms)),
      getWordAt: wordIndex => words[wordIndex],
    };
  },
);

function* searchUserWordIds(state: RootState, query: string, kind: MatchKind): Generator<string> {
  const source = selectUserWordSource(state);
  for (const wordIndex of searchWords(source, query, kind)) yield source.getWordAt(wordIndex).id;
}

/** The dictionary writes Latin letters in upper case, as in T恤, and its commas at full width. */
function findWordsBySpelling(state: RootState, query: string): Word[] {
  const spellings = [query, query.toUpperCase().replace(/,/g, '，'), extractHanzi(query)];
  return spellings.map(selectWordFinder(state)).find(words => words.length > 0) ?? [];
}

/** Yields built-in words and the learner's own, then the dictionary's, possibly with repeats. */
function* iterateMatchingIds(state: RootState, query: string): Generator<string> {
  const { dictionary } = state.content;
  // The word with exactly this spelling comes first, even if only the dictionary has it.
  const exactWords = findWordsBySpelling(state, query);
  const hasBuiltinWord = exactWords.some(word => word.source === 'builtin');
  yield* exactWords
    .filter(word => !hasBuiltinWord || word.source !== 'cedict')
    .map(word => word.id);

  for (const kind of ['exact', 'partial'] as const) {
    yield* dictionary.searchWordIds('search-builtin', query, kind);
    yield* searchUserWordIds(state, query, kind);
    yield* dictionary.searchWordIds('search-senses', query, kind);
  }
  yield* exactWords.map(word => word.id);
  yield* dictionary.searchWordIds('search-cedict', query, 'exact');
  yield* dictionary.searchWordIds('search-cedict', query, 'partial');
}

function listStarredIds(state: RootState): string[] {
  return [...state.userData.cards.values()]
    .filter(card => card.starred && selectWordExists(state, card.wordId))
    .map(card => card.wordId);
}

export function selectVocabulary(state: RootState, filter: VocabularyFilter): readonly string[] {
  const { catalog, dictionary } = state.content;
  const listLevelIds = (level: HskLevel): readonly string[] =>
    catalog.getDeckWordIds(getLevelDeckId(level));
  const levelIds = filter.level && new Set(listLevelIds(filter.level));
  const categoryIds = filter.categoryId && new Set(catalog.getCategoryWordIds(filter.categoryId));
  const passesFilter = (wordId: string): boolean =>
    (!levelIds || levelIds.has(wordId)) &&
    (!categoryIds || categoryIds.has(wordId)) &&
    (!filter.isStarred || selectCard(state, wordId)?.starred === true);

  const query = dictionary.normalizeText(
    takeCodePoints(filter.query.trim(), MAX_QUERY_LENGTH),
  ).text;
  if (query === '') {
    return (filter.isStarred ? listStarredIds(state) : HSK_LEVELS.flatMap(listLevelIds)).filter(
      passesFilter,
    );
  }
  const results = new Set<string>();
  // NFKC turns the full-width letters of a Chinese keyboard into ASCII.
  for (const wordId of iterateMatchingIds(state, query.normalize('NFKC'))) {
    if (passesFilter(wordId)) results.add(wordId);
    if (results.size === filter.limit) break;
  }
  return [...results];
}
