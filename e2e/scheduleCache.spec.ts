import type {Page} from '@playwright/test';

import {foregroundApp} from './support/app';
import {expect, test} from './support/fixtures';
import {putBooking} from './support/partner';

const waitForSchedule = (page: Page, status: number) =>
  page.waitForResponse(
    response =>
      response.url().includes('/bookings?') && response.status() === status,
  );

test('an unchanged schedule stays on screen without being sent again', async ({
  page,
  spa,
  therapist,
}) => {
  await putBooking(spa, {therapistId: therapist.id});
  await expect(page.getByText('Maya R.', {exact: true})).toBeVisible();

  await Promise.all([waitForSchedule(page, 304), foregroundApp(page)]);

  await expect(page.getByText('Maya R.', {exact: true})).toBeVisible();
});

test('a change replaces a schedule that was confirmed as unchanged', async ({
  page,
  spa,
  therapist,
}) => {
  await Promise.all([waitForSchedule(page, 304), foregroundApp(page)]);

  await putBooking(spa, {therapistId: therapist.id});

  await expect(page.getByText('Maya R.', {exact: true})).toBeVisible();
});
