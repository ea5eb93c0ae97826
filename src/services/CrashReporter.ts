/** Records uncaught errors by itself. No report has personal fields. */
export interface CrashReporter {
  /** Records an error that the app caught but did not expect. */
  recordError(error: unknown): void;
}
