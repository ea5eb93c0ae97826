import {millisecondsInMinute} from 'date-fns/constants';

import {buildBooking, buildMembership} from '../../../dev/api/builders';
import {US_LOCALE} from '../../../dev/services/FakeLocalization';
import {
  launchSignedInApp,
  pressButton,
  pressControl,
  relaunchApp,
  setAppState,
  shiftClock,
} from '../../../dev/testing/app';
import {emitMessages} from '../../../dev/testing/liveUpdates';
import {openReminders, toggleReminders} from '../../../dev/testing/reminders';
import {closeSosSheet} from '../../../dev/testing/sos';

const BOOKING = {id: 'booking-1', startAt: '2027-01-08T21:00:00Z'};

let api;
let services;

const listReminders = () => [
  ...services.notifications.pendingReminders.values(),
];

const listTriggerTimes = () => listReminders().map(({triggerAt}) => triggerAt);

const changeBooking = async changes => {
  api.records.bookings = [buildBooking({...BOOKING, ...changes})];
  await emitMessages(services, {type: 'booking_moved', id: BOOKING.id});
};

beforeEach(async () => {
  ({api, services} = await launchSignedInApp({
    bookings: [buildBooking(BOOKING)],
  }));
  // A phone returns to the foreground after the permission prompt.
  await setAppState('active');
  await openReminders();
  await toggleReminders();
});

test('turning reminders on schedules one 15 minutes before the booking', () => {
  expect(listTriggerTimes()).toEqual([Date.parse('2027-01-08T20:45:00Z')]);
});

test('turning reminders off cancels them', async () => {
  await toggleReminders();

  expect(listReminders()).toEqual([]);
});

test('a new lead time applies offline', async () => {
  api.failureMode = 'offline';

  await pressControl('radio', '30 minutes before');

  expect(listTriggerTimes()).toEqual([Date.parse('2027-01-08T20:30:00Z')]);
});

test('a reminder follows a move', async () => {
  await changeBooking({startAt: '2027-01-08T23:00:00Z'});

  expect(listTriggerTimes()).toEqual([Date.parse('2027-01-08T22:45:00Z')]);
});

test.each([
  ['a cancellation', {status: 'cancelled'}],
  ['a check-in', {status: 'checked_in'}],
  ['a move to within the lead time', {startAt: '2027-01-08T20:10:00Z'}],
])('%s cancels the reminder', async (_name, changes) => {
  await changeBooking(changes);

  expect(listReminders()).toEqual([]);
});

test('rescheduling keeps a displayed reminder', async () => {
  const [reminder] = listReminders();
  await services.notifications.showNotification(reminder);

  await changeBooking({startAt: '2027-01-08T23:00:00Z'});

  expect(services.notifications.displayed).toContain(reminder);
});

test('removal from the spa cancels its reminders', async () => {
  const membership = buildMembership({status: 'removed'});
  api.records.memberships = [membership];

  await emitMessages(services, {type: 'membership_removed', id: membership.id});

  expect(listReminders()).toEqual([]);
});

test('a new language rewrites the reminders', async () => {
  await pressButton('Back');
  await pressButton(/^Language/);

  await pressControl('radio', 'Español');

  expect(listReminders()[0].body).toMatch(/p\.\s?m\./);
});

test('an offline launch restores reminders that the phone erased', async () => {
  services.notifications.pendingReminders.clear();
  api.failureMode = 'offline';

  await relaunchApp({api, services});

  expect(listReminders()).toHaveLength(1);
});

test('a late inexact alarm survives a relaunch', async () => {
  await shiftClock(47 * millisecondsInMinute);

  await relaunchApp({api, services});

  expect(listReminders()).toHaveLength(1);
});

test('reminders are silent while the SOS sheet is open', async () => {
  await pressButton('SOS');

  expect(listReminders()).toMatchObject([{isSilent: true}]);
});

test('reminders have sound again after the SOS sheet closes', async () => {
  await pressButton('SOS');

  await closeSosSheet();

  expect(listReminders()).toMatchObject([{isSilent: false}]);
});

test('an unchanged set causes no calls to the scheduler', async () => {
  const spies = [
    'listPendingReminderIds',
    'cancelReminder',
    'scheduleReminder',
  ].map(methodName => jest.spyOn(services.notifications, methodName));

  await changeBooking({notes: 'Prefers light pressure'});
  await setAppState('active');

  expect(spies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

test.each([
  ['exact alarm permission', 'notifications', {areExactAlarmsAllowed: false}],
  ['notification permission', 'permissions', {statuses: {}}],
  [
    'time zone',
    'localization',
    {locale: {...US_LOCALE, timeZone: 'America/Winnipeg'}},
  ],
])(
  'a changed %s reschedules on foreground',
  async (_name, serviceName, changes) => {
    const scheduleReminder = jest.spyOn(
      services.notifications,
      'scheduleReminder',
    );
    Object.assign(services[serviceName], changes);

    await setAppState('active');

    expect(scheduleReminder).toHaveBeenCalledTimes(1);
  },
);

describe('a scheduling failure', () => {
  const error = new Error('Alarm limit reached');

  beforeEach(async () => {
    jest
      .spyOn(services.notifications, 'scheduleReminder')
      .mockRejectedValueOnce(error);
    await pressControl('radio', '30 minutes before');
  });

  test('is reported', () => {
    expect(services.crashReporter.errors).toEqual([error]);
  });

  test('is retried on foreground', async () => {
    await setAppState('active');

    expect(listTriggerTimes()).toEqual([Date.parse('2027-01-08T20:30:00Z')]);
  });
});
