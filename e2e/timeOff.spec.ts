import type {Page} from '@playwright/test';
import {format, isSameMonth, nextFriday} from 'date-fns';
import {fromZonedTime, toZonedTime} from 'date-fns-tz';

import {getButton, openTab, requestMembership} from './support/app';
import {expect, test} from './support/fixtures';
import {
  createSpa,
  decideMembership,
  MIDDAY_TIME_ZONE,
  putBooking,
} from './support/partner';

const TODAY = toZonedTime(Date.now(), MIDDAY_TIME_ZONE);
const FRIDAY = nextFriday(TODAY);
const FRIDAY_DATE = format(FRIDAY, 'yyyy-MM-dd');

const getFridayTime = (clockTime: string) =>
  fromZonedTime(`${FRIDAY_DATE}T${clockTime}`, MIDDAY_TIME_ZONE);

/** The start times of the 60-minute slots that `spa` can book next Friday. */
const listFridaySlots = async spa => {
  const {data} = await spa.api.get('/partner/available-slots', {
    params: {date: FRIDAY_DATE, durationMin: 60},
  });
  return data.results.map(({startAt}) => new Date(startAt));
};

const joinAnotherSpa = async (page: Page) => {
  const spa = await createSpa();
  await openTab(page, 'Profile');
  await getButton(page, /^My spas/).click();
  await getButton(page, 'Join another spa').click();
  await requestMembership(page, spa.name);
  await decideMembership(spa, 'approved');
  await page.goto('/');
  return spa;
};

const selectFriday = async (page: Page) => {
  await openTab(page, 'Availability');
  await page.getByRole('radio', {name: 'Time off'}).click();
  await getButton(page, 'Add time off').click();
  if (!isSameMonth(FRIDAY, TODAY)) {
    await getButton(page, 'Next month').click();
  }
  await page
    .getByRole('checkbox', {name: new RegExp(`${format(FRIDAY, 'MMMM d')}\\b`)})
    .click();
};

const takeFridayOff = async (page: Page) => {
  await selectFriday(page);
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your time off is saved')).toBeVisible();
};

test.beforeEach(async ({page, therapist: _therapist}) => {
  await openTab(page, 'Availability');
  await getButton(page, 'Start with weekdays').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Your hours are saved')).toBeVisible();
});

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
  await page.getByRole('option', {name: '4 PM', exact: true}).click();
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
