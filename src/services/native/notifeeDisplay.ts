/** The display options that immediate notifications and reminders share. */
import notifee, {
  AndroidGroupAlertBehavior,
  AndroidImportance,
  AuthorizationStatus,
  type Notification,
  type NotificationAndroid,
  type NotificationSettings,
} from '@notifee/react-native';

import {lightTheme} from '../../theme';
import type {LocalNotification} from '../Notifications';

// A channel's sound is fixed, but Android mutes a member of a group in which only the summary alerts.
const ANDROID_SILENT_OPTIONS: NotificationAndroid = {
  groupId: 'silent',
  groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
};

export const isAuthorized = (settings: NotificationSettings): boolean =>
  settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

/** Creates or renames an Android channel, and returns its id. */
export const createChannel = (id: string, name: string): Promise<string> =>
  notifee.createChannel({
    id,
    name,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

export const buildPayload = (
  {id, title, body, url, isSilent}: LocalNotification,
  channelId: string,
): Notification => ({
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
