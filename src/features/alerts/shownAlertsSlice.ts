import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn, signedOut } from '@/features/session/sessionSlice';

/** Several times the page size, so an id is dropped only long after it left the first page. */
const maxIdCount = 200;

export interface ShownAlertsState {
  /** False until the first list after sign-in, whose alerts are old and are not shown. */
  hasLoadedList: boolean;
  /** The alerts that were shown or skipped, newest first. */
  alertIds: string[];
}

const initialState: ShownAlertsState = { hasLoadedList: false, alertIds: [] };

export const shownAlertsSlice = createSlice({
  name: 'shownAlerts',
  initialState,
  reducers: {
    firstListLoaded(state) {
      state.hasLoadedList = true;
    },
    alertsHandled(state, action: PayloadAction<string[]>) {
      state.alertIds = [...new Set([...action.payload, ...state.alertIds])].slice(0, maxIdCount);
    },
  },
  extraReducers: (builder) => builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const { firstListLoaded, alertsHandled } = shownAlertsSlice.actions;
