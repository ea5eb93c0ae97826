import {buildSpaBooking} from '../../../dev/api/builders';
import {US_LOCALE} from '../../../dev/services/FakeLocalization';
import {buildReminders} from './reminders';

const buildTestReminders = (bookings, options = {}) =>
  buildReminders(
    bookings.map(booking => buildSpaBooking({startsInMin: 60, ...booking})),
    {
      leadMin: 15,
      hasSeveralSpas: false,
      locale: {...US_LOCALE, uses24HourClock: true},
      now: Date.now(),
      maxCount: 50,
      ...options,
    },
  );

test('a reminder triggers the lead time before its booking', () => {
  const [reminder] = buildTestReminders([
    {startAt: '2027-01-09T00:05:00-06:00'},
  ]);

  expect(reminder.triggerAt).toBe(Date.parse('2027-01-08T23:50:00-06:00'));
});

test('a reminder names the service, time and room only', () => {
  expect(buildTestReminders([{clientDisplayName: 'Maya Reyes'}])).toMatchObject(
    [{title: 'Coming up: Swedish massage', body: '15:00–16:00 · Room 2'}],
  );
});

test('an empty room is left out', () => {
  expect(buildTestReminders([{room: ''}])).toMatchObject([
    {body: '15:00–16:00'},
  ]);
});

test('with several spas, a reminder names its spa', () => {
  const [reminder] = buildTestReminders([{}], {hasSeveralSpas: true});

  expect(reminder.body).toBe('15:00–16:00 · Room 2 · Lotus House Spa');
});

test.each(['pending', 'confirmed'])('a %s booking has a reminder', status => {
  expect(buildTestReminders([{status}])).toHaveLength(1);
});

test.each(['checked_in', 'completed', 'cancelled', 'no_show'])(
  'a %s booking has no reminder',
  status => {
    expect(buildTestReminders([{status}])).toEqual([]);
  },
);

test('a booking that has started has no reminder', () => {
  expect(buildTestReminders([{startsInMin: 0}])).toEqual([]);
});

test('an overdue reminder is dropped when reminders must be silent', () => {
  expect(buildTestReminders([{startsInMin: 10}], {isSilent: true})).toEqual([]);
});

test('only the soonest reminders within the limit are built', () => {
  const reminders = buildTestReminders(
    [
      {id: 'past', startsInMin: -60},
      {id: 'first', startsInMin: 60},
      {id: 'second', startsInMin: 120},
      {id: 'third', startsInMin: 180},
    ],
    {maxCount: 2},
  );

  expect(reminders.map(({url}) => url)).toEqual([
    'vetiver://bookings/first',
    'vetiver://bookings/second',
  ]);
});
