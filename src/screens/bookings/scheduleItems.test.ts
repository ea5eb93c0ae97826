import {minutesInDay} from 'date-fns/constants';

import {buildSpaBooking} from '../../../dev/api/builders';
import {buildScheduleItems} from './scheduleItems';

const buildItems = (...bookingOptions) =>
  buildScheduleItems(bookingOptions.map(buildSpaBooking), Date.now(), false);

const getFreeMinutes = items =>
  items
    .filter(({type}) => type === 'freeTime')
    .map(({durationMin}) => durationMin);

test('bookings are grouped by day', () => {
  const items = buildItems(
    {},
    {startsInMin: minutesInDay},
    {startsInMin: 3 * minutesInDay},
  );

  expect(items.map(({type}) => type)).toEqual([
    'todayHeading',
    'booking',
    'tomorrowHeading',
    'booking',
    'dateHeading',
    'booking',
  ]);
});

test.each([
  [-1, false],
  [14, true],
  [15, false],
])('a booking %i days ahead is listed: %s', (dayOffset, isListed) => {
  expect(buildItems({startsInMin: dayOffset * minutesInDay}).length > 0).toBe(
    isListed,
  );
});

test('the free time between two bookings is listed', () => {
  expect(
    getFreeMinutes(buildItems({startsInMin: 0}, {startsInMin: 150})),
  ).toEqual([90]);
});

test('a gap of less than 15 minutes is not listed', () => {
  expect(
    getFreeMinutes(buildItems({startsInMin: 0}, {startsInMin: 70})),
  ).toEqual([]);
});

test('a cancelled booking does not interrupt free time', () => {
  const items = buildItems(
    {startsInMin: 0},
    {startsInMin: 75, status: 'cancelled'},
    {startsInMin: 180},
  );

  expect(getFreeMinutes(items)).toEqual([120]);
});
