import type {RootState} from '../rootReducer';
import {selectProfile} from '../selectors';
import {selectIsSosSheetOpen} from '../sos/sosSheetSlice';
import {selectCurrentAlert} from '../sos/sosSlice';

/** While it is true, the app makes no sound and shows no prompt. */
export const selectIsSosInUse = (state: RootState): boolean =>
  selectIsSosSheetOpen(state) ||
  Boolean(selectCurrentAlert(state) ?? selectProfile(state)?.activeSosId);
