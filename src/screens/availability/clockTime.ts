import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';

import type {TimeRange} from '../../api';
import {i18next} from '../../i18n';
import type {Locale} from '../../services/Localization';
import {getDateTimeFormat} from '../../utils/intl';
import {
  dropSharedDayPeriod,
  formatTime,
  preventLineBreaks,
} from '../../utils/timeFormat';

/** Converts `HH:mm` to minutes after midnight. */
export const parseClockTime = (clockTime: string): number => {
  const [hours, minutes] = clockTime.split(':');
  return Number(hours) * minutesInHour + Number(minutes);
};

/** Converts minutes after midnight to `HH:mm`. */
export const serializeClockTime = (minuteOfDay: number): string =>
  [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

const formatHour = (time: number, locale: Locale): string =>
  getDateTimeFormat(locale.languageTag, {
    hour: 'numeric',
    hourCycle: 'h12',
    timeZone: 'UTC',
  }).format(time);

/** Formats `HH:mm` as `9 AM`, `9:30 AM` or `09:30`, and the day's end as `midnight` or `24:00`. */
export const formatClockTime = (clockTime: string, locale: Locale): string => {
  const minuteOfDay = parseClockTime(clockTime);
  if (minuteOfDay === minutesInDay) {
    return locale.uses24HourClock
      ? clockTime
      : i18next.t('range.midnight', {ns: 'availability'});
  }
  const time = minuteOfDay * millisecondsInMinute;
  const showsMinutes =
    locale.uses24HourClock || minuteOfDay % minutesInHour !== 0;
  const text = showsMinutes
    ? formatTime(time, 'UTC', locale)
    : formatHour(time, locale);
  return preventLineBreaks(text);
};

/** Formats both bounds for one phrase, so that an "AM" or "PM" they share appears only on `end`. */
export const formatBounds = (
  range: TimeRange,
  locale: Locale,
): {start: string; end: string} => {
  const start = formatClockTime(range.start, locale);
  const end = formatClockTime(range.end, locale);
  return {start: dropSharedDayPeriod(start, end), end};
};

/** Formats a range as `9 AM–1 PM` or `2–6 PM`. */
export const formatRange = (range: TimeRange, locale: Locale): string =>
  i18next.t('range.label', {
    ns: 'availability',
    ...formatBounds(range, locale),
  });
