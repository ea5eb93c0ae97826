import {screen} from '@testing-library/react-native';

import {buildBooking, LOTUS_HOUSE} from '../../../dev/api/builders';
import {
  launchSignedInApp,
  pressButton,
  setAppState,
} from '../../../dev/testing/app';

let api;
let services;

beforeEach(async () => {
  const booking = buildBooking({
    startsInMin: 0,
    status: 'completed',
    checkedInAt: '2027-01-08T19:54:00Z',
    checkInMethod: 'qr',
    notes: 'Prefers unscented oil.',
  });
  ({api, services} = await launchSignedInApp({bookings: [booking]}));
  await pressButton(/Swedish massage/);
});

test.each([
  '2:00–3:00 PM · 60 min',
  'Room 2',
  'By QR code at 1:54 PM',
  '$50.00',
  'Prefers unscented oil.',
])('the detail shows "%s"', text => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('"Call the spa" dials the front desk', async () => {
  await pressButton('Call the spa');

  expect(services.dialer.dialedNumbers).toEqual([
    LOTUS_HOUSE.frontDeskPhoneNumber,
  ]);
});

test('a booking that was reassigned says so', async () => {
  api.records.bookings = [];

  await setAppState('active');

  expect(
    screen.getByText("This booking isn't yours any more"),
  ).toBeOnTheScreen();
});
