import {screen} from '@testing-library/react-native';

import {buildBooking} from '../../../dev/api/builders';
import {launchApp, pressButton, relaunchApp} from '../../../dev/testing/app';
import {
  createLockedDevice,
  enterPin,
  PIN,
  queryLockScreen,
} from '../../../dev/testing/appLock';
import {closeSosSheet, sendSos} from '../../../dev/testing/sos';

let device;
let api;

beforeEach(async () => {
  device = await createLockedDevice({
    bookings: [buildBooking({startsInMin: -10})],
  });
  ({api} = await launchApp(device));
});

test('Forgot PIN warns about an unsent alert', async () => {
  api.failureMode = 'offline';
  await sendSos();
  await closeSosSheet();
  await pressButton(/Forgot PIN/);

  expect(screen.getByText(/signing out discards it/)).toBeOnTheScreen();
});

describe('an alert that is raised on the Lock screen', () => {
  beforeEach(sendSos);

  test('is sent without the PIN', () => {
    expect(api.records.sosAlerts).toMatchObject([{status: 'active'}]);
  });

  test('shows no client data', () => {
    expect(
      screen.queryByText(/Maya/, {includeHiddenElements: true}),
    ).toBeNull();
  });

  test('resumes over the Lock screen', async () => {
    await relaunchApp(device);

    expect(screen.getByText('SOS is active')).toBeOnTheScreen();
  });

  test.each(["I'm safe – resolve", 'False alarm'])(
    'stays active when "%s" asks for the PIN',
    async buttonName => {
      await closeSosSheet(buttonName);

      expect(queryLockScreen()).toBeOnTheScreen();
      expect(api.records.sosAlerts).toMatchObject([{status: 'active'}]);
    },
  );

  test('can be closed on the sheet that reopens after unlock', async () => {
    await closeSosSheet('False alarm');
    await enterPin(PIN);
    await closeSosSheet('False alarm');

    expect(api.records.sosAlerts).toMatchObject([{status: 'false_alarm'}]);
  });
});
