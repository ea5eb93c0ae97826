import {screen} from '@testing-library/react-native';

import {buildMembership} from '../../../dev/api/builders';
import {
  advanceTime,
  enterText,
  launchSignedInApp,
  pressButton,
  setAppState,
  settleApp,
} from '../../../dev/testing/app';

const searchSpas = async text => {
  await enterText('Spa name or city', text);
  await advanceTime(300);
  await settleApp();
};

test('typing sends one search after a pause', async () => {
  const {api} = await launchSignedInApp({memberships: []});

  await enterText('Spa name or city', 'so');
  await searchSpas('sonoma');

  expect(api.getRequests('GET /spas').map(({params}) => params.q)).toEqual([
    '',
    'sonoma',
  ]);
});

test('a search without results says so', async () => {
  await launchSignedInApp({memberships: []});

  await searchSpas('atlantis');

  expect(screen.getByText('No spas found')).toBeOnTheScreen();
});

test('a failed search does not show the previous results', async () => {
  const {api} = await launchSignedInApp({memberships: []});
  api.failureMode = 'offline';

  await searchSpas('sonoma');

  expect(screen.queryByText('Lotus House Spa')).not.toBeOnTheScreen();
});

test('a request without a connection shows the connection error', async () => {
  const {api} = await launchSignedInApp({memberships: []});
  api.failureMode = 'offline';

  await pressButton('Request to join Oak & Ember');

  expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
});

test('a rejected therapist can ask again', async () => {
  await launchSignedInApp({
    memberships: [buildMembership({status: 'rejected'})],
  });

  await pressButton('Ask again to join Lotus House Spa');

  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('check-in is unavailable before approval', async () => {
  await launchSignedInApp({
    memberships: [buildMembership({status: 'pending'})],
  });

  expect(
    screen.queryByLabelText('Show check-in QR code'),
  ).not.toBeOnTheScreen();
});

test('approval opens the bookings on the next refresh', async () => {
  const membership = buildMembership({status: 'pending'});
  await launchSignedInApp({memberships: [membership]});
  membership.status = 'approved';

  await setAppState('active');

  expect(screen.getByText('Nothing booked yet')).toBeOnTheScreen();
});
