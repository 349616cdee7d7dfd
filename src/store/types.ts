import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import type { ApiClient } from '@/api';
import type { Services } from '@/services';

import type { RootState } from './rootReducer';

export type { RootState };

export interface ThunkExtra {
  apiClient: ApiClient;
  services: Services;
  /** Resolves once the current state has been handed to storage and the writes have settled. */
  flushStorage(): Promise<void>;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export interface AppStore {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
}

/** What a background process receives. It runs until `signal` aborts. */
export interface StoreContext extends ThunkExtra {
  store: AppStore;
  signal: AbortSignal;
}
