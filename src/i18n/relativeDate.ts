import type {Locale} from '../services/Localization';
import {countDaysBetween, getYear} from '../utils/spaTime';
import {formatDate} from '../utils/timeFormat';
import {i18next} from '.';

/** Formats a `YYYY-MM-DD` date as `Today`, `Yesterday`, `Jan 5` or, in another year, `Dec 28, 2026`. */
export const formatRelativeDate = (
  date: string,
  today: string,
  locale: Locale,
): string => {
  if (date === today) {
    return i18next.t('relativeDate.today');
  }
  if (countDaysBetween(date, today) === 1) {
    return i18next.t('relativeDate.yesterday');
  }
  const isCurrentYear = getYear(date) === getYear(today);
  return formatDate(date, isCurrentYear ? 'short' : 'shortWithYear', locale);
};
