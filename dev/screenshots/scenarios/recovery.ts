import {test} from '../support/fixtures';

test('render error', async ({app, api, t}) => {
  // Formatting today's revenue throws for this currency code.
  api.records.bookings[0]!.currency = 'invalid';
  await app.launchSignedIn();
  await app.waitForText(t('recovery:title'));
});
