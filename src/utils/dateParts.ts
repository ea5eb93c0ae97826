/** The parts of a `YYYY-MM-DD` date. */
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';

export const getYear = (date: string): string => date.slice(0, 'YYYY'.length);

export const getYearMonth = (date: string): string =>
  date.slice(0, 'YYYY-MM'.length);

/** 0 is Monday. */
export const getWeekday = (date: string): number =>
  getISODay(parseISO(date)) - 1;
