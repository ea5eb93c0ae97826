import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../CrashReporter';

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(rejectionId: number, error: unknown): void;
  }): void;
};

/** Copies the type and the stack frames of `error`. Its message can quote personal data. */
const redactError = (error: unknown): Error => {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown.`);
  }
  const frames = error.stack?.match(/^ +at .*$/gm) ?? [];
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
};

// A build without Firebase configuration files has no app, and `getCrashlytics` would throw.
const crashlytics = getApps().length > 0 ? getCrashlytics() : undefined;

export const crashReporter: CrashReporter = {
  recordError(error) {
    if (crashlytics) {
      recordError(crashlytics, redactError(error));
    }
  },
};

// Collection is off in debug builds, where LogBox shows the original errors.
if (crashlytics?.isCrashlyticsCollectionEnabled) {
  // `getCrashlytics` has installed this handler.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  // Crashlytics tracks only the `promise` polyfill, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, error) => crashReporter.recordError(error),
  });
}
