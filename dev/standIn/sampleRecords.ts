import {addMinutes} from 'date-fns/addMinutes';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {roundToNearestMinutes} from 'date-fns/roundToNearestMinutes';
import {subDays} from 'date-fns/subDays';
import {fromZonedTime} from 'date-fns-tz/fromZonedTime';

import type {Booking, Review, Spa} from '../../src/api';
import {isServed} from '../../src/utils/bookings';
import {addDaysToDate, getDateInZone} from '../../src/utils/spaTime';
import {
  type BookingOptions,
  buildBooking,
  buildMembership,
  buildTherapist,
  LOTUS_HOUSE,
} from '../api/builders';
import {type ApiRecords, createRecords} from '../api/records';
import * as catalog from './sampleCatalog';

const DAYS_AHEAD = 7;
const DAILY_START_TIMES = ['09:30', '11:15', '15:00'];
const NEXT_BOOKING_ID = 'booking-next';
const CHECK_IN_CODE = '482913';

const getCyclicItem = <Item>(items: Item[], index: number): Item =>
  items[index % items.length]!;

/** A booking whose id, client, service, room and notes depend on `index` only. */
export const buildSampleBooking = (
  options: BookingOptions,
  index: number,
): Booking =>
  buildBooking({
    id: `booking-${index}`,
    clientDisplayName: getCyclicItem(catalog.CLIENT_NAMES, index),
    room: getCyclicItem(catalog.ROOMS, index),
    notes: getCyclicItem(catalog.NOTES, index),
    ...getCyclicItem(catalog.SERVICES, index),
    ...options,
  });

export const buildSampleReview = (createdAt: Date, index: number): Review => ({
  id: `review-${index}`,
  bookingId: `reviewed-booking-${index}`,
  serviceName: getCyclicItem(catalog.SERVICES, index).serviceName,
  createdAt: createdAt.toISOString(),
  ...getCyclicItem(catalog.REVIEWS, index),
});

/** Two served clients, one who can check in now, and one later. */
const getCurrentShiftOptions = (): BookingOptions[] => {
  const nextStart = roundToNearestMinutes(addMinutes(Date.now(), 15), {
    nearestTo: 15,
  });
  const getInstant = (offsetMin: number): string =>
    addMinutes(nextStart, offsetMin).toISOString();
  const getCompletedOptions = (offsetMin: number): BookingOptions => ({
    startAt: getInstant(offsetMin),
    status: 'completed',
    checkedInAt: getInstant(offsetMin - 5),
    checkInMethod: 'qr',
  });

  return [
    getCompletedOptions(-210),
    getCompletedOptions(-135),
    {id: NEXT_BOOKING_ID, startAt: getInstant(0), checkInRequired: true},
    {startAt: getInstant(90)},
  ];
};

const getUpcomingWeekOptions = ({timezone}: Spa): BookingOptions[] => {
  const today = getDateInZone(Date.now(), timezone);
  return Array.from({length: DAYS_AHEAD}, (_, index) =>
    addDaysToDate(today, index + 1),
  )
    .filter(
      date => catalog.RANGES_BY_WEEKDAY[getISODay(parseISO(date)) - 1]?.length,
    )
    .flatMap(date => DAILY_START_TIMES.map(time => `${date}T${time}`))
    .map((localStart, index) => ({
      startAt: fromZonedTime(localStart, timezone).toISOString(),
      status: index % 5 === 2 ? 'pending' : 'confirmed',
    }));
};

/** An approved therapist with hours, reviews and a week of bookings from the current time on. */
export const createSampleRecords = (timezone: string): ApiRecords => {
  const spa = {...LOTUS_HOUSE, timezone};
  const bookings = [
    ...getCurrentShiftOptions(),
    ...getUpcomingWeekOptions(spa),
  ].map((options, index) => buildSampleBooking({spa, ...options}, index));
  return createRecords({
    therapist: buildTherapist(catalog.PROFILE),
    spas: catalog.SPAS.map(sampleSpa => ({...sampleSpa, timezone})),
    memberships: [buildMembership({spa})],
    bookings,
    deletionBlockers: [
      {
        type: 'active_bookings',
        spa,
        bookingCount: bookings.filter(booking => !isServed(booking)).length,
      },
    ],
    bookingIdsByCheckInCode: {[CHECK_IN_CODE]: NEXT_BOOKING_ID},
    availabilityDays: catalog.RANGES_BY_WEEKDAY.map((ranges, weekday) => ({
      weekday,
      dayOff: ranges.length === 0,
      ranges,
    })),
    reviews: catalog.REVIEWS.map((_, index) =>
      buildSampleReview(subDays(Date.now(), 1 + 3 * index), index),
    ),
  });
};
