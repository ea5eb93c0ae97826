import type {Notifications} from '../../../src/services/Notifications';
import {hideSystemBanner, showSystemBanner} from '../systemBanner';

const BANNER_DURATION_MS = 4000;

const pressListeners = new Set<(url: string) => void>();

export const notifications: Notifications = {
  showNotification: async ({title, body, url}) =>
    showSystemBanner(
      title,
      body,
      () => pressListeners.forEach(listener => listener(url)),
      BANNER_DURATION_MS,
    ),

  clearNotifications: async () => hideSystemBanner(),

  addPressListener(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
