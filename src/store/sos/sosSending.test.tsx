import {act, screen} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {
  advanceTime,
  launchSignedInApp,
  pressButton,
  relaunchApp,
  setAppState,
  settleApp,
} from '../../../dev/testing/app';
import {
  closeSosSheet,
  completeSosHold,
  sendSos,
  waitForSosRetry,
} from '../../../dev/testing/sos';

let device;
let api;

const getAlertStatuses = () => api.records.sosAlerts.map(({status}) => status);

const restoreNetwork = async () => {
  api.failureMode = 'none';
  await waitForSosRetry();
};

beforeEach(async () => {
  device = await launchSignedInApp();
  ({api} = device);
});

test('a server error is retried 10 s after the start of each attempt', async () => {
  api.failureMode = 'serverError';
  api.delayMs = 9000;
  await sendSos();
  await advanceTime(29_000);

  expect(api.getRequests('POST /sos')).toHaveLength(3);
});

test('a retry after a lost response creates no second alert', async () => {
  api.failureMode = 'lostResponse';
  await sendSos();
  await restoreNetwork();

  const [firstRequest, retry] = api.getRequests('POST /sos');
  expect(retry.body.id).toBe(firstRequest.body.id);
});

test('a received alert is not sent again', async () => {
  await sendSos();
  await waitForSosRetry();

  expect(api.getRequests('POST /sos')).toHaveLength(1);
});

test('the alert is sent although the connectivity flag says offline', async () => {
  await act(() => device.services.connectivity.emitChange(false));
  await sendSos();

  expect(getAlertStatuses()).toEqual(['active']);
});

test('sending waits at most 1 s for the alert to be stored', async () => {
  device.services.storage.setItem = () => new Promise(() => {});
  await sendSos();
  expect(getAlertStatuses()).toEqual([]);

  await advanceTime(1000);
  expect(getAlertStatuses()).toEqual(['active']);
});

test('a new alert is sent after the unsent closure of the previous one', async () => {
  await sendSos();
  api.failureMode = 'offline';
  await closeSosSheet("I'm safe – resolve");
  await sendSos();
  await restoreNetwork();

  expect(getAlertStatuses()).toEqual(['resolved', 'active']);
  expect(screen.getByText('SOS is active')).toBeOnTheScreen();
  expect(
    screen.queryByText(/SOS resolved/, {includeHiddenElements: true}),
  ).toBeNull();
});

test('an alert whose closure is refused shows as active again', async () => {
  api.refusals.set('PATCH /sos/{id}', new Refusal(400, 'invalid_input'));
  await sendSos();
  await closeSosSheet('False alarm');

  expect(screen.getByText('SOS is active')).toBeOnTheScreen();
});

describe('an alert that is raised offline', () => {
  beforeEach(async () => {
    api.failureMode = 'offline';
    await sendSos();
  });

  test('shows "Sending…"', () => {
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(screen.getByText(/Keep the app open/)).toBeOnTheScreen();
  });

  test('is retried while the sheet is closed', async () => {
    await closeSosSheet();
    await restoreNetwork();

    expect(getAlertStatuses()).toEqual(['active']);
  });

  test('is sent at once on foreground', async () => {
    api.failureMode = 'none';
    await setAppState('active');

    expect(getAlertStatuses()).toEqual(['active']);
  });

  test('is sent at once on reconnection', async () => {
    api.failureMode = 'none';
    await act(() => device.services.connectivity.emitChange(true));
    await settleApp();

    expect(getAlertStatuses()).toEqual(['active']);
  });

  test('is sent once after a force-quit', async () => {
    api.failureMode = 'none';
    await relaunchApp(device);

    expect(api.getRequests('POST /sos')).toHaveLength(1);
  });

  test('survives a rehydration that takes 6 s', async () => {
    device.services.storage.nextReadDelayMs = 6000;
    await relaunchApp(device);
    await restoreNetwork();

    expect(getAlertStatuses()).toEqual(['active']);
  });

  test('shows that its cancellation is unsent', async () => {
    await closeSosSheet('False alarm');

    expect(screen.getByText(/Closing your SOS/)).toBeOnTheScreen();
  });

  test('is followed by its cancellation, also after a force-quit', async () => {
    await closeSosSheet('False alarm');
    await relaunchApp(device);
    await restoreNetwork();

    expect(getAlertStatuses()).toEqual(['false_alarm']);
  });

  test('reopens the closed sheet when it is refused', async () => {
    await closeSosSheet();
    api.refusals.set('POST /sos', new Refusal(403, 'membership_required'));
    await restoreNetwork();

    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });
});

describe('a refused alert', () => {
  beforeEach(async () => {
    api.refusals.set('POST /sos', new Refusal(403, 'membership_required'));
    await sendSos();
  });

  test('shows "Not sent" and the call button', () => {
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Call 911'})).toBeOnTheScreen();
  });

  test('is not retried', async () => {
    await waitForSosRetry();

    expect(api.getRequests('POST /sos')).toHaveLength(1);
  });

  test('can be followed by a new alert', async () => {
    api.refusals.clear();
    await pressButton('Send a new SOS');
    await completeSosHold();

    expect(getAlertStatuses()).toEqual(['active']);
  });
});
