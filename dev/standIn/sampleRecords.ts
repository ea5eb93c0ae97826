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
const DAYS_OF_HISTORY = 70;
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

/** The start instants of the bookings on a date relative to today. A day off has none. */
const getDailyStarts = ({timezone}: Spa, dayOffset: number): string[] => {
  const date = addDaysToDate(getDateInZone(Date.now(), timezone), dayOffset);
  const ranges = catalog.RANGES_BY_WEEKDAY[getISODay(parseISO(date)) - 1];
  return ranges?.length
    ? DAILY_START_TIMES.map(time =>
        fromZonedTime(`${date}T${time}`, timezone).toISOString(),
      )
    : [];
};

const getUpcomingWeekOptions = (spa: Spa): BookingOptions[] =>
  Array.from({length: DAYS_AHEAD}, (_, index) => getDailyStarts(spa, index + 1))
    .flat()
    .map((startAt, index) => ({
      startAt,
      status: index % 5 === 2 ? 'pending' : 'confirmed',
    }));

const getHistoryOptions = (spa: Spa): BookingOptions[] =>
  Array.from({length: DAYS_OF_HISTORY}, (_, index) =>
    getDailyStarts(spa, -index - 1),
  )
    .flat()
    .map((startAt, index) =>
      index % 7 === 4
        ? {startAt, status: 'cancelled'}
        : {
            startAt,
            status: 'completed',
            checkedInAt: startAt,
            checkInMethod: 'qr',
          },
    );

/** An approved therapist with hours, reviews, ten weeks of past bookings and one ahead. */
export const createSampleRecords = (timezone: string): ApiRecords => {
  const spa = {...LOTUS_HOUSE, timezone};
  const bookings = [
    ...getCurrentShiftOptions(),
    ...getUpcomingWeekOptions(spa),
    ...getHistoryOptions(spa),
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
