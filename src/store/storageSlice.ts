import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from './types';

export type StorageFailure = 'read' | 'write';

interface StorageState {
  /** True once stored state is loaded and the background processes run. */
  isReady: boolean;
  /** By storage key. */
  failures: Record<string, StorageFailure | null>;
}

const initialState: StorageState = { isReady: false, failures: {} };

export const storageSlice = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    storeStarted(state) {
      state.isReady = true;
    },
    storageFailureChanged(
      state,
      action: PayloadAction<{ key: string; failure: StorageFailure | null }>,
    ) {
      state.failures[action.payload.key] = action.payload.failure;
    },
  },
});

export const { storeStarted, storageFailureChanged } = storageSlice.actions;

export const selectIsStoreReady = (state: RootState) => state.storage.isReady;

export function selectStorageFailure(state: RootState): StorageFailure | null {
  const failures = Object.values(state.storage.failures);
  if (failures.includes('write')) return 'write';
  return failures.includes('read') ? 'read' : null;
}

/** Writes pending state now. For use before the process may end, as when the camera opens. */
export function flushStorage(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, extra) => extra.flushStorage();
}
