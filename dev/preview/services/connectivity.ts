import type {Connectivity} from '../../../src/services/Connectivity';

export const connectivity: Connectivity = {
  addListener(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), {
      signal: controller.signal,
    });
    window.addEventListener('offline', () => listener(false), {
      signal: controller.signal,
    });
    return () => controller.abort();
  },
};
