import {screen} from '@testing-library/react-native';

import {
  buildMembership,
  LOTUS_HOUSE,
  OAK_AND_EMBER,
} from '../../../dev/api/builders';
import {Refusal} from '../../../dev/api/route';
import {
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/app';

const openMySpas = async (memberships = [buildMembership()]) => {
  const device = await launchSignedInApp({memberships});
  await pressControl('tab', 'Profile');
  await pressButton(/^My spas/);
  return device;
};

const leaveSpa = async () => {
  await pressButton('Leave Lotus House Spa');
  await pressButton('Leave this spa');
};

test("a membership shows its spa's address", async () => {
  await openMySpas();

  expect(screen.getByText('418 Grand Avenue · Oakland')).toBeOnTheScreen();
});

test('current spas are listed before former ones', async () => {
  await openMySpas([
    buildMembership({status: 'removed'}),
    buildMembership({spa: OAK_AND_EMBER}),
  ]);

  expect(
    screen.getAllByText(/member$/i).map(({props}) => props.children),
  ).toEqual(['Member', 'No longer a member']);
});

test('a therapist without memberships sees the empty state', async () => {
  await openMySpas([]);

  expect(screen.getByText('No spas yet')).toBeOnTheScreen();
});

test('the call button dials the front desk', async () => {
  const {services} = await openMySpas();

  await pressButton('Call the spa, Lotus House Spa');

  expect(services.dialer.dialedNumbers).toEqual([
    LOTUS_HOUSE.frontDeskPhoneNumber,
  ]);
});

test('a spa without a front desk number has no call button', async () => {
  await openMySpas([
    buildMembership({spa: {...LOTUS_HOUSE, frontDeskPhoneNumber: ''}}),
  ]);

  expect(screen.queryByText('Call the spa')).not.toBeOnTheScreen();
});

test('leaving ends the membership', async () => {
  await openMySpas();

  await leaveSpa();

  expect(screen.getByText('No longer a member')).toBeOnTheScreen();
});

test('declining the confirmation sends no request', async () => {
  const {api} = await openMySpas();
  await pressButton('Leave Lotus House Spa');

  await pressButton('Stay');

  expect(api.getRequests('DELETE /memberships/{id}')).toEqual([]);
});

test('the confirmation warns before leaving the only spa', async () => {
  await openMySpas();

  await pressButton('Leave Lotus House Spa');

  expect(screen.getByText(/^This is your only spa/)).toBeOnTheScreen();
});

test('a refusal because of active bookings offers a call to the spa', async () => {
  const {api, services} = await openMySpas();
  api.refusals.set(
    'DELETE /memberships/{id}',
    new Refusal(409, 'active_bookings_exist'),
  );
  await leaveSpa();

  await pressButton('Call the spa');

  expect(services.dialer.dialedNumbers).toEqual([
    LOTUS_HOUSE.frontDeskPhoneNumber,
  ]);
});

test('leaving without a connection shows the connection error', async () => {
  const {api} = await openMySpas();
  api.failureMode = 'offline';

  await leaveSpa();

  expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
});

test('a pending request can be cancelled', async () => {
  await openMySpas([buildMembership({status: 'pending'})]);

  await pressButton('Cancel request to Lotus House Spa');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test.each(['rejected', 'cancelled', 'removed'])(
  'a %s membership can be requested again',
  async status => {
    await openMySpas([buildMembership({status})]);

    await pressButton('Ask again to join Lotus House Spa');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
  },
);

test('an inactive spa cannot be asked again', async () => {
  await openMySpas([
    buildMembership({status: 'removed', spa: {...LOTUS_HOUSE, active: false}}),
  ]);

  expect(screen.queryByText('Ask again')).not.toBeOnTheScreen();
});

test('the search addresses an approved therapist as a member', async () => {
  await openMySpas();

  await pressButton('Join another spa');

  expect(screen.getByText('Find another spa')).toBeOnTheScreen();
});
