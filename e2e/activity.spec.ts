import {getButton} from './support/app';
import {expect, test} from './support/fixtures';
import {MIDDAY_TIME_ZONE, putBooking} from './support/partner';

/** Matches `Was Fri, Jan 8, 2:10 PM` by its first word and its clock time. */
const buildStartPattern = (firstWord: string, {startAt}) => {
  const clockTime = new Date(startAt)
    .toLocaleTimeString('en-US', {
      timeStyle: 'short',
      timeZone: MIDDAY_TIME_ZONE,
    })
    .replace(/\s/, '\\s');
  return new RegExp(`^${firstWord} .*, ${clockTime}$`);
};

test.describe('after a booking moved while the app was closed', () => {
  let originalBooking;
  let movedBooking;

  test.beforeEach(async ({page, spa, therapist}) => {
    const fields = {externalId: 'moved-booking', therapistId: therapist.id};
    await page.goto('about:blank');
    originalBooking = await putBooking(spa, {...fields, startsInMin: 60});
    movedBooking = await putBooking(spa, {...fields, startsInMin: 180});
    await page.goto('/');
    // The approval, the assignment and the move.
    await getButton(page, 'Activity, 3 unread updates').click();
  });

  test('the entry has the old and the new time', async ({page}) => {
    const entry = getButton(page, /^Booking moved/);

    await expect(entry.getByText(/^(Now|Was) /)).toHaveText([
      buildStartPattern('Now', movedBooking),
      buildStartPattern('Was', originalBooking),
    ]);
  });

  test('the entry opens the booking', async ({page}) => {
    await getButton(page, /^Booking moved/).click();

    await expect(page.getByRole('heading', {name: 'Maya Reyes'})).toBeVisible();
  });
});

test('after a visit, the badge counts only newer entries', async ({
  page,
  spa,
  therapist,
}) => {
  const readResponse = page.waitForResponse('**/activity/read');
  await getButton(page, 'Activity, 1 unread update').click();
  await readResponse;
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Activity')).toBeVisible();

  await putBooking(spa, {therapistId: therapist.id});

  await expect(getButton(page, 'Activity, 1 unread update')).toBeVisible();
});
