import type {SpaBooking} from '../../store/selectors';
import {isCancelledOrNoShow, isServed, isToday} from '../../utils/bookings';
import {type Money, sumByCurrency} from '../../utils/money';
import {abbreviateName} from '../../utils/names';

export interface TodaySummary {
  servedCount: number;
  servedMinutes: number;
  /** One total per currency. Empty until a client has been served. */
  revenue: Money[];
  clients: {bookingId: string; shortName: string; isServed: boolean}[];
}

export const summarizeToday = (
  bookings: SpaBooking[],
  now: number,
): TodaySummary => {
  const todayBookings = bookings.filter(
    booking => isToday(booking, now) && !isCancelledOrNoShow(booking),
  );
  const servedBookings = todayBookings.filter(isServed);
  return {
    servedCount: servedBookings.length,
    servedMinutes: servedBookings.reduce(
      (total, {durationMin}) => total + durationMin,
      0,
    ),
    revenue: sumByCurrency(
      servedBookings.map(({priceAmount, currency}) => ({
        amount: priceAmount,
        currency,
      })),
    ),
    clients: todayBookings.map(booking => ({
      bookingId: booking.id,
      shortName: abbreviateName(booking.clientDisplayName),
      isServed: isServed(booking),
    })),
  };
};
