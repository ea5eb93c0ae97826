export interface SplashScreen {
  /** Reveals the app. Does nothing when the splash screen is already hidden. */
  hideSplash(): Promise<void>;
}
