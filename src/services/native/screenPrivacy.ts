import type {ScreenPrivacy} from '../ScreenPrivacy';
import NativeScreenPrivacy from './specs/NativeScreenPrivacy';

export const screenPrivacy: ScreenPrivacy = {
  setContentHiddenInRecents(isHidden) {
    NativeScreenPrivacy?.setContentHiddenInRecents(isHidden);
  },
};
