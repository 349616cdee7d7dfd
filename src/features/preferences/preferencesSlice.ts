import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn } from '@/features/session/sessionSlice';
import type { Language } from '@/i18n';
import type { RootState } from '@/store/types';

const maxRecentEmailCount = 5;

/** Settings of the phone, shared by everyone who signs in on it. */
export interface PreferencesState {
  /** Null follows the device language. */
  language: Language | null;
  organisationCode: string;
  /** Most recent first. */
  recentEmails: string[];
}

const initialState: PreferencesState = { language: null, organisationCode: '', recentEmails: [] };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, action: PayloadAction<Language | null>) {
      state.language = action.payload;
    },
    recentEmailRemoved(state, action: PayloadAction<string>) {
      state.recentEmails = state.recentEmails.filter((email) => email !== action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (state, { payload: { user, organisationCode } }) => {
      state.organisationCode = organisationCode;
      state.recentEmails = [...new Set([user.email, ...state.recentEmails])].slice(
        0,
        maxRecentEmailCount,
      );
    }),
});

export const { languageChosen, recentEmailRemoved } = preferencesSlice.actions;

export const selectChosenLanguage = (state: RootState) => state.preferences.language;
export const selectOrganisationCode = (state: RootState) => state.preferences.organisationCode;
export const selectRecentEmails = (state: RootState) => state.preferences.recentEmails;
