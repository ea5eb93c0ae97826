import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {i18next} from '../../i18n';
import {lightTheme} from '../../theme';
import type {Notifications} from '../Notifications';

// A channel's sound is fixed, but Android mutes a member of a group in which only the summary alerts.
const ANDROID_SILENT_OPTIONS: NotificationAndroid = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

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
  async showNotification({id, title, body, url, isSilent}) {
    const {authorizationStatus} = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
      return;
    }
    const channelId = await notifee.createChannel({
      id: 'updates',
      name: i18next.t('notifications:channelName'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    await notifee.displayNotification({
      id,
      title,
      body,
      data: {url},
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: lightTheme.colors.brand,
        pressAction: {id: 'default'},
        showTimestamp: true,
        ...(isSilent && ANDROID_SILENT_OPTIONS),
      },
      ios: isSilent ? {} : {sound: 'default'},
    });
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
