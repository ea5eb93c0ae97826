import {buildSpaBooking, LOTUS_HOUSE} from '../../../dev/api/builders';
import {summarizeToday} from './todaySummary';

const summarizeBookings = (...bookingOptions) =>
  summarizeToday(bookingOptions.map(buildSpaBooking), Date.now());

test.each([
  ['checked_in', 1],
  ['completed', 1],
  ['pending', 0],
  ['confirmed', 0],
  ['cancelled', 0],
  ['no_show', 0],
])('a %s booking counts as %i served', (status, expectedCount) => {
  expect(summarizeBookings({status}).servedCount).toBe(expectedCount);
});

test('the names omit cancelled and no-show bookings', () => {
  expect(
    summarizeBookings({status: 'cancelled'}, {status: 'no_show'}).clients,
  ).toEqual([]);
});

test("today is the date at the booking's spa", () => {
  const spa = {...LOTUS_HOUSE, timezone: 'Asia/Tokyo'};

  const {clients} = summarizeBookings(
    {spa, startAt: '2027-01-08T23:30+09:00', clientDisplayName: 'Yesterday'},
    {spa, startAt: '2027-01-09T20:00+09:00', clientDisplayName: 'Today'},
  );

  expect(clients.map(({shortName}) => shortName)).toEqual(['Today']);
});
