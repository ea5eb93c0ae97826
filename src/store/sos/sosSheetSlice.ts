import {createSlice} from '@reduxjs/toolkit';

import {sessionEnded} from '../session/sessionSlice';

const initialState = {isOpen: false, isAwaitingUnlock: false};

export const sosSheetSlice = createSlice({
  name: 'sosSheet',
  initialState,
  reducers: {
    sosSheetOpened: () => ({isOpen: true, isAwaitingUnlock: false}),
    sosSheetClosed: state => {
      state.isOpen = false;
    },
    /** Closes the sheet to reveal the PIN pad. The sheet reopens after unlock. */
    sosUnlockRequested: () => ({isOpen: false, isAwaitingUnlock: true}),
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectIsSosSheetOpen: state => state.isOpen,
    selectIsSosAwaitingUnlock: state => state.isAwaitingUnlock,
  },
});

export const {sosSheetOpened, sosSheetClosed, sosUnlockRequested} =
  sosSheetSlice.actions;
export const {selectIsSosSheetOpen, selectIsSosAwaitingUnlock} =
  sosSheetSlice.selectors;
