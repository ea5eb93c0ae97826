import type {
  LocalNotification,
  Notifications,
  Reminder,
} from '../../src/services/Notifications';

export class FakeNotifications implements Notifications {
  /** Oldest first. */
  displayed: LocalNotification[] = [];
  soundCount = 0;
  /** The link of the notification whose press launches the app. */
  launchUrl: string | undefined;
  maxReminderCount = 64;
  areExactAlarmsAllowed = true;
  hasOpenedExactAlarmSettings = false;
  /** By id. A reminder stays pending after its `triggerAt`, like a late inexact alarm. */
  readonly pendingReminders = new Map<string, Reminder>();
  private readonly listeners = new Set<(url: string) => void>();

  async showNotification(notification: LocalNotification): Promise<void> {
    this.displayed = [
      ...this.displayed.filter(({id}) => id !== notification.id),
      notification,
    ];
    if (!notification.isSilent) {
      this.soundCount += 1;
    }
  }

  async clearNotifications(): Promise<void> {
    this.displayed = [];
    this.pendingReminders.clear();
  }

  async scheduleReminder(reminder: Reminder): Promise<void> {
    if (reminder.triggerAt > Date.now()) {
      this.pendingReminders.set(reminder.id, reminder);
    }
  }

  async listPendingReminderIds(): Promise<string[]> {
    return [...this.pendingReminders.keys()];
  }

  async cancelReminder(id: string): Promise<void> {
    this.pendingReminders.delete(id);
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.areExactAlarmsAllowed;
  }

  async openExactAlarmSettings(): Promise<void> {
    this.hasOpenedExactAlarmSettings = true;
  }

  addPressListener(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    if (this.launchUrl) {
      listener(this.launchUrl);
      this.launchUrl = undefined;
    }
    return () => this.listeners.delete(listener);
  }

  emitPress(url: string): void {
    this.listeners.forEach(listener => listener(url));
  }
}
