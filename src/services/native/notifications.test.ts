import {
  AndroidGroupAlertBehavior,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  default: {
    createChannel: jest.fn(async ({id}) => id),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(async () => ({authorizationStatus: 1})),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const LINK_URL = 'vetiver://reviews';
const NOTIFICATION = {
  id: 'review-1',
  title: 'New review',
  body: '',
  url: LINK_URL,
};
const PRESS_DETAIL = {notification: {data: {url: LINK_URL}}};

const handlePress = jest.fn();
let notifee;
let notifications;

/** Calls the observer that the adapter passed to `registerObserver`. */
const emitEvent = (registerObserver, type) =>
  registerObserver.mock.lastCall[0]({type, detail: PRESS_DETAIL});

const getDisplayedNotification = () =>
  notifee.displayNotification.mock.lastCall[0];

// The adapter registers its observers at import.
beforeEach(() => {
  jest.resetModules();
  notifee = require('@notifee/react-native').default;
  ({notifications} = require('./notifications'));
});

test('a notification has the channel, icon and press action that Android needs', async () => {
  await notifications.showNotification(NOTIFICATION);

  expect(getDisplayedNotification().android).toMatchObject({
    channelId: 'updates',
    smallIcon: 'ic_notification',
    pressAction: {id: 'default'},
  });
});

test('a silent notification has no sound on iOS', async () => {
  await notifications.showNotification({...NOTIFICATION, isSilent: true});

  expect(getDisplayedNotification().ios).not.toHaveProperty('sound');
});

test('a silent notification does not alert on Android', async () => {
  await notifications.showNotification({...NOTIFICATION, isSilent: true});

  expect(getDisplayedNotification().android.groupAlertBehavior).toBe(
    AndroidGroupAlertBehavior.SUMMARY,
  );
});

test('nothing is displayed without permission', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  await notifications.showNotification(NOTIFICATION);

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reaches the listener',
  async methodName => {
    notifications.addPressListener(handlePress);

    await emitEvent(notifee[methodName], EventType.PRESS);

    expect(handlePress).toHaveBeenCalledWith(LINK_URL);
  },
);

test('a dismissal is not a press', async () => {
  notifications.addPressListener(handlePress);

  await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

  expect(handlePress).not.toHaveBeenCalled();
});

test('a press before the first listener is delivered once', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  notifications.addPressListener(handlePress);
  notifications.addPressListener(handlePress);

  expect(handlePress.mock.calls).toEqual([[LINK_URL]]);
});

test('on Android, the press that launched the app reaches the listener', async () => {
  require('react-native').Platform.OS = 'android';
  notifee.getInitialNotification.mockResolvedValue(PRESS_DETAIL);

  notifications.addPressListener(handlePress);
  await jest.advanceTimersByTimeAsync(0);

  expect(handlePress).toHaveBeenCalledWith(LINK_URL);
});
