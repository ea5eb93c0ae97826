import type {
  LocalNotification,
  Notifications,
} from '../../src/services/Notifications';

export class FakeNotifications implements Notifications {
  /** Oldest first. */
  displayed: LocalNotification[] = [];
  soundCount = 0;
  /** The link of the notification whose press launches the app. */
  launchUrl: string | undefined;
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
