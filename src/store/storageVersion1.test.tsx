/**
 * The sample is what version 1 stores. Never edit it: when a test here fails, raise
 * `STORAGE_FORMAT_VERSION` and add a migration.
 */
import {screen} from '@testing-library/react-native';

import {
  createDevice,
  launchApp,
  pressButton,
  pressControl,
  settleApp,
} from '../../dev/testing/app';
import {enterPin} from '../../dev/testing/appLock';
import {openTimeOff} from '../../dev/testing/availability';
import {closeSosSheet} from '../../dev/testing/sos';
import sample from '../../dev/testing/storageVersion1.json';
import {createAppStore} from './createAppStore';

const SAMPLE_PIN = '2580';

let device;

beforeEach(() => {
  device = createDevice();
  const {keystore, storage} = device.services;
  const serializedSlices = Object.entries(sample.slices).map(
    ([name, slice]) => [name, JSON.stringify(slice)],
  );
  storage.items.set('isInstalled', 'true');
  storage.items.set(
    'persist:root',
    JSON.stringify(Object.fromEntries(serializedSlices)),
  );
  for (const [key, value] of Object.entries(sample.keystore)) {
    keystore.items.set(key, value);
  }
});

test('every stored value is rehydrated', async () => {
  const {store} = createAppStore(device.services);
  await settleApp();

  expect(store.getState()).toMatchObject(sample.slices);
});

test('the unsent SOS is sent with the stored token', async () => {
  await launchApp(device);

  expect(device.api.getRequests('POST /sos')).toMatchObject([
    {
      body: {id: 'alert-1', spaId: 'spa-lotus-house'},
      headers: {Authorization: 'Bearer stored-access-token'},
    },
  ]);
});

describe('offline, after the stored PIN is entered', () => {
  beforeEach(async () => {
    device.api.failureMode = 'offline';
    await launchApp(device);
    await closeSosSheet();
    await enterPin(SAMPLE_PIN);
  });

  test.each([
    ['Bookings', 'Maya R.'],
    ['Availability', '9 AM–1 PM'],
    ['Reviews', 'Thoughtful from start to finish.'],
    ['Profile', 'Asha Nair'],
    ['Profile', 'Dark'],
    ['Profile', /30 min/],
  ])('the %s tab shows %s', async (tabName, expectedText) => {
    await pressControl('tab', tabName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the time off is listed', async () => {
    await openTimeOff();

    expect(screen.getByText(/Jan.* 15/)).toBeOnTheScreen();
  });

  test('the work summary shows its services', async () => {
    await pressButton('Open work summary');

    expect(screen.getByText('Aromatherapy')).toBeOnTheScreen();
  });

  test('the activity entry is listed', async () => {
    await pressButton(/^Activity/);

    expect(screen.getByLabelText('5 out of 5 stars')).toBeOnTheScreen();
  });
});
