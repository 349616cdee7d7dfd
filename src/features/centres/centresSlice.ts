import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type CentreSummary } from '@/api';
import { selectUser } from '@/features/session/sessionSlice';
import { cacheCleared } from '@/store/savedQueriesSlice';
import type { RootState } from '@/store/types';

const initialState: { selectedCentreId: string | null } = { selectedCentreId: null };

export const centresSlice = createSlice({
  name: 'centres',
  initialState,
  reducers: {
    centreSelected(state, action: PayloadAction<string | null>) {
      state.selectedCentreId = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(cacheCleared, () => initialState),
});

export const { centreSelected } = centresSlice.actions;

const selectCentreListResult = api.endpoints.listCentres.select();
const selectCentreList = (state: RootState) => selectCentreListResult(state).data;

/** The active centres in the user's scope. Until their list loads, the user's own centres. */
export const selectCentres = createSelector(
  selectCentreList,
  selectUser,
  (list, user): CentreSummary[] =>
    list?.items.filter((centre) => centre.active) ?? user?.centres ?? [],
);

export function selectCentre(state: RootState, centreId: string): CentreSummary | undefined {
  const centres: CentreSummary[] = selectCentreList(state)?.items ?? selectCentres(state);
  return centres.find((centre) => centre.id === centreId);
}

/** The centre of the shared filter. Undefined means all centres. */
export function selectSelectedCentre(state: RootState): CentreSummary | undefined {
  return selectCentres(state).find((centre) => centre.id === state.centres.selectedCentreId);
}
