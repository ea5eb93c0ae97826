export interface ScreenPrivacy {}
