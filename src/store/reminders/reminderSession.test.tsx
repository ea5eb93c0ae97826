import {screen, userEvent} from '@testing-library/react-native';

import {buildBooking} from '../../../dev/api/builders';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  relaunchApp,
  setAppState,
  settleApp,
} from '../../../dev/testing/app';
import {createLockedDevice, enterPin, PIN} from '../../../dev/testing/appLock';
import {openReminders, toggleReminders} from '../../../dev/testing/reminders';

const SCHEDULING_DELAY_MS = 5000;

let device;
let notifications;

const signOut = async () => {
  await pressButton('Back');
  await pressButton('Sign out');
  await userEvent.press(
    screen.getAllByRole('button', {name: 'Sign out'}).at(-1),
  );
  await settleApp();
};

beforeEach(async () => {
  device = await createLockedDevice({
    bookings: [buildBooking({startsInMin: 60})],
  });
  ({notifications} = device.services);
  await launchApp(device);
  await enterPin(PIN);
  await openReminders();
  await toggleReminders();
});

test('a locked app keeps its reminders', async () => {
  await relaunchApp(device);

  expect(notifications.pendingReminders.size).toBe(1);
});

test('an offline sign-out cancels the reminders', async () => {
  device.api.failureMode = 'offline';

  await signOut();

  expect(notifications.pendingReminders.size).toBe(0);
});

test('a 401 cancels the reminders', async () => {
  device.api.failureMode = 'unauthorized';

  await setAppState('active');

  expect(notifications.pendingReminders.size).toBe(0);
});

test('Forgot PIN cancels the reminders offline', async () => {
  device.api.failureMode = 'offline';
  await relaunchApp(device);

  await pressButton('Forgot PIN');
  await pressButton('Sign out');

  expect(notifications.pendingReminders.size).toBe(0);
});

test('a run in flight at sign-out leaves no reminder behind', async () => {
  jest
    .spyOn(notifications, 'scheduleReminder')
    .mockImplementation(async reminder => {
      await new Promise(resolve => setTimeout(resolve, SCHEDULING_DELAY_MS));
      notifications.pendingReminders.set(reminder.id, reminder);
    });
  await pressControl('radio', '30 minutes before');

  await signOut();
  await advanceTime(SCHEDULING_DELAY_MS);

  expect(notifications.pendingReminders.size).toBe(0);
});
