import {screen} from '@testing-library/react-native';

import {LOTUS_HOUSE} from '../../../dev/api/builders';
import {buildSosAlert} from '../../../dev/api/routes/sos';
import {
  createSignedInDevice,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
} from '../../../dev/testing/app';
import {
  closeSosSheet,
  sendSos,
  waitForSosRetry,
} from '../../../dev/testing/sos';
import {accessTokenRejected} from '../../api/baseQuery';
import {createAppStore} from '../createAppStore';
import {startSession} from '../session/sessionThunks';
import {selectCurrentAlert, sosRaised} from './sosSlice';

let device;
let api;

const addServerAlert = () => {
  const alert = buildSosAlert({id: 'earlier-alert', spaId: LOTUS_HOUSE.id});
  api.records.sosAlerts.push(alert);
  api.records.therapist.activeSosId = alert.id;
  return alert;
};

beforeEach(async () => {
  device = await createSignedInDevice();
  ({api} = device);
});

test('an active alert reopens the sheet on launch, offline too', async () => {
  await launchApp(device);
  await sendSos();
  await closeSosSheet();
  api.failureMode = 'offline';
  await relaunchApp(device);

  expect(screen.getByText('SOS is active')).toBeOnTheScreen();
});

test('an active alert resumes on a new phone', async () => {
  addServerAlert();
  await launchApp(device);

  expect(screen.getByText('SOS is active')).toBeOnTheScreen();
});

test('a stale activeSosId does not resume a closed alert', async () => {
  addServerAlert().status = 'resolved';
  await launchApp(device);

  expect(screen.queryByText('SOS is active')).toBeNull();
});

test('a cached activeSosId does not resume an alert that was closed offline', async () => {
  addServerAlert();
  await launchApp(device);
  api.failureMode = 'offline';
  await closeSosSheet('False alarm');
  await relaunchApp(device);

  expect(screen.queryByText('SOS is active')).toBeNull();
});

test('sos_already_active resumes the existing alert', async () => {
  await launchApp(device);
  addServerAlert().acknowledgedAt = new Date().toISOString();
  await sendSos();

  expect(screen.getByText('Seen by a manager')).toBeOnTheScreen();
});

test('the next account does not inherit an alert that outlived its session', async () => {
  api.failureMode = 'offline';
  const {store} = createAppStore(device.services);
  await jest.advanceTimersByTimeAsync(0);
  store.dispatch(sosRaised({id: 'unsent-alert', spa: LOTUS_HOUSE}));
  store.dispatch(accessTokenRejected());

  await store.dispatch(
    startSession({
      accessToken: 'other-token',
      therapistId: 'therapist-2',
      hasProfile: true,
    }),
  );

  expect(selectCurrentAlert(store.getState())).toBeUndefined();
});

test('a 401 after the alert was received says that it is still active', async () => {
  await launchApp(device);
  await sendSos();
  api.failureMode = 'unauthorized';
  await waitForSosRetry();

  expect(screen.getByText('Your SOS is still active')).toBeOnTheScreen();
});

describe('after a 401 while sending', () => {
  beforeEach(async () => {
    await launchApp(device);
    api.failureMode = 'unauthorized';
    await sendSos();
  });

  test('the sheet shows "Not sent"', () => {
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  test("the call button still dials the spa's emergency number", async () => {
    await pressButton('Call 911');

    expect(device.services.dialer.dialedNumbers).toEqual(['911']);
  });

  test('closing the sheet reveals sign-in', async () => {
    await closeSosSheet();

    expect(screen.queryByText('Not sent')).toBeNull();
    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });
});

describe('signing out with an unsent alert', () => {
  beforeEach(async () => {
    await launchApp(device);
    api.failureMode = 'offline';
    await sendSos();
    await closeSosSheet();
    await pressControl('tab', 'Profile');
    await pressButton('Sign out');
  });

  test('warns first', () => {
    expect(screen.getByText('Your SOS is still sending')).toBeOnTheScreen();
  });

  test('discards the alert once confirmed', async () => {
    await pressButton('Sign out anyway');
    api.failureMode = 'none';
    await waitForSosRetry();

    expect(api.getRequests('POST /sos')).toEqual([]);
  });
});
