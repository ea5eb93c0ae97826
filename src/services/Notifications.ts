/** Its text is readable on a locked phone, so it never names a client. */
export interface LocalNotification {
  /** A notification replaces a displayed one that has the same id. */
  id: string;
  title: string;
  body: string;
  /** The `vetiver://` link that a press opens. */
  url: string;
  isSilent?: boolean;
}

export interface Reminder extends LocalNotification {
  /** The time at which the operating system displays it, also while the app is closed. */
  triggerAt: number;
}

export interface ReminderScheduler {
  /** The platform's limit on pending reminders. */
  maxReminderCount: number;
  /**
   * Replaces a pending reminder that has the same id. Does nothing without the `notifications`
   * permission, or once `triggerAt` has passed.
   */
  scheduleReminder(reminder: Reminder): Promise<void>;
  listPendingReminderIds(): Promise<string[]>;
  /** Has no effect on a reminder that is already displayed. */
  cancelReminder(id: string): Promise<void>;
  /** False only on Android, where a reminder can then be displayed after its `triggerAt`. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
}

export interface Notifications extends ReminderScheduler {
  /** Does nothing without the `notifications` permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes the displayed notifications and the pending reminders. */
  clearNotifications(): Promise<void>;
  /**
   * Calls `listener` with the `url` of each pressed notification, including the one that launched
   * the app. Returns a function that removes it.
   */
  addPressListener(listener: (url: string) => void): () => void;
}
