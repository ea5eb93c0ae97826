export interface ScreenPrivacy {
  /** Android takes its app switcher snapshot before the app can cover itself. No effect on iOS. */
  setContentHiddenInRecents(isHidden: boolean): void;
}
