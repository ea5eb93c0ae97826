import {millisecondsInMinute} from 'date-fns/constants';

import {SCHEDULE_DAYS_AHEAD} from '../../api';
import type {SpaBooking} from '../../store/selectors';
import {
  getEndTime,
  getStartTime,
  isCancelledOrNoShow,
} from '../../utils/bookings';
import {countDaysBetween, getDateInZone} from '../../utils/spaTime';

export type ScheduleItem = {key: string} & (
  | {type: 'todayHeading'; earlierCount: number}
  | {type: 'tomorrowHeading'}
  | {type: 'dateHeading'; date: string}
  | {type: 'booking'; booking: SpaBooking}
  | {type: 'freeTime'; durationMin: number}
  | {type: 'endOfToday'; hadBookings: boolean}
);

const MIN_FREE_TIME_MIN = 15;

/** Lists one day's bookings with the free time between those that take place. */
const buildDayItems = (bookings: SpaBooking[]): ScheduleItem[] => {
  const items: ScheduleItem[] = [];
  let busyUntil: number | undefined;
  for (const booking of bookings) {
    if (!isCancelledOrNoShow(booking)) {
      const freeMs =
        busyUntil === undefined ? 0 : getStartTime(booking) - busyUntil;
      const durationMin = Math.floor(freeMs / millisecondsInMinute);
      if (durationMin >= MIN_FREE_TIME_MIN) {
        items.push({
          type: 'freeTime',
          key: `before-${booking.id}`,
          durationMin,
        });
      }
      busyUntil = Math.max(busyUntil ?? 0, getEndTime(booking));
    }
    items.push({type: 'booking', key: booking.id, booking});
  }
  return items;
};

const buildTodayItems = (
  bookings: SpaBooking[],
  now: number,
  includesEarlier: boolean,
): ScheduleItem[] => {
  const remainingBookings = bookings.filter(
    booking => getEndTime(booking) > now,
  );
  const items: ScheduleItem[] = [
    {
      type: 'todayHeading',
      key: 'today',
      earlierCount: bookings.length - remainingBookings.length,
    },
    ...buildDayItems(includesEarlier ? bookings : remainingBookings),
  ];
  if (remainingBookings.length === 0) {
    items.push({
      type: 'endOfToday',
      key: 'endOfToday',
      hadBookings: bookings.length > 0,
    });
  }
  return items;
};

/**
 * Flattens the schedule into list rows, or returns none if nothing is booked. Each booking's own
 * spa determines which date is today.
 */
export const buildScheduleItems = (
  bookings: SpaBooking[],
  now: number,
  includesEarlier: boolean,
): ScheduleItem[] => {
  const getBookingsBetween = (
    firstDayOffset: number,
    lastDayOffset: number,
  ): SpaBooking[] =>
    bookings.filter(({spa, serviceDate}) => {
      const dayOffset = countDaysBetween(
        getDateInZone(now, spa.timezone),
        serviceDate,
      );
      return dayOffset >= firstDayOffset && dayOffset <= lastDayOffset;
    });

  if (getBookingsBetween(0, SCHEDULE_DAYS_AHEAD).length === 0) {
    return [];
  }
  const items = buildTodayItems(getBookingsBetween(0, 0), now, includesEarlier);

  const tomorrowBookings = getBookingsBetween(1, 1);
  if (tomorrowBookings.length > 0) {
    items.push(
      {type: 'tomorrowHeading', key: 'tomorrow'},
      ...buildDayItems(tomorrowBookings),
    );
  }

  const laterBookings = getBookingsBetween(2, SCHEDULE_DAYS_AHEAD);
  const laterDates = [
    ...new Set(laterBookings.map(({serviceDate}) => serviceDate)),
  ].sort();
  for (const date of laterDates) {
    const dayBookings = laterBookings.filter(
      ({serviceDate}) => serviceDate === date,
    );
    items.push(
      {type: 'dateHeading', key: date, date},
      ...buildDayItems(dayBookings),
    );
  }
  return items;
};
