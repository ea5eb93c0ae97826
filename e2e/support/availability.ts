import {expect, type Page} from '@playwright/test';
import {format, isSameMonth, nextFriday} from 'date-fns';
import {fromZonedTime, toZonedTime} from 'date-fns-tz';

import {getButton, openTab} from './app';
import {MIDDAY_TIME_ZONE} from './partner';
import {t} from './translations';

const TODAY = toZonedTime(Date.now(), MIDDAY_TIME_ZONE);
const FRIDAY = nextFriday(TODAY);
const FRIDAY_DATE = format(FRIDAY, 'yyyy-MM-dd');

export const getFridayTime = (clockTime: string) =>
  fromZonedTime(`${FRIDAY_DATE}T${clockTime}`, MIDDAY_TIME_ZONE);

/** The start times of the 60-minute slots that `spa` can book next Friday. */
export const listFridaySlots = async spa => {
  const {data} = await spa.api.get('/partner/available-slots', {
    params: {date: FRIDAY_DATE, durationMin: 60},
  });
  return data.results.map(({startAt}) => new Date(startAt));
};

export const saveWeek = async (page: Page) => {
  await getButton(page, t('save')).click();
  await expect(page.getByText(t('availability:week.saved'))).toBeVisible();
};

/** Saves 09:00 to 17:00 from Monday to Friday. */
export const saveWeekdayHours = async (page: Page) => {
  await openTab(page, t('navigation:availability'));
  await getButton(page, t('availability:empty.action')).click();
  await saveWeek(page);
};

export const selectFriday = async (page: Page) => {
  await openTab(page, t('navigation:availability'));
  await page
    .getByRole('radio', {name: t('availability:sections.timeOff')})
    .click();
  await getButton(page, t('timeOff:add')).click();
  if (!isSameMonth(FRIDAY, TODAY)) {
    await getButton(page, t('timeOff:calendar.nextMonth')).click();
  }
  await page
    .getByRole('checkbox', {name: new RegExp(`\\b${FRIDAY.getDate()}\\b`)})
    .click();
};

export const takeFridayOff = async (page: Page) => {
  await selectFriday(page);
  await getButton(page, t('save')).click();
  await expect(page.getByText(t('timeOff:saved.daysOff'))).toBeVisible();
};
