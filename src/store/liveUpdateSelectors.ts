import type {RootState} from './rootReducer';
import {selectProfile} from './selectors';
import {selectHasUnsentAlert} from './sosSlice';

/** While it is true, the app makes no sound and shows no prompt. */
export const selectIsSosInUse = (state: RootState): boolean =>
  state.sosSheet.isOpen ||
  selectHasUnsentAlert(state) ||
  Boolean(selectProfile(state)?.activeSosId);
