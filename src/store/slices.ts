// The Redux state. Commands write to the repository first and dispatch the result afterwards.
import { createAction, type Reducer, type UnknownAction } from '@reduxjs/toolkit';

import type { Allowance, CardState, ReviewLog } from '../lib/records';
import type { Cursor } from '../lib/scheduling/cursor';
import type { Damage } from '../services/storage/damage';
import { createEmptyUserData, type UserData } from '../services/storage/userData';

/** A grade or an "I already know this", with what is needed to undo it. */
export interface ReviewAnswer {
  wordId: string;
  /** Undefined if the word was marked known. */
  log: ReviewLog | undefined;
  previousCard: CardState | undefined;
  previousAllowance: Allowance | undefined;
  previousCursor: Cursor;
}

export interface ReviewScope {
  deckId?: string;
  isBatch?: boolean;
  /** If nothing is due, the cards that wait on a step are shown ahead of their time. */
  startsEarly?: boolean;
}

export interface ReviewSession {
  scope: ReviewScope;
  cursor: Cursor;
  answers: readonly ReviewAnswer[];
}

export type StorageStatus = 'open' | 'newerFormat' | 'unavailable';

export const storageStatusChanged = createAction<StorageStatus>('storageStatus/changed');
export const userDataChanged = createAction<UserData>('userData/changed');
export const reviewChanged = createAction<ReviewSession | null>('review/changed');
export const damageFound = createAction<Damage>('damage/found');
export const damageAcknowledged = createAction('damage/acknowledged');

// These are plain reducers because createSlice would deep-freeze every payload, at a cost that grows
// with the length of the review queue.

const reduceStorageStatus: Reducer<StorageStatus> = (
  state = 'unavailable',
  action: UnknownAction,
) => (storageStatusChanged.match(action) ? action.payload : state);

const reduceUserData: Reducer<UserData> = (state = createEmptyUserData(), action: UnknownAction) =>
  userDataChanged.match(action) ? action.payload : state;

const reduceReview: Reducer<ReviewSession | null> = (state = null, action: UnknownAction) =>
  reviewChanged.match(action) ? action.payload : state;

const reduceDamages: Reducer<Damage[]> = (state = [], action: UnknownAction) => {
  if (damageFound.match(action) && !state.includes(action.payload)) {
    return [...state, action.payload];
  }
  return damageAcknowledged.match(action) ? [] : state;
};

export const reducers = {
  storageStatus: reduceStorageStatus,
  userData: reduceUserData,
  review: reduceReview,
  damages: reduceDamages,
};
