import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {buildBooking} from '../../dev/api/builders';
import {
  createDevice,
  createSignedInDevice,
  launchApp,
  pressButton,
} from '../../dev/testing/app';
import {createLockedDevice, enterPin, PIN} from '../../dev/testing/appLock';
import {pressNotification} from '../../dev/testing/liveUpdates';

const BOOKING_URL = 'vetiver://bookings/booking-1';

let device;

const queryDetailHeading = () =>
  screen.queryByRole('heading', {name: 'Booking'});

beforeEach(async () => {
  device = await createSignedInDevice({
    bookings: [buildBooking({id: 'booking-1'})],
  });
});

test('a pressed notification opens its booking', async () => {
  await launchApp(device);

  await pressNotification(device.services, BOOKING_URL);

  expect(queryDetailHeading()).toBeOnTheScreen();
});

test('the notification that launches the app opens its booking', async () => {
  device.services.notifications.launchUrl = BOOKING_URL;

  await launchApp(device);

  expect(queryDetailHeading()).toBeOnTheScreen();
});

test('the link that launches the app opens its booking', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(BOOKING_URL);

  await launchApp(device);

  expect(queryDetailHeading()).toBeOnTheScreen();
});

test('the tabs are beneath a screen that was opened at launch', async () => {
  device.services.notifications.launchUrl = BOOKING_URL;
  await launchApp(device);

  await pressButton('Back');

  expect(screen.getByRole('tab', {name: 'Bookings'})).toBeSelected();
});

test('a link to a tab returns to the existing tabs', async () => {
  await launchApp(device);
  await pressNotification(device.services, BOOKING_URL);

  await pressNotification(device.services, 'vetiver://reviews');

  expect(
    screen.getByRole('tab', {name: 'Reviews', includeHiddenElements: true}),
  ).toBeSelected();
});

test.each(['vetiver://unknown', 'vetiver://', 'vetiver://bookings/%E0%A4%A'])(
  'the invalid link %s is ignored',
  async url => {
    await launchApp(device);

    await pressNotification(device.services, url);

    expect(screen.getByRole('tab', {name: 'Bookings'})).toBeSelected();
  },
);

test('a link is ignored before sign-in', async () => {
  const {services} = await launchApp(createDevice());

  await pressNotification(services, BOOKING_URL);

  expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
});

describe('behind App Lock, a pressed notification', () => {
  beforeEach(async () => {
    const {services} = await launchApp(
      await createLockedDevice(device.api.records),
    );
    await pressNotification(services, BOOKING_URL);
  });

  test('shows no booking before the PIN is entered', () => {
    expect(queryDetailHeading()).not.toBeOnTheScreen();
  });

  test('opens its booking after the PIN is entered', async () => {
    await enterPin(PIN);

    expect(queryDetailHeading()).toBeOnTheScreen();
  });
});
