import {
  type BookingOptions,
  buildBooking,
  buildMembership,
  OAK_AND_EMBER,
} from '../api/builders';
import type {ApiRecords} from '../api/records';
import {launchSignedInApp, pressButton} from './app';

const EURO_SPA = {...OAK_AND_EMBER, currency: 'EUR'};

export const buildServedBooking = (
  date: string,
  options: BookingOptions = {},
) =>
  buildBooking({
    startAt: `${date}T09:00-06:00`,
    status: 'completed',
    ...options,
  });

/** $130 in the current week, of which $50 today, and $70 in the previous week and year. */
const buildBookings = () => [
  buildServedBooking('2026-12-29', {priceAmount: '70.00'}),
  buildServedBooking('2027-01-04', {
    clientDisplayName: 'Tom Becker',
    serviceName: 'Aromatherapy',
    durationMin: 90,
    priceAmount: '80.00',
  }),
  buildServedBooking('2027-01-08'),
];

/** Adds €90 at a second spa on Monday. */
export const buildTwoSpaRecords = (): Partial<ApiRecords> => ({
  memberships: [buildMembership(), buildMembership({spa: EURO_SPA})],
  bookings: [
    buildServedBooking('2027-01-04', {
      spa: EURO_SPA,
      clientDisplayName: 'Elena Kovac',
      priceAmount: '90.00',
    }),
    ...buildBookings(),
  ],
});

export const openWorkSummary = async (
  records: Partial<ApiRecords> = {bookings: buildBookings()},
) => {
  const device = await launchSignedInApp(records);
  await pressButton('Open work summary');
  return device;
};
