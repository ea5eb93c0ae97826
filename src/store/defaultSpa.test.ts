import {
  buildSpaBooking,
  LOTUS_HOUSE,
  OAK_AND_EMBER,
} from '../../dev/api/builders';
import {getDefaultSpa} from './defaultSpa';

const getSpa = (bookingOptions, lastUsedSpaId = null) =>
  getDefaultSpa({
    spas: [LOTUS_HOUSE, OAK_AND_EMBER],
    bookings: bookingOptions.map(buildSpaBooking),
    lastUsedSpaId,
    now: Date.now(),
  });

test('a booking in progress takes precedence over one that starts soon', () => {
  expect(
    getSpa([{spa: OAK_AND_EMBER, startsInMin: -55}, {startsInMin: 5}]),
  ).toBe(OAK_AND_EMBER);
});

test("without a booking in progress, today's nearest booking decides", () => {
  expect(
    getSpa([{startsInMin: -300}, {spa: OAK_AND_EMBER, startsInMin: 60}]),
  ).toBe(OAK_AND_EMBER);
});

test('a cancelled booking is ignored', () => {
  expect(
    getSpa([{status: 'cancelled'}, {spa: OAK_AND_EMBER, startsInMin: 120}]),
  ).toBe(OAK_AND_EMBER);
});

test('without a booking today, the spa last used decides', () => {
  expect(getSpa([{startsInMin: 24 * 60}], OAK_AND_EMBER.id)).toBe(
    OAK_AND_EMBER,
  );
});
