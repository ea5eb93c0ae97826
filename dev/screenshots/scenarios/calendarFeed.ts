import {Refusal} from '../../api/route';
import type {AppDriver} from '../support/AppDriver';
import {test, type Translate} from '../support/fixtures';

const FEED_URL =
  'https://vetiver.example/calendar/Zk3vQ8nB1xTq7LwYc5RmHs0dJe9uAo2G.ics';

const openFeed = async (app: AppDriver, t: Translate) => {
  await app.launchSignedIn();
  await app.openTab(t('navigation:profile'));
  await app.pressButton(t('navigation:calendarFeed'));
};

test('loading', async ({app, api, t}) => {
  api.pendingRoutes.add('GET /calendar-feed');
  await openFeed(app, t);
});

test('error', async ({app, api, t}) => {
  api.refusals.set('GET /calendar-feed', new Refusal(500, 'server_error'));
  await openFeed(app, t);
  await app.waitForText(t('loadFailed'));
});

test('off offline', async ({app, t}) => {
  await openFeed(app, t);
  await app.waitForText(t('calendarFeed:off.title'));
  await app.goOffline();
});

test('on', async ({app, api, t}) => {
  api.records.calendarFeedUrl = FEED_URL;
  await openFeed(app, t);
  await app.waitForText(FEED_URL);
});

test('revocation dialog', async ({app, api, t}) => {
  api.records.calendarFeedUrl = FEED_URL;
  await openFeed(app, t);
  await app.pressButton(t('calendarFeed:revoke.action'));
});

test('no calendar app', async ({app, api, page, t}) => {
  api.records.calendarFeedUrl = FEED_URL;
  await openFeed(app, t);
  await page.evaluate(() => {
    window.services.browser.canOpenExternalUrls = false;
  });
  await app.pressButton(t('calendarFeed:on.add'));
  await app.waitForText(t('calendarFeed:on.noCalendarApp'));
});
