export interface Browser {
  /** Shows a web page without leaving the app. */
  openPage(url: string): Promise<void>;
}
