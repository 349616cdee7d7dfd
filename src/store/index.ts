export { useAppDispatch, useAppSelector, useAppStore } from './hooks';
export { observeStore } from './observeStore';
export { flushStorage, selectStorageFailure } from './storageSlice';
export type { AppDispatch, AppStore, AppThunk, RootState, StoreContext } from './types';
