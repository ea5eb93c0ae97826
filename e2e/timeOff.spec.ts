import {getButton, joinAnotherSpa, selectHour} from './support/app';
import {
  getFridayTime,
  listFridaySlots,
  saveWeekdayHours,
  selectFriday,
  takeFridayOff,
} from './support/availability';
import {expect, test} from './support/fixtures';
import {putBooking} from './support/partner';

test.beforeEach(({page, therapist: _therapist}) => saveWeekdayHours(page));

test('a day off empties the slots of both spas', async ({page, spa}) => {
  const otherSpa = await joinAnotherSpa(page);
  expect(await listFridaySlots(spa)).not.toEqual([]);
  expect(await listFridaySlots(otherSpa)).not.toEqual([]);

  await takeFridayOff(page);

  expect(await listFridaySlots(spa)).toEqual([]);
  expect(await listFridaySlots(otherSpa)).toEqual([]);
});

test('removing a day off restores its slots', async ({page, spa}) => {
  const weeklySlots = await listFridaySlots(spa);
  await takeFridayOff(page);

  await getButton(page, /1 day off/).click();
  await getButton(page, 'Remove this time off').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('No time off planned')).toBeVisible();
  expect(await listFridaySlots(spa)).toEqual(weeklySlots);
});

test('different hours replace the slots of that date', async ({page, spa}) => {
  await selectFriday(page);
  await page.getByRole('radio', {name: 'Different hours'}).click();
  await getButton(page, /^Edit 9/).click();
  await selectHour(page, '4 PM');
  await getButton(page, 'Done').click();

  await getButton(page, 'Save').click();

  await expect(getButton(page, /Available 4–5/)).toBeVisible();
  expect(await listFridaySlots(spa)).toEqual([getFridayTime('16:00')]);
});

test('a conflicting booking is listed and stays confirmed', async ({
  page,
  spa,
  therapist,
}) => {
  await putBooking(spa, {
    therapistId: therapist.id,
    startAt: getFridayTime('10:00'),
  });
  await selectFriday(page);

  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Maya Reyes');
  await getButton(page, 'Save anyway').click();
  await expect(page.getByText('Your time off is saved')).toBeVisible();

  await page.goto('/');
  await expect(getButton(page, /Maya Reyes.*Confirmed/)).toBeVisible();
});
