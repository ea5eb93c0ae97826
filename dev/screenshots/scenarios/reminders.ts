import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const openReminders = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:profile'));
  await app.pressButton(t('navigation:reminders'));
};

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /therapists/me');
  await openReminders(app, t);
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /therapists/me', new Refusal(500, 'server_error'));
  await openReminders(app, t);
});

test('off offline', async ({app, t}) => {
  await openReminders(app, t);
  await app.goOffline();
});

test('on', async ({app, t}) => {
  await openReminders(app, t);
  await app.pressControl('switch', t('reminders:settings.title'));
  await app.waitForText(t('reminders:preview.heading'));
});

test('denied without bookings', async ({app, api, page, t}) => {
  api.records.bookings = [];
  await openReminders(app, t);
  await page.evaluate(() => {
    window.services.permissions.statuses.notifications = 'blocked';
  });
  await app.pressControl('switch', t('reminders:settings.title'));
  await app.waitForText(t('reminders:permission.message'));
});

test('exact alarms denied', async ({app, page, t}) => {
  await page.evaluate(() => {
    window.services.notifications.areExactAlarmsAllowed = false;
  });
  await openReminders(app, t);
  await app.pressControl('switch', t('reminders:settings.title'));
  await app.waitForText(t('reminders:exactAlarms.message'));
});
