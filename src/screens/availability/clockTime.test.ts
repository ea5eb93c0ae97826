import {US_LOCALE} from '../../../dev/services/FakeLocalization';
import {formatRange, parseClockTime, serializeClockTime} from './clockTime';

describe.each([
  ['00:00', 0],
  ['09:15', 555],
  ['24:00', 1440],
])('%s', (clockTime, minuteOfDay) => {
  test(`parses as minute ${minuteOfDay}`, () => {
    expect(parseClockTime(clockTime)).toBe(minuteOfDay);
  });

  test(`is serialized from minute ${minuteOfDay}`, () => {
    expect(serializeClockTime(minuteOfDay)).toBe(clockTime);
  });
});

test.each([
  ['09:00', '13:00', '9 AM–1 PM'],
  ['12:00', '15:00', '12–3 PM'],
  ['00:00', '02:30', '12–2:30 AM'],
  ['09:00', '24:00', '9 AM–midnight'],
])('a 12-hour clock shows %s to %s as %s', (start, end, expected) => {
  expect(formatRange({start, end}, US_LOCALE).replace(/\s/g, ' ')).toBe(
    expected,
  );
});

test.each([
  ['09:00', '13:00', '9 a. m.–1 p. m.'],
  ['14:30', '18:00', '2:30–6 p. m.'],
])('a Spanish 12-hour clock shows %s to %s as %s', (start, end, expected) => {
  const locale = {...US_LOCALE, languageTag: 'es-ES'};

  expect(formatRange({start, end}, locale).replace(/\s/g, ' ')).toBe(expected);
});

test.each([
  ['09:00', '13:15', '09:00–13:15'],
  ['00:00', '24:00', '00:00–24:00'],
])('a 24-hour clock shows %s to %s as %s', (start, end, expected) => {
  expect(formatRange({start, end}, {...US_LOCALE, uses24HourClock: true})).toBe(
    expected,
  );
});
