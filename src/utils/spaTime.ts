/**
 * Calendar arithmetic. A "date" is a `YYYY-MM-DD` string with no time zone, and a "time" is an
 * instant in milliseconds since the epoch.
 */
import {lruMemoize} from '@reduxjs/toolkit';
import {addDays} from 'date-fns/addDays';
import {millisecondsInDay} from 'date-fns/constants';
import {formatISO} from 'date-fns/formatISO';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {toZonedTime} from 'date-fns-tz/toZonedTime';

import {resolveTimeZone} from './timeZones';

const formatIsoDate = (localDate: Date): string =>
  formatISO(localDate, {representation: 'date'});

// Memoized, because the schedule asks for the current date once per booking.
export const getDateInZone = lruMemoize(
  (time: number, timeZone: string): string =>
    formatIsoDate(toZonedTime(time, resolveTimeZone(timeZone))),
  {maxSize: 8},
);

export const addDaysToDate = (date: string, dayCount: number): string =>
  formatIsoDate(addDays(parseISO(date), dayCount));

export const countDaysBetween = (startDate: string, endDate: string): number =>
  (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;

export const getYear = (date: string): string => date.slice(0, 'YYYY'.length);

/** 0 is Monday. */
export const getWeekday = (date: string): number =>
  getISODay(parseISO(date)) - 1;
