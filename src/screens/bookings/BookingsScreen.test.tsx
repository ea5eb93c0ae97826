import {screen} from '@testing-library/react-native';
import {millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';

import {
  buildBooking,
  buildMembership,
  OAK_AND_EMBER,
} from '../../../dev/api/builders';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  pressButton,
  pullToRefresh,
  relaunchApp,
  shiftClock,
} from '../../../dev/testing/app';

const launchWithBookings = (...bookingOptions) =>
  launchSignedInApp({bookings: bookingOptions.map(buildBooking)});

describe('the Today card', () => {
  test('shows one revenue line per currency', async () => {
    await launchWithBookings(
      {status: 'completed', priceAmount: '0.10'},
      {status: 'completed', priceAmount: '0.20'},
      {status: 'completed', priceAmount: '8000.00', currency: 'JPY'},
    );

    expect(screen.getByLabelText('Revenue: $0.30, ¥8,000')).toBeOnTheScreen();
  });

  test('rolls over at midnight without a connection', async () => {
    const {api} = await launchWithBookings({startAt: '2027-01-09T09:00-06:00'});
    api.failureMode = 'offline';

    await shiftClock(10 * millisecondsInHour);

    expect(screen.getByText('Maya R.')).toBeOnTheScreen();
  });
});

describe('the card under the Today card', () => {
  test.each([
    [{startsInMin: 12}, 'Next · in 12 min'],
    [{startsInMin: -5}, 'Due 5 min ago'],
    [{startsInMin: 48 * 60}, 'Next · Sun, Jan 10'],
    [{startsInMin: -20, status: 'checked_in'}, 'Now · 40 min left'],
    [{startsInMin: 30}, 'Check-in is open until 3:30 PM'],
    [{startsInMin: 31}, 'Check-in opens at 2:01 PM'],
    [{status: 'pending'}, 'Waiting for the spa to confirm'],
    [{checkInRequired: true}, 'Code required'],
    [{notes: 'Light pressure.\nNo oil.'}, 'Light pressure.'],
  ])('for the booking %j shows "%s"', async (bookingOptions, expectedText) => {
    await launchWithBookings(bookingOptions);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('moves to the next client when a booking ends', async () => {
    await launchWithBookings(
      {startsInMin: -53, status: 'checked_in'},
      {startsInMin: 20},
    );

    await shiftClock(7 * millisecondsInMinute);

    expect(screen.getByText('Next · in 13 min')).toBeOnTheScreen();
  });
});

describe('the schedule', () => {
  test("shows today's earlier bookings on request", async () => {
    await launchWithBookings({startsInMin: -120, status: 'completed'});
    expect(screen.queryByText('Completed')).not.toBeOnTheScreen();

    await pressButton('1 earlier');

    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });

  test('names the spa of each booking when there are several', async () => {
    await launchSignedInApp({
      memberships: [buildMembership(), buildMembership({spa: OAK_AND_EMBER})],
      bookings: [buildBooking({spa: OAK_AND_EMBER})],
    });

    expect(
      screen.getByRole('button', {name: /Confirmed.*Oak & Ember/}),
    ).toBeOnTheScreen();
  });

  test('refreshes on a pull', async () => {
    const {api} = await launchWithBookings();
    api.records.bookings.push(buildBooking());

    await pullToRefresh();

    expect(screen.getByText('Maya R.')).toBeOnTheScreen();
  });

  test('dates a cached copy from an earlier day', async () => {
    const device = await launchWithBookings();
    device.api.failureMode = 'offline';
    await shiftClock(24 * millisecondsInHour);

    await relaunchApp(device);

    expect(
      screen.getByText('Offline · last updated Jan 8, 2:00 PM'),
    ).toBeOnTheScreen();
  });
});

describe('the first load', () => {
  test('shows a skeleton', async () => {
    const device = await createSignedInDevice();
    device.api.delayMs = 5000;

    await launchApp(device);

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  test('can be retried after a failure', async () => {
    const device = await createSignedInDevice();
    device.api.failureMode = 'serverError';
    await launchApp(device);
    device.api.failureMode = 'none';

    await pressButton('Retry');

    expect(screen.getByText('Nothing booked yet')).toBeOnTheScreen();
  });
});
