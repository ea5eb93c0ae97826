import type {Page} from '@playwright/test';

import {
  foregroundApp,
  getButton,
  openTab,
  requestMembership,
  selectHour,
  signUp,
} from './support/app';
import {saveWeek, saveWeekdayHours} from './support/availability';
import {expect, test} from './support/fixtures';
import {decideMembership} from './support/partner';
import {createPhoneNumber} from './support/server';

/** Sets both hours in the open range sheet and closes it. */
const submitRange = async (page: Page, startHour: string, endHour: string) => {
  await selectHour(page, startHour);
  await getButton(page, /^Until/).click();
  await selectHour(page, endHour);
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
};

const setFirstRange = async (
  page: Page,
  dayName: string,
  startHour: string,
  endHour: string,
) => {
  await page.getByRole('switch', {name: `Available on ${dayName}`}).click();
  await getButton(page, `Edit 9 AM–5 PM on ${dayName}`).click();
  await submitRange(page, startHour, endHour);
};

/** The working days of the spa's only therapist, as the spa reads them. */
const listWorkingDays = async spa => {
  const {data} = await spa.api.get('/partner/therapists');
  return data.results[0].availability.days.filter(day => !day.dayOff);
};

test('approval makes the four tabs appear', async ({page, spa}) => {
  await signUp(page, createPhoneNumber());
  await requestMembership(page, spa.name);
  await expect(page.getByRole('tab')).toHaveText([/Bookings/, /Profile/]);

  await decideMembership(spa, 'approved');
  await foregroundApp(page);

  await expect(page.getByRole('tab')).toHaveText([
    /Bookings/,
    /Availability/,
    /Reviews/,
    /Profile/,
  ]);
});

test.describe('the weekly hours', () => {
  test.beforeEach(({page, therapist: _therapist}) =>
    openTab(page, 'Availability'),
  );

  test('an overlap shows an error and nothing is saved', async ({
    page,
    spa,
  }) => {
    await setFirstRange(page, 'Monday', '9 AM', '1 PM');
    await getButton(page, 'Add hours on Monday').click();
    await submitRange(page, '12 PM', '3 PM');

    await getButton(page, 'Save').click();

    await expect(page.getByText('Fix the overlap on Monday')).toBeVisible();
    await expect(
      page.getByText('These times overlap from 12 to 1 PM.'),
    ).toBeVisible();
    expect(await listWorkingDays(spa)).toEqual([]);
  });

  test('hours on both sides of midnight reach the spa', async ({page, spa}) => {
    await setFirstRange(page, 'Monday', '10 PM', '12 AM');
    await setFirstRange(page, 'Tuesday', '12 AM', '2 AM');

    await saveWeek(page);

    expect(await listWorkingDays(spa)).toEqual([
      {weekday: 0, dayOff: false, ranges: [{start: '22:00', end: '24:00'}]},
      {weekday: 1, dayOff: false, ranges: [{start: '00:00', end: '02:00'}]},
    ]);
  });

  test('a saved week is shown after a relaunch', async ({page}) => {
    await saveWeekdayHours(page);

    await page.reload();
    await openTab(page, 'Availability');

    await expect(page.getByText('40 h a week')).toBeVisible();
  });
});
