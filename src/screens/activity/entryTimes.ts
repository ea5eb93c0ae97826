import {differenceInHours} from 'date-fns/differenceInHours';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';

import {i18next} from '../../i18n';
import {formatRelativeDate} from '../../i18n/relativeDate';
import type {Locale} from '../../services/Localization';
import {getDateInZone} from '../../utils/spaTime';
import {
  formatDate,
  formatTime,
  getForeignZoneName,
  preventLineBreaks,
} from '../../utils/timeFormat';

/** Formats an age as `Just now`, `5 min ago`, `3 h ago` or, before today, as a relative date. */
export const formatEntryAge = (
  createdAt: string,
  now: number,
  locale: Locale,
): string => {
  const minutes = differenceInMinutes(now, createdAt);
  const hours = differenceInHours(now, createdAt);
  if (minutes < 1) {
    return i18next.t('age.justNow', {ns: 'activity'});
  }
  if (hours < 1) {
    return i18next.t('age.minutes', {ns: 'activity', minutes});
  }
  const date = getDateInZone(Date.parse(createdAt), locale.timeZone);
  const today = getDateInZone(now, locale.timeZone);
  return date === today
    ? i18next.t('age.hours', {ns: 'activity', hours})
    : formatRelativeDate(date, today, locale);
};

/** Formats a start as `Fri, Jan 8, 2:00 PM`, followed by the zone's name if it is not the device's. */
export const formatBookingStart = (
  startAt: string,
  timeZone: string,
  locale: Locale,
): string => {
  const startTime = Date.parse(startAt);
  const clockTime = preventLineBreaks(formatTime(startTime, timeZone, locale));
  const zoneName = getForeignZoneName(startTime, timeZone, locale);
  return i18next.t('start', {
    ns: 'activity',
    date: formatDate(getDateInZone(startTime, timeZone), 'medium', locale),
    time: zoneName ? `${clockTime} ${zoneName}` : clockTime,
  });
};
