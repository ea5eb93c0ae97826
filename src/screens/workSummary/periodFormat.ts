import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import {getDateTimeFormat} from '../../utils/intl';
import {getYear} from '../../utils/spaTime';
import {capitalizeFirstLetter} from '../../utils/text';
import {formatDate} from '../../utils/timeFormat';
import {type Period, type PeriodUnit} from './period';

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
  capitalizeFirstLetter(
    getDateTimeFormat(locale.languageTag, AXIS_FORMATS[unit]).format(
      Date.parse(date),
    ),
  );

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
      return formatDate(from, 'monthWithYear', locale);
    case 'year':
      return getYear(from);
  }
};
