/** A "month" is the `YYYY-MM-DD` date of its first day. */
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {getWeeksInMonth} from 'date-fns/getWeeksInMonth';
import {parseISO} from 'date-fns/parseISO';

import {addDaysToDate, getWeekday} from '../../utils/spaTime';
import {WEEKDAYS} from '../availability/week';

export const getMonth = (date: string): string => date.replace(/\d\d$/, '01');

export const getPreviousMonth = (month: string): string =>
  getMonth(addDaysToDate(month, -1));

export const getNextMonth = (month: string): string =>
  addDaysToDate(month, getDaysInMonth(parseISO(month)));

export const getLastDate = (month: string): string =>
  addDaysToDate(getNextMonth(month), -1);

/** The dates, Monday to Sunday, of each week that has a day in `month`. */
export const listWeeks = (month: string): string[][] => {
  const firstMonday = addDaysToDate(month, -getWeekday(month));
  const weekCount = getWeeksInMonth(parseISO(month), {weekStartsOn: 1});
  return Array.from({length: weekCount}, (_, weekIndex) =>
    WEEKDAYS.map(weekday =>
      addDaysToDate(firstMonday, weekIndex * WEEKDAYS.length + weekday),
    ),
  );
};
