import {foregroundApp, getButton} from './support/app';
import {expect, test} from './support/fixtures';
import {decideMembership, putBooking} from './support/partner';

test('the Today card totals the served bookings', async ({
  page,
  spa,
  therapist,
}) => {
  for (const fields of [
    {
      startsInMin: -300,
      durationMin: 60,
      priceAmount: '50',
      status: 'completed',
    },
    {
      startsInMin: -200,
      durationMin: 90,
      priceAmount: '80',
      status: 'completed',
    },
    {
      startsInMin: -100,
      durationMin: 60,
      priceAmount: '70',
      status: 'cancelled',
    },
  ]) {
    await putBooking(spa, {therapistId: therapist.id, ...fields});
  }

  await foregroundApp(page);

  await expect(page.getByLabel('Clients served: 2')).toBeVisible();
  await expect(page.getByLabel('Hours: 2.5')).toBeVisible();
  await expect(page.getByLabel('Revenue: $130')).toBeVisible();
});

test.describe('with an upcoming booking', () => {
  test.beforeEach(async ({page, spa, therapist}) => {
    await putBooking(spa, {
      therapistId: therapist.id,
      notes: 'Call (415) 555-0199 or maya@mail.example',
    });
    await foregroundApp(page);
    await page.getByText('Maya R.', {exact: true}).waitFor();
  });

  test("Booking detail omits the client's contact details", async ({page}) => {
    await getButton(page, /Confirmed/).click();

    await expect(
      page.getByText('Call [removed] or [removed]').last(),
    ).toBeVisible();
  });

  test('a relaunch without a connection shows the cached schedule and its age', async ({
    page,
  }) => {
    await page.route('**/api/**', route => route.abort());

    await page.reload();

    await expect(getButton(page, /Swedish massage.*Confirmed/)).toBeVisible();
    await expect(page.getByText(/Offline · last updated/)).toBeVisible();
  });

  test('reconnection removes the offline banner', async ({page, context}) => {
    await context.setOffline(true);
    // A request that is already in flight still succeeds, so the banner can need another refetch.
    await expect(async () => {
      await foregroundApp(page);
      await page.getByText(/Offline/).waitFor({timeout: 3000});
    }).toPass();

    await context.setOffline(false);

    await expect(page.getByText(/Offline/)).toBeHidden();
  });

  test('removal from the only spa returns to Join spa', async ({page, spa}) => {
    await decideMembership(spa, 'removed');
    await foregroundApp(page);

    await expect(page.getByText('Find your spa')).toBeVisible();
  });
});
