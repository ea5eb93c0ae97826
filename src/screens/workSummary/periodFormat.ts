import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import {getDateTimeFormat} from '../../utils/intl';
import {formatDate} from '../../utils/timeFormat';
import {getYear, type Period, type PeriodUnit} from './period';

const AXIS_FORMATS: Record<PeriodUnit, Intl.DateTimeFormatOptions> = {
  week: {weekday: 'short', timeZone: 'UTC'},
  month: {day: 'numeric', timeZone: 'UTC'},
  year: {month: 'short', timeZone: 'UTC'},
};

/** Formats the label below a bar: `Fri` in a week, `8` in a month and `Jan` in a year. */
export const formatAxisLabel = (
  date: string,
  unit: PeriodUnit,
  locale: Locale,
): string =>
  getDateTimeFormat(locale.languageTag, AXIS_FORMATS[unit]).format(
    Date.parse(date),
  );

/** Formats a date as `January 2027`. */
export const formatMonth = (date: string, locale: Locale): string =>
  getDateTimeFormat(locale.languageTag, {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  }).format(Date.parse(date));

export const formatPeriod = (
  {unit, from, to}: Period,
  today: string,
  locale: Locale,
): string => {
  switch (unit) {
    case 'week': {
      const isCurrentYear = getYear(to) === getYear(today);
      return i18next.t('dateRange', {
        ns: 'workSummary',
        from: formatDate(from, 'short', locale),
        to: formatDate(to, isCurrentYear ? 'short' : 'shortWithYear', locale),
      });
    }
    case 'month':
      return formatMonth(from, locale);
    case 'year':
      return getYear(from);
  }
};
