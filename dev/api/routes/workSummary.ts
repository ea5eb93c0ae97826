import type {
  Booking,
  GetWorkSummaryApiArg,
  WorkGroup,
  WorkSummary,
} from '../../../src/api';
import {isServed} from '../../../src/utils/bookings';
import {sumByCurrency} from '../../../src/utils/money';
import type {RouteRequest, Routes} from '../route';

type PeriodRequest = RouteRequest<unknown, GetWorkSummaryApiArg>;

const getServedBookings = ({records, params}: PeriodRequest): Booking[] =>
  records.bookings.filter(
    booking =>
      isServed(booking) &&
      booking.serviceDate >= params.from &&
      booking.serviceDate <= params.to &&
      (!params.spaId || booking.spaId === params.spaId),
  );

const computeTotals = (bookings: Booking[]): Omit<WorkGroup, 'key'> => ({
  servedCount: bookings.length,
  servedMinutes: bookings.reduce((sum, {durationMin}) => sum + durationMin, 0),
  revenue: sumByCurrency(
    bookings.map(({priceAmount, currency}) => ({
      amount: priceAmount,
      currency,
    })),
  ),
});

const groupTotals = (
  bookings: Booking[],
  getKey: (booking: Booking) => string,
): WorkGroup[] =>
  [...new Set(bookings.map(getKey))].sort().map(key => ({
    key,
    ...computeTotals(bookings.filter(booking => getKey(booking) === key)),
  }));

export const workSummaryRoutes: Routes = {
  'GET /work-summary': (request: PeriodRequest): WorkSummary => {
    const bookings = getServedBookings(request);
    return {
      ...computeTotals(bookings),
      days: groupTotals(bookings, ({serviceDate}) => serviceDate),
      months: groupTotals(
        bookings,
        ({serviceDate}) => `${serviceDate.slice(0, 7)}-01`,
      ),
      spas: groupTotals(bookings, ({spaId}) => spaId),
      services: groupTotals(bookings, ({serviceName}) => serviceName),
    };
  },

  // A subset of the server's columns, in English and without its escaping.
  'GET /work-summary/export': (request: PeriodRequest): string =>
    [
      'Date,Service,Booking price,Currency',
      ...getServedBookings(request).map(
        ({serviceDate, serviceName, priceAmount, currency}) =>
          `${serviceDate},"${serviceName}",${priceAmount},${currency}`,
      ),
    ].join('\r\n'),
};
