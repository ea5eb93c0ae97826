import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

interface SessionState {
  therapistId: string | null;
  hasProfile: boolean;
  tokenStoredAt: number;
}

const initialState: SessionState = {
  therapistId: null,
  hasProfile: false,
  tokenStoredAt: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<SessionState>) =>
      action.payload,
    profileCreated: state => {
      state.hasProfile = true;
    },
    tokenRefreshed: (state, action: PayloadAction<number>) => {
      state.tokenStoredAt = action.payload;
    },
    sessionEnded: () => initialState,
  },
  selectors: {
    selectTherapistId: state => state.therapistId,
    selectHasProfile: state => state.hasProfile,
  },
});

export const {sessionStarted, profileCreated, tokenRefreshed, sessionEnded} =
  sessionSlice.actions;
export const {selectTherapistId, selectHasProfile} = sessionSlice.selectors;
