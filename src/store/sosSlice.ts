import {createSlice} from '@reduxjs/toolkit';

export const sosSlice = createSlice({
  name: 'sos',
  initialState: {hasUnsentAlert: false},
  reducers: {},
  selectors: {selectHasUnsentAlert: state => state.hasUnsentAlert},
});

export const {selectHasUnsentAlert} = sosSlice.selectors;
