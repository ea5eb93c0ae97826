import type {
  LocalNotification,
  Notifications,
} from '../../../src/services/Notifications';
import {hideSystemBanner, showSystemBanner} from '../systemBanner';

const BANNER_DURATION_MS = 4000;
const REMINDER_BANNER_DURATION_MS = 60_000;

const pressListeners = new Set<(url: string) => void>();
/** By reminder id. Unlike a phone's triggers, they end when the page closes. */
const reminderTimers = new Map<string, number>();

const showBanner = (
  {title, body, url}: LocalNotification,
  durationMs: number,
): void =>
  showSystemBanner(
    title,
    body,
    () => pressListeners.forEach(listener => listener(url)),
    durationMs,
  );

const clearReminderTimer = (id: string): void => {
  window.clearTimeout(reminderTimers.get(id));
  reminderTimers.delete(id);
};

export const notifications: Notifications = {
  maxReminderCount: 64,

  showNotification: async notification =>
    showBanner(notification, BANNER_DURATION_MS),

  async clearNotifications() {
    hideSystemBanner();
    [...reminderTimers.keys()].forEach(clearReminderTimer);
  },

  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },

  async scheduleReminder(reminder) {
    const delayMs = reminder.triggerAt - Date.now();
    if (delayMs <= 0) {
      return;
    }
    clearReminderTimer(reminder.id);
    const timer = window.setTimeout(() => {
      reminderTimers.delete(reminder.id);
      showBanner(reminder, REMINDER_BANNER_DURATION_MS);
    }, delayMs);
    reminderTimers.set(reminder.id, timer);
  },

  listPendingReminderIds: async () => [...reminderTimers.keys()],

  cancelReminder: async id => clearReminderTimer(id),

  canScheduleExactAlarms: async () => true,

  openExactAlarmSettings: async () =>
    showSystemBanner('Settings', 'Alarms & reminders'),
};
