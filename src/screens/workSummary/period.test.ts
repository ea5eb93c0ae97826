import {
  changePeriodUnit,
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  listBarDates,
} from './period';

const TODAY = '2027-01-08';

test.each([
  ['week', '2027-01-04', '2027-01-04', '2027-01-10'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['month', '2027-02-10', '2027-02-01', '2027-02-28'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['year', '2028-06-15', '2028-01-01', '2028-12-31'],
])('the %s of %s runs from %s to %s', (unit, date, from, to) => {
  expect(getPeriod(unit, date)).toEqual({unit, from, to});
});

test('the month before January is in the previous year', () => {
  expect(getPreviousPeriod(getPeriod('month', TODAY)).from).toBe('2026-12-01');
});

test('the month after a longer one ends on its own last day', () => {
  expect(getNextPeriod(getPeriod('month', TODAY)).to).toBe('2027-02-28');
});

test('changing the unit of the current period never selects the future', () => {
  expect(changePeriodUnit(getPeriod('year', TODAY), 'week', TODAY).from).toBe(
    '2027-01-04',
  );
});

test('changing the unit of a past period stays in the past', () => {
  expect(
    changePeriodUnit(getPeriod('week', '2026-10-14'), 'month', TODAY).from,
  ).toBe('2026-10-01');
});

test.each([
  ['week', 7],
  ['month', 31],
  ['year', 12],
])('a %s with a daylight-saving change has %i bars', (unit, expectedCount) => {
  expect(new Set(listBarDates(getPeriod(unit, '2027-03-14'))).size).toBe(
    expectedCount,
  );
});
