import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {i18next} from '../../i18n';
import type {ReminderScheduler} from '../Notifications';
import {buildPayload, createChannel, isAuthorized} from './notifeeDisplay';

const IOS_TRIGGER_LIMIT = 64;
const ANDROID_TRIGGER_LIMIT = 50;

const areExactAlarmsAllowed = ({android}: NotificationSettings): boolean =>
  android.alarm !== AndroidNotificationSetting.DISABLED;

export const reminderScheduler: ReminderScheduler = {
  maxReminderCount:
    Platform.OS === 'ios' ? IOS_TRIGGER_LIMIT : ANDROID_TRIGGER_LIMIT,

  async scheduleReminder(reminder) {
    const settings = await notifee.getNotificationSettings();
    if (!isAuthorized(settings)) {
      return;
    }
    const channelId = await createChannel(
      'reminders',
      i18next.t('reminders:channelName'),
    );
    // Checked after the last await, because notifee throws on a timestamp in the past.
    if (reminder.triggerAt <= Date.now()) {
      return;
    }
    await notifee.createTriggerNotification(buildPayload(reminder, channelId), {
      type: TriggerType.TIMESTAMP,
      timestamp: reminder.triggerAt,
      alarmManager: {
        // Android 14 denies exact alarms by default, and notifee then drops them without an error.
        type: areExactAlarmsAllowed(settings)
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  },

  listPendingReminderIds: () => notifee.getTriggerNotificationIds(),

  cancelReminder: id => notifee.cancelTriggerNotification(id),

  canScheduleExactAlarms: async () =>
    areExactAlarmsAllowed(await notifee.getNotificationSettings()),

  openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
