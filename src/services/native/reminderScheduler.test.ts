import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';

import {reminderScheduler} from './reminderScheduler';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  default: {
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(async ({id}) => id),
    createTriggerNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
  },
}));

const REMINDER = {
  id: 'reminder-1',
  title: 'Coming up: Swedish massage',
  body: '3:00–4:00 PM',
  url: 'vetiver://bookings/booking-1',
  triggerAt: Date.parse('2027-01-08T20:45:00Z'),
};

const mockSettings = ({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) =>
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm},
  });

beforeEach(() => {
  jest.clearAllMocks();
  mockSettings();
});

test('a reminder is an exact alarm that fires while the phone is idle', async () => {
  await reminderScheduler.scheduleReminder(REMINDER);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.triggerAt,
    alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
  });
});

test('when Android 14 denies exact alarms, an inexact reminder is scheduled', async () => {
  mockSettings({alarm: AndroidNotificationSetting.DISABLED});

  await reminderScheduler.scheduleReminder(REMINDER);

  const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

test('a reminder has its own Android channel', async () => {
  await reminderScheduler.scheduleReminder(REMINDER);

  const [payload] = notifee.createTriggerNotification.mock.lastCall;
  expect(payload.android.channelId).toBe('reminders');
});

test('nothing is scheduled without permission', async () => {
  mockSettings({authorizationStatus: AuthorizationStatus.DENIED});

  await reminderScheduler.scheduleReminder(REMINDER);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('a reminder whose time passes during scheduling is skipped', async () => {
  const scheduling = reminderScheduler.scheduleReminder(REMINDER);

  jest.setSystemTime(REMINDER.triggerAt);
  await scheduling;

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

test('cancelling removes only the trigger', async () => {
  await reminderScheduler.cancelReminder(REMINDER.id);

  expect(notifee.cancelTriggerNotification).toHaveBeenCalledWith(REMINDER.id);
});

test.each([
  ['ios', 64],
  ['android', 50],
])('%s holds %i reminders', (platform, expectedCount) => {
  jest.resetModules();
  require('react-native').Platform.OS = platform;

  const {maxReminderCount} = require('./reminderScheduler').reminderScheduler;

  expect(maxReminderCount).toBe(expectedCount);
});
