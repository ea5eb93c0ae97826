import {subHours} from 'date-fns/subHours';

import type {ActivityType, Booking, LiveEvent, Review} from '../../src/api';
import {
  type ActivityEntryOptions,
  buildActivityEntry,
} from '../api/buildActivityEntry';
import type {ApiRecords} from '../api/records';
import {getRecord} from '../api/route';

/** Stores an entry and returns its live event, as the server does. */
export const recordActivity = (
  records: ApiRecords,
  options: ActivityEntryOptions,
): LiveEvent => {
  const entry = buildActivityEntry(options);
  records.activityEntries.unshift(entry);
  return {type: entry.type, id: entry.recordId};
};

export const recordBookingActivity = (
  records: ApiRecords,
  type: ActivityType,
  {id, spaId, serviceName, startAt}: Booking,
  options: ActivityEntryOptions = {},
): LiveEvent =>
  recordActivity(records, {
    type,
    recordId: id,
    spa: getRecord(records.spas, spaId),
    serviceName,
    startAt,
    ...options,
  });

export const recordReviewActivity = (
  records: ApiRecords,
  {id, serviceName, rating, createdAt}: Review,
  options: ActivityEntryOptions = {},
): LiveEvent =>
  recordActivity(records, {
    type: 'review_received',
    recordId: id,
    serviceName,
    rating,
    createdAt,
    ...options,
  });

/** Adds two reviews that have been read, then the assignment and the move of the last booking. */
export const addSampleActivity = (records: ApiRecords): void => {
  for (const review of records.reviews.slice(0, 2).reverse()) {
    recordReviewActivity(records, review, {isRead: true});
  }
  const booking = records.bookings.findLast(
    ({status}) => status === 'confirmed',
  )!;
  const previousStartAt = subHours(booking.startAt, 1).toISOString();
  recordBookingActivity(records, 'booking_assigned', booking, {
    startAt: previousStartAt,
    createdAt: subHours(Date.now(), 3).toISOString(),
  });
  recordBookingActivity(records, 'booking_moved', booking, {
    previousStartAt,
    createdAt: subHours(Date.now(), 1).toISOString(),
  });
};
