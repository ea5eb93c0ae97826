import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AppState} from 'react-native';

import {App} from '../../App';
import {createAppStore} from '../../src/store/createAppStore';
import {
  clearKeystoreAfterReinstall,
  startSession,
} from '../../src/store/session/sessionThunks';
import {THERAPIST_ID} from '../api/builders';
import {InMemoryApi} from '../api/InMemoryApi';
import {type ApiRecords, createRecords} from '../api/records';
import {createFakeServices} from '../services/createFakeServices';

export const ACCESS_TOKEN = 'stored-access-token';

// A response renders a screen that sends the next request, and each such step needs its own `act`.
const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_MS = 20;

const appStateListeners = new Set<(status: string) => void>();

beforeEach(() => {
  appStateListeners.clear();
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((type, listener) => {
      if (type === 'change') {
        appStateListeners.add(listener);
      }
      return {remove: () => appStateListeners.delete(listener)};
    });
});

/** The fake services of a fresh installation, and the in-memory API that they reach. */
export const createDevice = (records: Partial<ApiRecords> = {}) => {
  const api = new InMemoryApi(createRecords(records));
  return {api, services: createFakeServices(api.httpAdapter)};
};

export type Device = ReturnType<typeof createDevice>;

/** A device with a stored session and no cached data. */
export const createSignedInDevice = async (
  records: Partial<ApiRecords> = {},
) => {
  const device = createDevice(records);
  const {store, persistor} = createAppStore(device.services);
  await jest.advanceTimersByTimeAsync(0);
  await store.dispatch(clearKeystoreAfterReinstall());
  const hasProfile = device.api.records.therapist !== null;
  await store.dispatch(
    startSession({
      accessToken: ACCESS_TOKEN,
      therapistId: THERAPIST_ID,
      hasProfile,
    }),
  );
  await persistor.flush();
  persistor.pause();
  return device;
};

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Lets pending requests, storage writes and renders finish. */
export const settleApp = async () => {
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) {
    await advanceTime(SETTLE_STEP_MS);
  }
};

/** Moves the clock without running the timers in between, then lets one tick pass. */
export const shiftClock = async (durationMs: number) => {
  jest.setSystemTime(Date.now() + durationMs);
  await advanceTime(1000);
  await settleApp();
};

export const launchApp = async (device: Device) => {
  await render(<App services={device.services} />);
  await settleApp();
  return device;
};

export const launchSignedInApp = async (records: Partial<ApiRecords> = {}) =>
  launchApp(await createSignedInDevice(records));

/** Force-quits the app, which also ends its timers, and starts it again. */
export const relaunchApp = async (device: Device) => {
  await screen.unmount();
  // Clearing the timers also resets the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  await launchApp(device);
};

export const setAppState = async (
  status: 'active' | 'background' | 'inactive',
) => {
  AppState.currentState = status;
  await act(() => [...appStateListeners].forEach(listener => listener(status)));
  await settleApp();
};

/** Leaves the app, which completes every delayed write, and returns all unencrypted storage. */
export const readStoredText = async ({storage}: Device['services']) => {
  await setAppState('background');
  return [...storage.items.values()].join();
};

export const pressControl = async (role: string, name: string | RegExp) => {
  await userEvent.press(screen.getByRole(role, {name}));
  await settleApp();
};

export const pressButton = (name: string | RegExp) =>
  pressControl('button', name);

/** Replaces the text of the input labelled `label`. */
export const enterText = async (label: string, text: string) => {
  await userEvent.paste(screen.getByLabelText(label), text);
  await settleApp();
};

/** Pulls down the list of the most recently mounted screen. */
export const pullToRefresh = async () => {
  const list = screen.container
    .queryAll(({props}) => props.refreshControl)
    .at(-1);
  await act(() => {
    list.props.refreshControl.props.onRefresh();
  });
  await settleApp();
};
