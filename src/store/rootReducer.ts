import { combineReducers, type Reducer, type StateFromReducersMapObject } from '@reduxjs/toolkit';

import { api } from '@/api';
import { shownAlertsSlice } from '@/features/alerts/shownAlertsSlice';
import { centresSlice } from '@/features/centres/centresSlice';
import { connectionSlice } from '@/features/connection/connectionSlice';
import { draftsSlice } from '@/features/drafts/draftsSlice';
import { liveUpdatesSlice } from '@/features/liveUpdates/liveUpdatesSlice';
import { acknowledgementsSlice } from '@/features/outbox/acknowledgementsSlice';
import { outboxSlice } from '@/features/outbox/outboxSlice';
import { preferencesSlice } from '@/features/preferences/preferencesSlice';
import { sessionSlice } from '@/features/session/sessionSlice';

import { restoreSavedQueries } from './queryCache';
import { savedQueriesSlice } from './savedQueriesSlice';
import { storageSlice } from './storageSlice';

export const sliceReducers = {
  api: api.reducer,
  acknowledgements: acknowledgementsSlice.reducer,
  centres: centresSlice.reducer,
  connection: connectionSlice.reducer,
  drafts: draftsSlice.reducer,
  liveUpdates: liveUpdatesSlice.reducer,
  outbox: outboxSlice.reducer,
  preferences: preferencesSlice.reducer,
  savedQueries: savedQueriesSlice.reducer,
  session: sessionSlice.reducer,
  shownAlerts: shownAlertsSlice.reducer,
  storage: storageSlice.reducer,
};

export type RootState = StateFromReducersMapObject<typeof sliceReducers>;

export function createRootReducer(reducers: typeof sliceReducers): Reducer<RootState> {
  const combinedReducer = combineReducers(reducers);
  return (state, action) => restoreSavedQueries(combinedReducer(state, action));
}
