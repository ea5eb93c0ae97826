import {minutesInHour, secondsInMinute} from 'date-fns/constants';

import type {Locale} from '../services/Localization';
import {getDateTimeFormat, getNumberFormat} from './intl';
import {resolveTimeZone} from './timeZones';

const DATE_STYLES = {
  /** Jan 8 */
  short: {day: 'numeric', month: 'short'},
  /** Jan 8, 2026 */
  shortWithYear: {day: 'numeric', month: 'short', year: 'numeric'},
  /** Fri, Jan 8 */
  medium: {weekday: 'short', day: 'numeric', month: 'short'},
  /** Friday, January 8 */
  long: {weekday: 'long', day: 'numeric', month: 'long'},
  /** 8 */
  day: {day: 'numeric'},
  /** F */
  weekdayInitial: {weekday: 'narrow'},
  /** January 2027 */
  monthWithYear: {month: 'long', year: 'numeric'},
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats a `YYYY-MM-DD` date. */
export const formatDate = (
  date: string,
  style: keyof typeof DATE_STYLES,
  locale: Locale,
): string =>
  getDateTimeFormat(locale.languageTag, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  }).format(Date.parse(date));

/** Formats the clock time in `timeZone`, in the device's 12- or 24-hour format. */
export const formatTime = (
  time: number,
  timeZone: string,
  locale: Locale,
): string =>
  getDateTimeFormat(locale.languageTag, {
    hour: locale.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
    timeZone: resolveTimeZone(timeZone),
  }).format(time);

/** The short name of `timeZone`, or undefined when its clocks agree with the device's. */
export const getForeignZoneName = (
  time: number,
  timeZone: string,
  locale: Locale,
): string | undefined => {
  if (
    formatTime(time, timeZone, locale) ===
    formatTime(time, locale.timeZone, locale)
  ) {
    return undefined;
  }
  return getDateTimeFormat(locale.languageTag, {
    hour: 'numeric',
    timeZone: resolveTimeZone(timeZone),
    timeZoneName: 'short',
  })
    .format(time)
    .match(/[A-Z]{3,}[^\s)]*/)?.[0];
};

/** Replaces spaces with no-break spaces, so that `9 AM` or `Jan 8` stays on one line. */
export const preventLineBreaks = (text: string): string =>
  text.replace(/\s/g, '\u00A0');

const getDayPeriod = (timeText: string): string =>
  timeText.replace(/^.*\d/, '');

/**
 * Returns `start` without its "PM" or "p. m." if `end` has the same one. Hermes has no
 * `formatRange`, which would do this.
 */
export const dropSharedDayPeriod = (start: string, end: string): string =>
  getDayPeriod(start) === getDayPeriod(end) ? start.replace(/\D+$/, '') : start;

/** Formats a range as `2:00–3:00 PM`, followed by the zone's name if it is not the device's. */
export const formatTimeRange = (
  startTime: number,
  endTime: number,
  timeZone: string,
  locale: Locale,
): string => {
  const start = formatTime(startTime, timeZone, locale);
  const end = formatTime(endTime, timeZone, locale);
  const range = `${dropSharedDayPeriod(start, end)}–${end}`;
  const zoneName = getForeignZoneName(startTime, timeZone, locale);
  return zoneName ? `${range} ${zoneName}` : range;
};

/** Formats a timer as `14:05`. */
export const formatTimer = (totalSeconds: number): string => {
  const minutes = Math.floor(totalSeconds / secondsInMinute);
  return `${minutes}:${String(totalSeconds % secondsInMinute).padStart(2, '0')}`;
};

/** Formats 150 minutes as `2.5`. */
export const formatDecimalHours = (minutes: number, locale: Locale): string => {
  // Rounded here, because Intl implementations round a half differently.
  const tenths = Math.round((minutes * 10) / minutesInHour);
  return getNumberFormat(locale.languageTag, {minimumFractionDigits: 1}).format(
    tenths / 10,
  );
};
