import {createSlice} from '@reduxjs/toolkit';

export const sosSheetSlice = createSlice({
  name: 'sosSheet',
  initialState: {isOpen: false},
  reducers: {
    sosSheetOpened: state => {
      state.isOpen = true;
    },
  },
});

export const {sosSheetOpened} = sosSheetSlice.actions;
