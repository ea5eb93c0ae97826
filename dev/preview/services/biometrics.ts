import type {Biometrics} from '../../../src/services/Biometrics';
import {hideSystemBanner, showSystemBanner} from '../systemBanner';

const PROMPT_TIMEOUT_MS = 5000;

/** A click on the banner is a recognized finger. Without one, the prompt is cancelled. */
export const biometrics: Biometrics = {
  getSensor: async () => 'touchId',

  authenticateUser: ({title}) =>
    new Promise(resolve => {
      const timer = setTimeout(() => {
        hideSystemBanner();
        resolve(false);
      }, PROMPT_TIMEOUT_MS);
      showSystemBanner(title, 'Click here to touch the sensor.', () => {
        clearTimeout(timer);
        resolve(true);
      });
    }),
};
