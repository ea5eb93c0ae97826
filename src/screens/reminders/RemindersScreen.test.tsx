import {screen} from '@testing-library/react-native';
import {millisecondsInHour} from 'date-fns/constants';

import {buildBooking} from '../../../dev/api/builders';
import {
  advanceTime,
  launchSignedInApp,
  pressButton,
  pressControl,
  setAppState,
  shiftClock,
} from '../../../dev/testing/app';
import {openReminders, toggleReminders} from '../../../dev/testing/reminders';
import {getErrorMessage} from '../../i18n/errorMessage';
import {NO_CONNECTION} from '../../utils/requestErrors';

const PERMISSION_NOTICE = /^Notifications are off/;
const SMS_SWITCH = /^Text me/;

let api;
let services;

beforeEach(async () => {
  ({api, services} = await launchSignedInApp({
    bookings: [
      buildBooking({startsInMin: 10, durationMin: 30}),
      buildBooking({startsInMin: 60, serviceName: 'Hot stone'}),
    ],
  }));
  await openReminders();
});

test('Profile shows that reminders are off by default', async () => {
  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Reminders Off'})).toBeOnTheScreen();
});

test('Profile shows the lead time', async () => {
  await toggleReminders();

  await pressButton('Back');

  expect(
    screen.getByRole('button', {name: 'Reminders 15 min'}),
  ).toBeOnTheScreen();
});

describe('the preview', () => {
  beforeEach(toggleReminders);

  test('skips a booking that starts within the lead time', () => {
    expect(screen.getByText('Coming up: Hot stone')).toBeOnTheScreen();
  });

  test('follows the lead time', async () => {
    await pressControl('radio', '5 minutes before');

    expect(screen.getByText(/^Today, 2:05\sPM$/)).toBeOnTheScreen();
  });

  test('is empty after the last reminder', async () => {
    await shiftClock(millisecondsInHour);

    expect(screen.getByText(/^Nothing to remind you of/)).toBeOnTheScreen();
  });
});

test('turning reminders on requests the permission', async () => {
  services.permissions.statuses.notifications = 'denied';

  await toggleReminders();

  expect(services.permissions.statuses.notifications).toBe('granted');
});

test('a revoked permission shows a notice', async () => {
  await toggleReminders();
  services.permissions.statuses.notifications = 'denied';

  await setAppState('active');

  expect(screen.getByText(PERMISSION_NOTICE)).toBeOnTheScreen();
});

describe('the notice of a refused permission', () => {
  beforeEach(async () => {
    services.permissions.statuses.notifications = 'blocked';
    await toggleReminders();
  });

  test('opens Settings', async () => {
    await pressButton('Open Settings');

    expect(services.permissions.hasOpenedSettings).toBe(true);
  });

  test('disappears once the permission is granted', async () => {
    services.permissions.statuses.notifications = 'granted';

    await setAppState('active');

    expect(screen.queryByText(PERMISSION_NOTICE)).toBeNull();
  });
});

describe('the offer of exact alarms', () => {
  beforeEach(async () => {
    await toggleReminders();
    services.notifications.areExactAlarmsAllowed = false;
    await setAppState('active');
  });

  test('opens their page in Settings', async () => {
    await pressButton('Allow alarms');

    expect(services.notifications.hasOpenedExactAlarmSettings).toBe(true);
  });

  test('disappears once they are allowed', async () => {
    services.notifications.areExactAlarmsAllowed = true;

    await setAppState('active');

    expect(screen.queryByRole('button', {name: 'Allow alarms'})).toBeNull();
  });
});

describe('the late changes switch', () => {
  test('names the number that is texted', () => {
    expect(screen.getByText('Texts go to +1 415 555 0132.')).toBeOnTheScreen();
  });

  test('saves to the profile', async () => {
    await pressControl('switch', SMS_SWITCH);

    expect(api.records.therapist.lateChangeSms).toBe(true);
  });

  test('shows the new value during the save', async () => {
    api.delayMs = 2000;

    await pressControl('switch', SMS_SWITCH);

    expect(screen.getByRole('switch', {name: SMS_SWITCH})).toBeChecked();
  });

  test('ignores a press during the save', async () => {
    api.delayMs = 2000;

    await pressControl('switch', SMS_SWITCH);
    await pressControl('switch', SMS_SWITCH);
    await advanceTime(api.delayMs);

    expect(api.getRequests('PATCH /therapists/me')).toHaveLength(1);
  });

  describe('after a failed save', () => {
    beforeEach(async () => {
      api.failureMode = 'offline';
      await pressControl('switch', SMS_SWITCH);
    });

    test('reverts', () => {
      expect(screen.getByRole('switch', {name: SMS_SWITCH})).not.toBeChecked();
    });

    test('shows the reason', () => {
      expect(
        screen.getByText(getErrorMessage({reason: NO_CONNECTION})),
      ).toBeOnTheScreen();
    });
  });
});
