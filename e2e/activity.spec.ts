import {buildStartPattern, moveBookingWhileClosed} from './support/activity';
import {getButton} from './support/app';
import {expect, test} from './support/fixtures';
import {putBooking} from './support/partner';

test.describe('after a booking moved while the app was closed', () => {
  let move;

  test.beforeEach(async ({page, spa, therapist}) => {
    move = await moveBookingWhileClosed(page, spa, therapist);
    // The approval, the assignment and the move.
    await getButton(page, 'Activity, 3 unread updates').click();
  });

  test('the entry has the old and the new time', async ({page, locale}) => {
    const entry = getButton(page, /^Booking moved/);

    await expect(entry.getByText(/^(Now|Was) /)).toHaveText([
      buildStartPattern('Now', move.movedBooking, locale),
      buildStartPattern('Was', move.originalBooking, locale),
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
