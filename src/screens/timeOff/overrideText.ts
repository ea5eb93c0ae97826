import type {OverrideInputRequest, TimeRange} from '../../api';
import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import {getYear} from '../../utils/spaTime';
import {formatDate, preventLineBreaks} from '../../utils/timeFormat';
import {formatRange} from '../availability/clockTime';
import {countDays, type DateRange} from './dateRange';

/** Formats `Fri, Jan 15` or `Fri, Jan 15 – Sun, Jan 17`, with years if it ends in another year. */
export const formatDateRange = (
  {startDate, endDate}: DateRange,
  today: string,
  locale: Locale,
): string => {
  const style =
    getYear(endDate) === getYear(today) ? 'medium' : 'shortWithYear';
  const start = preventLineBreaks(formatDate(startDate, style, locale));
  const end = preventLineBreaks(formatDate(endDate, style, locale));
  return startDate === endDate
    ? start
    : i18next.t('dateRange', {ns: 'timeOff', start, end});
};

export const formatRanges = (ranges: TimeRange[], locale: Locale): string =>
  ranges.map(range => formatRange(range, locale)).join(', ');

/** Formats `3 days off` or `Available 9 AM–1 PM`. */
export const describeOverride = (
  override: OverrideInputRequest,
  locale: Locale,
): string =>
  override.ranges.length === 0
    ? i18next.t('dayCount', {ns: 'timeOff', count: countDays(override)})
    : i18next.t('hours', {
        ns: 'timeOff',
        hours: formatRanges(override.ranges, locale),
      });
