// Creates the Redux store for one set of services, and opens their repository.
import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { Catalog } from '../data/catalog';
import { Dictionary } from '../data/dictionary';
import type { Damage } from '../services/storage/damage';
import type { UserData } from '../services/storage/userData';
import type { Services } from '../services/types';
import { openRepository } from './commands/storage';
import { reducers, type ReviewSession, type StorageStatus } from './slices';

export interface Content {
  dictionary: Dictionary;
  catalog: Catalog;
}

export interface RootState {
  /** Constant. It is in the state so that selectors can join it with the learner's data. */
  content: Content;
  storageStatus: StorageStatus;
  userData: UserData;
  review: ReviewSession | null;
  damages: Damage[];
}

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };
/** A command throws an InputError to refuse its input, and any other error if a write fails. */
export type Command<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export function createAppStore(services: Services): AppStore {
  const dictionary = new Dictionary(services.loadAsset);
  const content: Content = { dictionary, catalog: new Catalog(services.loadAsset, dictionary) };
  const store = configureStore({
    reducer: { ...reducers, content: () => content },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Tables and content are class instances, and are too large to walk on every action.
        serializableCheck: false,
        immutableCheck: false,
      }),
    devTools: false,
  });
  store.dispatch(openRepository());
  return store;
}
