import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {LanguagePreference} from '../../i18n/languages';
import {sessionEnded} from '../session/sessionSlice';

export type AppearancePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  language: LanguagePreference;
  appearance: AppearancePreference;
  /** Minutes before each booking, or null when reminders are off. */
  reminderLeadMin: number | null;
  lastUsedSpaId: string | null;
}

const initialState: PreferencesState = {
  language: 'system',
  appearance: 'system',
  reminderLeadMin: null,
  lastUsedSpaId: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected: (state, action: PayloadAction<LanguagePreference>) => {
      state.language = action.payload;
    },
    appearanceSelected: (
      state,
      action: PayloadAction<AppearancePreference>,
    ) => {
      state.appearance = action.payload;
    },
    reminderLeadSelected: (state, action: PayloadAction<number | null>) => {
      state.reminderLeadMin = action.payload;
    },
    spaUsed: (state, action: PayloadAction<string>) => {
      state.lastUsedSpaId = action.payload;
    },
  },
  extraReducers: builder => {
    // Language and appearance belong to the device, and the rest to the account.
    builder.addCase(sessionEnded, ({language, appearance}) => ({
      ...initialState,
      language,
      appearance,
    }));
  },
  selectors: {
    selectLanguagePreference: state => state.language,
    selectAppearancePreference: state => state.appearance,
    selectReminderLeadMin: state => state.reminderLeadMin,
    selectLastUsedSpaId: state => state.lastUsedSpaId,
  },
});

export const {
  languageSelected,
  appearanceSelected,
  reminderLeadSelected,
  spaUsed,
} = preferencesSlice.actions;
export const {
  selectLanguagePreference,
  selectAppearancePreference,
  selectReminderLeadMin,
  selectLastUsedSpaId,
} = preferencesSlice.selectors;
