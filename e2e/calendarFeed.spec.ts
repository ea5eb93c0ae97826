import {getButton, openTab} from './support/app';
import {expect, test} from './support/fixtures';
import {putBooking} from './support/partner';

let feedUrl;

test.beforeEach(async ({page, spa, therapist}) => {
  await putBooking(spa, {therapistId: therapist.id});
  await openTab(page, 'Profile');
  await getButton(page, 'Calendar link').click();
  await getButton(page, 'Turn on calendar link').click();
  feedUrl = await page.getByText(/\.ics$/).innerText();
});

test('the displayed URL serves the booking', async ({request}) => {
  const response = await request.get(feedUrl);

  expect(await response.text()).toContain('SUMMARY:Swedish massage');
});

test('the URL answers 404 once the feed is turned off', async ({
  page,
  request,
}) => {
  await getButton(page, 'Turn off calendar link').click();
  await getButton(page, 'Turn off').click();
  await expect(getButton(page, 'Turn on calendar link')).toBeVisible();

  const response = await request.get(feedUrl);

  expect(response.status()).toBe(404);
});
