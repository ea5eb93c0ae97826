import type {Page} from '@playwright/test';

import {MIDDAY_TIME_ZONE, putBooking} from './partner';

export const moveBookingWhileClosed = async (page: Page, spa, therapist) => {
  const fields = {externalId: 'moved-booking', therapistId: therapist.id};
  await page.goto('about:blank');
  const originalBooking = await putBooking(spa, {...fields, startsInMin: 60});
  const movedBooking = await putBooking(spa, {...fields, startsInMin: 180});
  await page.goto('/');
  return {originalBooking, movedBooking};
};

/** Matches `Was Fri, Jan 8, 2:10 PM` by its prefix and its clock time. */
export const buildStartPattern = (
  prefix: string,
  {startAt},
  locale: string,
) => {
  const clockTime = new Date(startAt)
    .toLocaleTimeString(locale, {
      timeStyle: 'short',
      timeZone: MIDDAY_TIME_ZONE,
    })
    .replace(/\s/, '\\s');
  return new RegExp(`^${prefix} .*, ${clockTime}$`);
};
