import {screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';

import {Refusal} from '../../../dev/api/route';
import {
  createSignedInDevice,
  launchApp,
  pressButton,
  pullToRefresh,
  relaunchApp,
  shiftClock,
} from '../../../dev/testing/app';
import {
  buildOverride,
  launchTimeOff,
  openTimeOff,
} from '../../../dev/testing/availability';

const launchWithOverride = override =>
  launchTimeOff({availabilityOverrides: [override]});

test.each([
  ['Fri, Jan 15 1 day off', buildOverride('2027-01-15')],
  [
    'Today Thu, Jan 7 – Sat, Jan 9 3 days off',
    buildOverride('2027-01-07', '2027-01-09'),
  ],
  [
    'Dec 31, 2027 – Jan 1, 2028 2 days off',
    buildOverride('2027-12-31', '2028-01-01'),
  ],
  [
    'Fri, Jan 15 Available 9–11 AM, 2–6 PM',
    buildOverride('2027-01-15', '2027-01-15', ['09:00-11:00', '14:00-18:00']),
  ],
])('an override is listed as "%s"', async (name, override) => {
  await launchWithOverride(override);

  expect(screen.getByRole('button', {name})).toBeOnTheScreen();
});

test('an override leaves the list once it has ended', async () => {
  await launchWithOverride(buildOverride('2027-01-08'));

  await shiftClock(millisecondsInDay);

  expect(screen.getByText('No time off planned')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const device = await createSignedInDevice();
  device.api.refusals.set(
    'GET /availability/overrides',
    new Refusal(500, 'server_error'),
  );
  await launchApp(device);
  await openTimeOff();
  device.api.refusals.clear();

  await pressButton('Retry');

  expect(screen.getByText('No time off planned')).toBeOnTheScreen();
});

test('the cached list is shown offline', async () => {
  const device = await launchWithOverride(buildOverride('2027-01-15'));
  device.api.failureMode = 'offline';

  await relaunchApp(device);
  await openTimeOff();

  expect(screen.getByText('Fri, Jan 15')).toBeOnTheScreen();
  expect(screen.getByText(/Offline · last updated/)).toBeOnTheScreen();
});

test('a pull refreshes the list', async () => {
  const {api} = await launchTimeOff();
  api.records.availabilityOverrides = [buildOverride('2027-01-15')];

  await pullToRefresh();

  expect(screen.getByText('Fri, Jan 15')).toBeOnTheScreen();
});
