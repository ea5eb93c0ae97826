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

export interface Notifications {
  /** Does nothing without the `notifications` permission. */
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /**
   * Calls `listener` with the `url` of each pressed notification, including the one that launched
   * the app. Returns a function that removes it.
   */
  addPressListener(listener: (url: string) => void): () => void;
}
