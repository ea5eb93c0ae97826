import {millisecondsInMinute} from 'date-fns/constants';

import type {Locale} from '../services/Localization';
import {getDateInZone} from './spaTime';
import {formatTimeRange} from './timeFormat';

interface TimedBooking {
  startAt: string;
  durationMin: number;
}

interface ZonedBooking extends TimedBooking {
  serviceDate: string;
  spa: {timezone: string};
}

export const getStartTime = (booking: TimedBooking): number =>
  Date.parse(booking.startAt);

export const getEndTime = (booking: TimedBooking): number =>
  getStartTime(booking) + booking.durationMin * millisecondsInMinute;

/** Whether the booking falls on the current date at its own spa. */
export const isToday = (booking: ZonedBooking, now: number): boolean =>
  booking.serviceDate === getDateInZone(now, booking.spa.timezone);

export const isServed = ({status}: {status: string}): boolean =>
  status === 'checked_in' || status === 'completed';

export const isCancelledOrNoShow = ({status}: {status: string}): boolean =>
  status === 'cancelled' || status === 'no_show';

export const formatBookingTime = (
  booking: ZonedBooking,
  locale: Locale,
): string =>
  formatTimeRange(
    getStartTime(booking),
    getEndTime(booking),
    booking.spa.timezone,
    locale,
  );
