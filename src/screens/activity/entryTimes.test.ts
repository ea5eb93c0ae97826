import {US_LOCALE} from '../../../dev/services/FakeLocalization';
import {formatBookingStart, formatEntryAge} from './entryTimes';

const NOW = Date.parse('2027-01-08T20:00:00Z');

test.each([
  ['2027-01-08T20:03:00Z', 'Just now'],
  ['2027-01-08T19:59:01Z', 'Just now'],
  ['2027-01-08T19:01:00Z', '59 min ago'],
  ['2027-01-08T19:00:00Z', '1 h ago'],
  ['2027-01-08T05:59:00Z', 'Yesterday'],
  ['2027-01-05T20:00:00Z', 'Jan 5'],
])('the age of an entry created at %s is "%s"', (createdAt, expected) => {
  expect(formatEntryAge(createdAt, NOW, US_LOCALE)).toBe(expected);
});

test("a start in a foreign zone has that zone's date, time and name", () => {
  expect(
    formatBookingStart('2027-01-09T05:30:00Z', 'America/New_York', US_LOCALE),
  ).toMatch(/^Sat, Jan 9, 12:30\sAM EST$/);
});
