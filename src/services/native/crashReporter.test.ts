import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

jest.mock('@react-native-firebase/app', () => ({getApps: jest.fn()}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const FRAME = '    at BookingRow (address at index.android.bundle:1:52301)';
const ERROR = Object.assign(new TypeError('Maya Reyes\n+14155550132'), {
  stack: `TypeError: Maya Reyes\n+14155550132\n${FRAME}`,
});
const REDACTED_ERROR = expect.objectContaining({
  message: 'TypeError',
  stack: `TypeError\n${FRAME}`,
});

const reportUncaughtError = jest.fn();

/** Imports the adapter, which sets Crashlytics up at import. */
const loadCrashReporter = ({apps = [{}], isEnabled = true} = {}) => {
  getApps.mockReturnValue(apps);
  getCrashlytics.mockReturnValue({isCrashlyticsCollectionEnabled: isEnabled});
  let crashReporter;
  jest.isolateModules(() => ({crashReporter} = require('./crashReporter')));
  return crashReporter;
};

beforeEach(() => {
  global.ErrorUtils = {
    getGlobalHandler: () => reportUncaughtError,
    setGlobalHandler: jest.fn(),
  };
  global.HermesInternal = {enablePromiseRejectionTracker: jest.fn()};
});

test('a recorded error keeps only its type and frames', () => {
  loadCrashReporter().recordError(ERROR);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), REDACTED_ERROR);
});

test('a thrown value that is not an error is recorded by type', () => {
  loadCrashReporter().recordError('Maya Reyes');

  expect(recordError.mock.lastCall[1].message).toBe(
    'A value of type string was thrown.',
  );
});

test('an uncaught error is redacted before Crashlytics receives it', () => {
  loadCrashReporter();
  const [handleError] = global.ErrorUtils.setGlobalHandler.mock.lastCall;

  handleError(ERROR, true);

  expect(reportUncaughtError).toHaveBeenCalledWith(REDACTED_ERROR, true);
});

test('an unhandled rejection is recorded', () => {
  loadCrashReporter();
  const [tracker] =
    global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  tracker.onUnhandled(1, ERROR);

  expect(recordError).toHaveBeenCalledWith(expect.anything(), REDACTED_ERROR);
});

test('with collection off, the global error handler is not replaced', () => {
  loadCrashReporter({isEnabled: false});

  expect(global.ErrorUtils.setGlobalHandler).not.toHaveBeenCalled();
});

test('without a Firebase app, Crashlytics is never started', () => {
  loadCrashReporter({apps: []}).recordError(ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});
