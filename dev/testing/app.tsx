import {act, render, screen, userEvent} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';

import {App} from '../../App';
import {MAX_REFETCH_DELAY_MS} from '../../src/store/liveUpdates/foregroundListeners';
import {THERAPIST_ID} from '../api/builders';
import {InMemoryApi} from '../api/InMemoryApi';
import {type ApiRecords, createRecords} from '../api/records';
import {createFakeServices} from '../services/createFakeServices';
import {storeSession} from '../services/storeSession';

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
  await storeSession(device.services, {
    accessToken: ACCESS_TOKEN,
    therapistId: THERAPIST_ID,
    hasProfile: device.api.records.therapist !== null,
  });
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

/** The app keeps one store per services object, so a copy stands for a new process. */
export const createAppElement = ({services}: Device) => (
  <App services={{...services}} />
);

export const launchApp = async (device: Device) => {
  await render(createAppElement(device));
  await settleApp();
  return device;
};

export const launchSignedInApp = async (records: Partial<ApiRecords> = {}) =>
  launchApp(await createSignedInDevice(records));

export const emitAppState = (status: AppStateStatus) => {
  AppState.currentState = status;
  return act(() =>
    [...appStateListeners].forEach(listener => listener(status)),
  );
};

/** Force-quits the app from the app switcher, which also ends its timers. */
export const quitApp = async () => {
  await emitAppState('inactive');
  await screen.unmount();
  AppState.currentState = 'active';
  // Clearing the timers also resets the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
};

export const relaunchApp = async (device: Device) => {
  await quitApp();
  await launchApp(device);
};

export const setAppState = async (status: AppStateStatus) => {
  await emitAppState(status);
  // The fake push gateway never subscribes by itself, so the refetch follows the timeout.
  if (status === 'active') {
    await advanceTime(MAX_REFETCH_DELAY_MS);
  }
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

/** The list of the most recently mounted screen. */
export const getCurrentList = () =>
  screen.container.queryAll(({props}) => props.refreshControl).at(-1);

export const pullToRefresh = async () => {
  await act(() => {
    getCurrentList().props.refreshControl.props.onRefresh();
  });
  await settleApp();
};
