/** Dates are `YYYY-MM-DD`, so they compare as strings. */
import {countDaysBetween} from '../../utils/spaTime';

export interface DateRange {
  startDate: string;
  /** Inclusive. */
  endDate: string;
}

export const createOneDayRange = (date: string): DateRange => ({
  startDate: date,
  endDate: date,
});

export const countDays = ({startDate, endDate}: DateRange): number =>
  countDaysBetween(startDate, endDate) + 1;

export const includesDate = (range: DateRange, date: string): boolean =>
  range.startDate <= date && date <= range.endDate;

export const hasSharedDate = (first: DateRange, second: DateRange): boolean =>
  first.startDate <= second.endDate && second.startDate <= first.endDate;

/** A later `date` extends a one-day `range`. Any other starts a new range. */
export const extendOrRestartRange = (
  range: DateRange | null,
  date: string,
): DateRange =>
  range && countDays(range) === 1 && date > range.startDate
    ? {...range, endDate: date}
    : createOneDayRange(date);
