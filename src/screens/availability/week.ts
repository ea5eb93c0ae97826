import {millisecondsInDay} from 'date-fns/constants';

import type {AvailabilityDay, TimeRange} from '../../api';
import type {Locale} from '../../services/Localization';
import {getDateTimeFormat} from '../../utils/intl';
import {DEFAULT_RANGE, getCoveredMinutes} from './ranges';

/** 0 is Monday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [0, 1, 2, 3, 4];

const REFERENCE_MONDAY = Date.parse('2024-01-01');

export const formatWeekday = (weekday: number, locale: Locale): string =>
  getDateTimeFormat(locale.languageTag, {
    weekday: 'long',
    timeZone: 'UTC',
  }).format(REFERENCE_MONDAY + weekday * millisecondsInDay);

/** In a draft, a day off keeps its ranges, so that switching it on again restores them. */
export const toggleDay = (
  days: AvailabilityDay[],
  weekday: number,
): AvailabilityDay[] =>
  days.map(day =>
    day.weekday === weekday
      ? {
          ...day,
          dayOff: !day.dayOff,
          ranges: day.ranges.length > 0 ? day.ranges : [DEFAULT_RANGE],
        }
      : day,
  );

export const getActiveRanges = (day: AvailabilityDay): TimeRange[] =>
  day.dayOff ? [] : day.ranges;

/** Gives `ranges` to each of `weekdays`. A day without ranges is a day off. */
export const replaceRanges = (
  days: AvailabilityDay[],
  weekdays: number[],
  ranges: TimeRange[],
): AvailabilityDay[] =>
  days.map(day =>
    weekdays.includes(day.weekday)
      ? {...day, dayOff: ranges.length === 0, ranges}
      : day,
  );

export const dropInactiveRanges = (
  days: AvailabilityDay[],
): AvailabilityDay[] =>
  days.map(day => ({...day, ranges: getActiveRanges(day)}));

export const getWeeklyMinutes = (days: AvailabilityDay[]): number =>
  days.reduce(
    (total, day) => total + getCoveredMinutes(getActiveRanges(day)),
    0,
  );

// The list of keys fixes their order.
const serializeWeek = (days: AvailabilityDay[]): string =>
  JSON.stringify(days, ['weekday', 'dayOff', 'ranges', 'start', 'end']);

export const isSameWeek = (
  first: AvailabilityDay[],
  second: AvailabilityDay[],
): boolean => serializeWeek(first) === serializeWeek(second);
