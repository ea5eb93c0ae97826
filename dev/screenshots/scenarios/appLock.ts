import type {Page} from '@playwright/test';

import {
  createPinSalt,
  hashPin,
  writeLockRecord,
} from '../../../src/store/lock/lockRecord';
import {THERAPIST_ID} from '../../api/builders';
import {addActiveAlert} from '../support/activeAlert';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const PIN = '2580';

const launchLocked = async (app: AppDriver, failureCount = 0) => {
  const pinSalt = createPinSalt();
  await writeLockRecord(app.initialKeystore, THERAPIST_ID, {
    pinSalt,
    pinHash: hashPin(PIN, pinSalt),
    failureCount,
    isBiometricsEnabled: false,
  });
  await app.launchSignedIn();
};

const enterDigits = async (page: Page, digits: string) => {
  for (const digit of digits) {
    await page.getByLabel(digit, {exact: true}).click();
  }
};

const openSettings = async (app: AppDriver, t: Translate) => {
  await app.openTab(t('navigation:profile'));
  await app.pressButton(t('appLock:title'));
};

test('locked', async ({app, page}) => {
  await launchLocked(app);
  await enterDigits(page, '25');
});

test('refused during an SOS', async ({app, api, page, t}) => {
  addActiveAlert(api.records);
  await launchLocked(app);
  await app.pressButton(t('close'));
  await enterDigits(page, '1111');
});

test('lockout', async ({app, page}) => {
  await launchLocked(app, 4);
  await enterDigits(page, '1111');
});

test('forgot PIN', async ({app, t}) => {
  await launchLocked(app);
  await app.pressButton(t('appLock:forgotPin.action'));
});

test('error', async ({app, t}) => {
  await app.initialKeystore.setItem(`appLock.${THERAPIST_ID}`, 'invalid JSON');
  await app.launchSignedIn();
  await app.waitForText(t('appLock:loadFailed.title'));
});

test('settings', async ({app, page, t}) => {
  await launchLocked(app);
  await enterDigits(page, PIN);
  await openSettings(app, t);
});

test('new PIN', async ({app, t}) => {
  await app.launchSignedIn();
  await openSettings(app, t);
  await app.pressControl('switch', t('appLock:settings.requirePin'));
});
