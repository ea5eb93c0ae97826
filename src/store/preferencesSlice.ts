import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {sessionEnded} from './sessionSlice';

interface PreferencesState {
  lastUsedSpaId: string | null;
}

const initialState: PreferencesState = {lastUsedSpaId: null};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    spaUsed: (state, action: PayloadAction<string>) => {
      state.lastUsedSpaId = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, state => {
      state.lastUsedSpaId = null;
    });
  },
});

export const {spaUsed} = preferencesSlice.actions;
