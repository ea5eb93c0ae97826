import {nanoid} from '@reduxjs/toolkit';
import {millisecondsInMinute} from 'date-fns/constants';

import type {
  Booking,
  BookingList,
  CheckInCodeRequest,
  CheckInToken,
  ListBookingsApiArg,
} from '../../../src/api';
import {getStartTime} from '../../../src/utils/bookings';
import {getRecord, Refusal, type RouteRequest, type Routes} from '../route';

const TOKEN_LIFETIME_MS = 15 * millisecondsInMinute;

export const bookingRoutes: Routes = {
  'GET /bookings': ({
    records,
    params,
  }: RouteRequest<unknown, ListBookingsApiArg>): BookingList => ({
    results: records.bookings
      .filter(
        ({serviceDate}) =>
          serviceDate >= params.from && serviceDate <= params.to,
      )
      .sort((first, second) => getStartTime(first) - getStartTime(second)),
  }),

  'GET /bookings/{id}': ({records, id}: RouteRequest): Booking =>
    getRecord(records.bookings, id),

  'POST /checkin/token': (): CheckInToken => ({
    qrPayload: nanoid(90),
    issuedAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + TOKEN_LIFETIME_MS).toISOString(),
    expiresInMs: TOKEN_LIFETIME_MS,
  }),

  'POST /checkin/code': ({
    records,
    body,
  }: RouteRequest<CheckInCodeRequest>): Booking => {
    const bookingId = records.bookingIdsByCheckInCode[body.code];
    if (!bookingId) {
      throw new Refusal(400, 'invalid_check_in_code');
    }
    const booking = getRecord(records.bookings, bookingId);
    booking.status = 'checked_in';
    booking.checkedInAt = new Date().toISOString();
    booking.checkInMethod = 'code';
    return booking;
  },
};
