import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Android cannot read a row over about 2 MB, and redux-persist escapes the JSON a second time. */
export const maxSavedByteCount = 1_200_000;

/** The last successful result of one query. */
export interface SavedQuery {
  endpointName: string;
  originalArgs: unknown;
  requestId: string;
  startedTimeStamp: number;
  fulfilledTimeStamp: number;
  data: unknown;
  byteCount: number;
}

export interface SavedQueriesState {
  /** The access scope under which the entries were loaded. */
  scope: string | null;
  /** By RTK Query cache key. */
  entries: Record<string, SavedQuery>;
}

const initialState: SavedQueriesState = { scope: null, entries: {} };

/** Orders cache keys by priority: the checklist, each endpoint's newest entry, then by age. */
function rankEntries(entries: SavedQueriesState['entries']): [string, SavedQuery][] {
  const seenEndpointNames = new Set<string>();
  return Object.entries(entries)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .map((entry) => {
      const { endpointName } = entry[1];
      const endpointRank = seenEndpointNames.has(endpointName) ? 2 : 1;
      seenEndpointNames.add(endpointName);
      return { entry, rank: endpointName === 'getChecklist' ? 0 : endpointRank };
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

export const savedQueriesSlice = createSlice({
  name: 'savedQueries',
  initialState,
  reducers: {
    querySaved(state, action: PayloadAction<{ cacheKey: string; query: SavedQuery }>) {
      state.entries[action.payload.cacheKey] = action.payload.query;
      let byteCount = 0;
      for (const [cacheKey, query] of rankEntries(state.entries)) {
        const isOverBudget = byteCount + query.byteCount > maxSavedByteCount;
        if (isOverBudget && query.endpointName !== 'getChecklist') delete state.entries[cacheKey];
        else byteCount += query.byteCount;
      }
    },
    cacheCleared: (_state, action: PayloadAction<{ scope: string | null }>) => ({
      scope: action.payload.scope,
      entries: {},
    }),
  },
});

export const { querySaved, cacheCleared } = savedQueriesSlice.actions;
