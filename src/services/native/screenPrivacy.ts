import type {ScreenPrivacy} from '../ScreenPrivacy';

export const screenPrivacy: ScreenPrivacy = {};
