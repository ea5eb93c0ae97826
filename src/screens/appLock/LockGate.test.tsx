import {act, screen} from '@testing-library/react-native';
import {millisecondsInMinute} from 'date-fns/constants';
import {Keyboard} from 'react-native';

import {buildBooking} from '../../../dev/api/builders';
import {
  advanceTime,
  enterText,
  launchApp,
  launchSignedInApp,
  pressButton,
  setAppState,
  shiftClock,
} from '../../../dev/testing/app';
import {
  backgroundApp,
  createLockedDevice,
  enterPin,
  PIN,
  queryLockScreen,
} from '../../../dev/testing/appLock';
import {showToast} from '../../components/toasts';

const launchUnlockedApp = async (records = {}) => {
  const device = await launchApp(await createLockedDevice(records));
  await enterPin(PIN);
  return device;
};

const queryCover = () => screen.queryByRole('img', {name: 'Vetiver'});

describe('at launch', () => {
  let device;

  beforeEach(async () => {
    device = await createLockedDevice();
  });

  const launchWithReadError = () => {
    jest
      .spyOn(device.services.keystore, 'getItem')
      .mockRejectedValueOnce(new Error('Keystore unavailable.'));
    return launchApp(device);
  };

  test('no screen renders until the keystore has been read', async () => {
    device.services.keystore.nextReadDelayMs = 6000;

    await launchApp(device);

    expect(screen.queryAllByRole('tab', {includeHiddenElements: true})).toEqual(
      [],
    );
  });

  test('a keystore error keeps the app locked', async () => {
    await launchWithReadError();

    expect(screen.queryAllByRole('tab', {includeHiddenElements: true})).toEqual(
      [],
    );
  });

  test('a failed keystore read can be retried', async () => {
    await launchWithReadError();

    await pressButton('Retry');

    expect(queryLockScreen()).toBeOnTheScreen();
  });
});

describe('after time in the background', () => {
  beforeEach(() => launchUnlockedApp());

  test('four minutes do not lock the app', async () => {
    await backgroundApp(4);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('five minutes lock the app', async () => {
    await backgroundApp(5);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('separate periods do not add up', async () => {
    await backgroundApp(4);
    await backgroundApp(4);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('a clock set back locks the app', async () => {
    await backgroundApp(-1);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test.each([3, 60])(
    'six minutes lock the app although the clock is set back %i minutes',
    async offsetMinutes => {
      await setAppState('background');
      await advanceTime(6 * millisecondsInMinute);
      await shiftClock(-offsetMinutes * millisecondsInMinute);

      await setAppState('active');

      expect(queryLockScreen()).toBeOnTheScreen();
    },
  );
});

describe('locking over open screens', () => {
  test('hides client data', async () => {
    await launchUnlockedApp({bookings: [buildBooking()]});

    await backgroundApp(5);

    expect(
      screen.getByText('Maya R.', {includeHiddenElements: true}),
    ).not.toBeVisible();
  });

  test('keeps unsaved input', async () => {
    await launchUnlockedApp({memberships: []});
    await enterText('Spa name or city', 'oak');

    await backgroundApp(5);
    await enterPin(PIN);

    expect(screen.getByDisplayValue('oak')).toBeOnTheScreen();
  });

  test('dismisses the keyboard', async () => {
    await launchUnlockedApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await backgroundApp(5);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('hides a toast', async () => {
    await launchUnlockedApp();
    await act(() => showToast('success', 'Saved'));

    await backgroundApp(5);

    expect(screen.queryByText('Saved')).not.toBeOnTheScreen();
  });
});

describe('with the lock on', () => {
  let services;

  beforeEach(async () => {
    ({services} = await launchUnlockedApp());
  });

  test('the app is covered in the app switcher', async () => {
    await setAppState('inactive');

    expect(queryCover()).toBeOnTheScreen();
  });

  test('the cover is removed on return', async () => {
    await backgroundApp(1);

    expect(queryCover()).not.toBeOnTheScreen();
  });

  test("Android hides the app's content in Recents", () => {
    expect(services.screenPrivacy.isContentHiddenInRecents).toBe(true);
  });
});

describe('with the lock off', () => {
  let services;

  beforeEach(async () => {
    ({services} = await launchSignedInApp());
  });

  test('time in the background does not lock the app', async () => {
    await backgroundApp(5);

    expect(queryLockScreen()).not.toBeOnTheScreen();
  });

  test('the app is not covered in the app switcher', async () => {
    await setAppState('inactive');

    expect(queryCover()).not.toBeOnTheScreen();
  });

  test("Android shows the app's content in Recents", () => {
    expect(services.screenPrivacy.isContentHiddenInRecents).toBe(false);
  });
});
