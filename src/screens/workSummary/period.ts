import {daysInWeek, monthsInYear} from 'date-fns/constants';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {parseISO} from 'date-fns/parseISO';

import {
  addDaysToDate,
  countDaysBetween,
  getWeekday,
  getYear,
} from '../../utils/spaTime';

export const PERIOD_UNITS = ['week', 'month', 'year'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** An inclusive range of service dates. */
export interface Period {
  unit: PeriodUnit;
  from: string;
  to: string;
}

export const getYearMonth = (date: string): string =>
  date.slice(0, 'YYYY-MM'.length);

/** The week, month or year that contains `date`. */
export const getPeriod = (unit: PeriodUnit, date: string): Period => {
  switch (unit) {
    case 'week': {
      const from = addDaysToDate(date, -getWeekday(date));
      return {unit, from, to: addDaysToDate(from, daysInWeek - 1)};
    }
    case 'month': {
      const month = getYearMonth(date);
      const lastDay = getDaysInMonth(parseISO(date));
      return {unit, from: `${month}-01`, to: `${month}-${lastDay}`};
    }
    case 'year': {
      const year = getYear(date);
      return {unit, from: `${year}-01-01`, to: `${year}-12-31`};
    }
  }
};

export const getPreviousPeriod = ({unit, from}: Period): Period =>
  getPeriod(unit, addDaysToDate(from, -1));

export const getNextPeriod = ({unit, to}: Period): Period =>
  getPeriod(unit, addDaysToDate(to, 1));

/** The period of `unit` that contains the last date of `period` that is not in the future. */
export const changePeriodUnit = (
  period: Period,
  unit: PeriodUnit,
  today: string,
): Period => getPeriod(unit, period.to < today ? period.to : today);

/** The dates of a week or month, or the first date of each month of a year. */
export const listBarDates = ({unit, from, to}: Period): string[] =>
  unit === 'year'
    ? Array.from(
        {length: monthsInYear},
        (_, index) =>
          `${getYear(from)}-${String(index + 1).padStart(2, '0')}-01`,
      )
    : Array.from({length: countDaysBetween(from, to) + 1}, (_, index) =>
        addDaysToDate(from, index),
      );
