import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {i18next} from '../../i18n';
import type {Notifications} from '../Notifications';
import {buildPayload, createChannel, isAuthorized} from './notifeeDisplay';
import {reminderScheduler} from './reminderScheduler';

const pressListeners = new Set<(url: string) => void>();
/** The link of a press that arrived before the app had a listener. */
let undeliveredUrl: string | undefined;

const handlePress = (notification: Notification | undefined): void => {
  const url = notification?.data?.url;
  if (typeof url === 'string') {
    undeliveredUrl = pressListeners.size === 0 ? url : undefined;
    pressListeners.forEach(listener => listener(url));
  }
};

const handleEvent = async ({type, detail}: Event): Promise<void> => {
  if (type === EventType.PRESS) {
    handlePress(detail.notification);
  }
};

// Registered at import, because Android runs the background handler without rendering the app.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

export const notifications: Notifications = {
  ...reminderScheduler,

  async showNotification(notification) {
    if (isAuthorized(await notifee.getNotificationSettings())) {
      const channelId = await createChannel(
        'updates',
        i18next.t('notifications:channelName'),
      );
      await notifee.displayNotification(buildPayload(notification, channelId));
    }
  },

  clearNotifications: () => notifee.cancelAllNotifications(),

  addPressListener(listener) {
    pressListeners.add(listener);
    if (undeliveredUrl) {
      listener(undeliveredUrl);
      undeliveredUrl = undefined;
    }
    // iOS reports the press that launched the app as an ordinary event.
    if (Platform.OS === 'android') {
      notifee
        .getInitialNotification()
        .then(initial => handlePress(initial?.notification));
    }
    return () => pressListeners.delete(listener);
  },
};
