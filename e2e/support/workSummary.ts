import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';
import {format, subMonths} from 'date-fns';
import {toZonedTime} from 'date-fns-tz';

import {getButton} from './app';
import {MIDDAY_TIME_ZONE, putBooking} from './partner';
import {t} from './translations';

export const LAST_MONTH = format(
  subMonths(toZonedTime(Date.now(), MIDDAY_TIME_ZONE), 1),
  'yyyy-MM',
);

export const putServedBooking = (spa, therapist, fields = {}) =>
  putBooking(spa, {
    therapistId: therapist.id,
    status: 'completed',
    startsInMin: -120,
    ...fields,
  });

export const openLastMonth = async (page: Page) => {
  await getButton(page, t('bookings:today.openSummary')).click();
  await page.getByRole('radio', {name: t('workSummary:units.month')}).click();
  await getButton(page, t('workSummary:previous.month')).click();
};

/** Exports the displayed period, and returns the lines of the downloaded file. */
export const exportPeriod = async (page: Page) => {
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, t('workSummary:export.action')).click();
  const download = await downloadEvent;
  return (await readFile(await download.path(), 'utf8')).split('\r\n');
};
