import {formatRelativeDate} from './relativeDate';

const LOCALE = {
  languageTag: 'en-US',
  timeZone: 'America/Chicago',
  uses24HourClock: false,
};

test.each([
  ['2027-01-08', '2027-01-08', 'Today'],
  ['2027-01-07', '2027-01-08', 'Yesterday'],
  ['2026-12-31', '2027-01-01', 'Yesterday'],
  ['2027-01-01', '2027-01-08', 'Jan 1'],
  ['2026-12-31', '2027-01-08', 'Dec 31, 2026'],
])('%s is formatted on %s as "%s"', (date, today, expected) => {
  expect(formatRelativeDate(date, today, LOCALE)).toBe(expected);
});
