export interface Browser {
  /** Shows a web page without leaving the app. */
  openPage(url: string): Promise<void>;
  /** Opens the app that handles the scheme of `url`. Resolves to false if there is none. */
  openExternalUrl(url: string): Promise<boolean>;
}
