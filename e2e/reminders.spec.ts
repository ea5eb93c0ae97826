import type {Page} from '@playwright/test';

import {getButton, openTab} from './support/app';
import {expect, test} from './support/fixtures';
import {putBooking} from './support/partner';
import {listSmsTexts} from './support/server';

const turnOnOption = async (page: Page, name: string) => {
  await openTab(page, 'Profile');
  await getButton(page, /^Reminders/).click();
  await page.getByRole('switch', {name}).click();
};

const getReminderBanner = (page: Page) =>
  getButton(page, /^Coming up: Swedish massage/);

test('a late move texts the therapist without naming the client', async ({
  page,
  spa,
  therapist,
}) => {
  const booking = {externalId: 'booking-1', therapistId: therapist.id};
  await putBooking(spa, {...booking, startsInMin: 60});
  await turnOnOption(page, 'Text me');
  await expect(
    page.getByText("We'll text you about late changes"),
  ).toBeVisible();

  await putBooking(spa, {...booking, startsInMin: 120});

  await expect
    .poll(() => listSmsTexts(therapist.phone))
    .toContainEqual(expect.stringContaining(`Moved at ${spa.name}`));
  expect((await listSmsTexts(therapist.phone)).join()).not.toMatch(
    /Maya|Reyes/,
  );
});

test.describe('a reminder', () => {
  // Installed before the app loads, so that it controls every timer.
  test.beforeEach(({page}) => page.clock.install());

  test('appears at its time offline and opens the booking', async ({
    page,
    spa,
    therapist,
  }) => {
    await putBooking(spa, {therapistId: therapist.id, startsInMin: 60});
    await turnOnOption(page, 'Remind me');
    await expect(page.getByText('Coming up: Swedish massage')).toBeVisible();
    await page.context().setOffline(true);

    await page.clock.fastForward('45:00');
    await getReminderBanner(page).click();

    await expect(
      page.getByRole('heading', {name: 'Booking', exact: true}),
    ).toBeVisible();
  });

  test('follows a move', async ({page, spa, therapist}) => {
    const booking = {externalId: 'booking-1', therapistId: therapist.id};
    await putBooking(spa, {...booking, startsInMin: 60});
    await turnOnOption(page, 'Remind me');
    const triggerTime = page.getByText(/^Today, \d+:\d+/);
    const originalTime = await triggerTime.innerText();

    await putBooking(spa, {...booking, startsInMin: 90});
    await expect(triggerTime).not.toHaveText(originalTime);

    await page.clock.fastForward('01:13:00');
    expect(await getReminderBanner(page).count()).toBe(0);
    await page.clock.fastForward('02:00');
    await expect(getReminderBanner(page)).toBeVisible();
  });
});
