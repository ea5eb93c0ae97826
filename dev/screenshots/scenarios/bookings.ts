import {test} from '../support/fixtures';

test('loading', async ({app, api}) => {
  api.pendingRoutes.add('GET /bookings');
  await app.launchSignedIn();
});

test('content', async ({app, t}) => {
  await app.launchSignedIn();
  await app.waitForText(t('bookings:today.served'));
});

test('empty', async ({app, api, t}) => {
  api.records.bookings = [];
  await app.launchSignedIn();
  await app.waitForText(t('bookings:empty.title'));
});

test('error', async ({app, api, t}) => {
  api.failureMode = 'serverError';
  await app.launchSignedIn();
  await app.waitForText(t('loadFailed'));
});

test('offline', async ({app, t}) => {
  await app.launchSignedIn();
  await app.waitForText(t('bookings:today.served'));
  await app.goOffline();
});
