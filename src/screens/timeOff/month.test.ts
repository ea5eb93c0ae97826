import {getLastDate, getNextMonth, getPreviousMonth, listWeeks} from './month';

test('the month after December is in the next year', () => {
  expect(getNextMonth('2027-12-01')).toBe('2028-01-01');
});

test('the month before January is in the previous year', () => {
  expect(getPreviousMonth('2028-01-01')).toBe('2027-12-01');
});

test('February of a leap year ends on the 29th', () => {
  expect(getLastDate('2028-02-01')).toBe('2028-02-29');
});

test.each([
  ['2027-01-01', '2026-12-28', '2027-01-31'],
  ['2027-02-01', '2027-02-01', '2027-02-28'],
  ['2027-08-01', '2027-07-26', '2027-09-05'],
])('the weeks of %s run from %s to %s', (month, firstDate, lastDate) => {
  const dates = listWeeks(month).flat();

  expect([dates.at(0), dates.at(-1)]).toEqual([firstDate, lastDate]);
});
