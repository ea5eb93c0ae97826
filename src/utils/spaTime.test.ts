import {addDaysToDate, getDateInZone} from './spaTime';

test('the date is that of the given zone', () => {
  expect(getDateInZone(Date.parse('2027-03-27T22:30Z'), 'Asia/Dubai')).toBe(
    '2027-03-28',
  );
});

test('adding days crosses a clock change and the end of a month', () => {
  expect(addDaysToDate('2027-03-27', 5)).toBe('2027-04-01');
});
