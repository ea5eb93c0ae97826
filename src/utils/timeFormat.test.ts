import {US_LOCALE} from '../../dev/services/FakeLocalization';
import {
  dropSharedDayPeriod,
  formatDecimalHours,
  formatTime,
  formatTimeRange,
} from './timeFormat';

const BERLIN_LOCALE = {
  ...US_LOCALE,
  timeZone: 'Europe/Berlin',
  uses24HourClock: true,
};

const formatRange = (start, end, timeZone) =>
  formatTimeRange(
    Date.parse(`2027-01-08T${start}Z`),
    Date.parse(`2027-01-08T${end}Z`),
    timeZone,
    US_LOCALE,
  ).replace(/\s/g, ' ');

test("a spa's time is right in an hour that the device's zone skips", () => {
  expect(
    formatTime(Date.parse('2027-03-27T22:30Z'), 'Asia/Dubai', BERLIN_LOCALE),
  ).toBe('02:30');
});

test.each([
  ['2:00 PM', '3:00 PM', '2:00'],
  ['11:00 AM', '1:00 PM', '11:00 AM'],
  ['2:00 p. m.', '3:00 p. m.', '2:00'],
  ['11:00 a. m.', '1:00 p. m.', '11:00 a. m.'],
  ['9 p. m.', 'medianoche', '9 p. m.'],
  ['14:00', '15:00', '14:00'],
])('a range from %s to %s starts with %s', (start, end, expected) => {
  expect(dropSharedDayPeriod(start, end)).toBe(expected);
});

test('a range names a shared day period once', () => {
  expect(formatRange('20:00', '21:00', 'America/Chicago')).toBe('2:00–3:00 PM');
});

test('a range across noon names both day periods', () => {
  expect(formatRange('17:30', '18:30', 'America/Chicago')).toBe(
    '11:30 AM–12:30 PM',
  );
});

test.each([
  ['America/New_York', '3:00–4:00 PM EST'],
  ['Asia/Kolkata', '1:30–2:30 AM GMT+5:30'],
])(
  "a range in %s names the zone, which is not the device's",
  (timeZone, expected) => {
    expect(formatRange('20:00', '21:00', timeZone)).toBe(expected);
  },
);

test.each([
  [0, '0.0'],
  [75, '1.3'],
  [150, '2.5'],
])('%i minutes are %s hours', (minutes, expected) => {
  expect(formatDecimalHours(minutes, US_LOCALE)).toBe(expected);
});
