import {test} from '../support/fixtures';

test('content', async ({app, t}) => {
  await app.launchSignedIn();
  await app.pressButton(t('bookings:featured.codeRequired'));
});

test('unassigned', async ({app, api, t}) => {
  await app.launchSignedIn();
  await app.pressButton(t('bookings:featured.codeRequired'));
  api.records.bookings = [];
  await app.refetchData();
  await app.waitForText(t('bookings:detail.missingTitle'));
});

test('loading', async ({app, api, page, t}) => {
  await app.launchSignedIn();
  await app.pressButton(t('bookings:featured.codeRequired'));
  // Only a booking outside the schedule has a request of its own.
  api.records.bookings = [];
  api.pendingRoutes.add('GET /bookings/{id}');
  await app.refetchData();
  await page.getByRole('progressbar').waitFor();
});
