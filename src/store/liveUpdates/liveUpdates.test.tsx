import {act, screen} from '@testing-library/react-native';
import {millisecondsInDay} from 'date-fns/constants';

import {
  buildBooking,
  buildMembership,
  THERAPIST_ID,
} from '../../../dev/api/builders';
import {
  ACCESS_TOKEN,
  advanceTime,
  createDevice,
  emitAppState,
  launchApp,
  launchSignedInApp,
  setAppState,
  settleApp,
  shiftClock,
} from '../../../dev/testing/app';
import {emitMessages} from '../../../dev/testing/liveUpdates';
import {ACCESS_TOKEN_KEY} from '../../api/httpClient';

describe('the push gateway', () => {
  test('is registered with the stored token at launch', async () => {
    const {services} = await launchSignedInApp();

    expect(services.pushGateway.registeredTokens).toEqual([ACCESS_TOKEN]);
  });

  test('is not registered before sign-in', async () => {
    const {services} = await launchApp(createDevice());

    expect(services.pushGateway.isRegistered).toBe(false);
  });

  test('is registered again on foreground', async () => {
    const {services} = await launchSignedInApp();

    await setAppState('active');

    expect(services.pushGateway.registeredTokens).toHaveLength(2);
  });

  test('is registered again when the network returns', async () => {
    const {services} = await launchSignedInApp();

    await act(() => services.connectivity.emitChange(true));
    await settleApp();

    expect(services.pushGateway.registeredTokens).toHaveLength(2);
  });

  test('is registered with a refreshed token', async () => {
    const {services} = await launchSignedInApp();

    await shiftClock(2 * millisecondsInDay);
    await setAppState('active');

    const refreshedToken = await services.keystore.getItem(ACCESS_TOKEN_KEY);
    expect(refreshedToken).not.toBe(ACCESS_TOKEN);
    expect(services.pushGateway.registeredTokens.at(-1)).toBe(refreshedToken);
  });

  test('is unregistered when the session ends', async () => {
    const {api, services} = await launchSignedInApp();
    api.failureMode = 'unauthorized';

    await setAppState('active');

    expect(services.pushGateway.isRegistered).toBe(false);
  });
});

describe('a token that the socket rejects', () => {
  test('ends the session when a request confirms it', async () => {
    const {api, services} = await launchSignedInApp();
    api.failureMode = 'unauthorized';

    await emitMessages(services, {type: 'token_rejected'});

    expect(screen.getByLabelText('Mobile number')).toBeOnTheScreen();
  });

  test('keeps the session while requests succeed', async () => {
    const {services} = await launchSignedInApp();

    await emitMessages(services, {type: 'token_rejected'});

    expect(screen.getByText('Nothing booked yet')).toBeOnTheScreen();
  });
});

test('an approval opens the tabs', async () => {
  const membership = buildMembership({status: 'pending'});
  const {services} = await launchSignedInApp({memberships: [membership]});
  membership.status = 'approved';

  await emitMessages(services, {
    type: 'membership_approved',
    id: membership.id,
  });

  expect(screen.getByRole('tab', {name: 'Reviews'})).toBeOnTheScreen();
});

test('a reconnection shows a booking that was assigned during the gap', async () => {
  const {api, services} = await launchSignedInApp();
  api.records.bookings.push(buildBooking());

  await emitMessages(services, {type: 'subscribed', id: THERAPIST_ID});

  expect(screen.getByText('Maya R.')).toBeOnTheScreen();
});

test('a foreground refetches within a second when the socket cannot connect', async () => {
  const {api} = await launchSignedInApp();
  api.records.bookings.push(buildBooking());

  await emitAppState('active');
  await advanceTime(1000);
  await settleApp();

  expect(screen.getByText('Maya R.')).toBeOnTheScreen();
});

test('50 simultaneous assignments refetch the schedule twice', async () => {
  const {api, services} = await launchSignedInApp();
  const initialRequestCount = api.getRequests('GET /bookings').length;
  api.records.bookings = Array.from({length: 50}, () => buildBooking());

  await emitMessages(
    services,
    ...api.records.bookings.map(({id}) => ({type: 'booking_assigned', id})),
  );
  await advanceTime(5000);

  expect(api.getRequests('GET /bookings')).toHaveLength(
    initialRequestCount + 2,
  );
});

test('an unknown event type causes no refetch', async () => {
  const {api, services} = await launchSignedInApp();
  const initialRequestCount = api.getRequests('GET /bookings').length;

  await emitMessages(services, {type: 'tip_received', id: 'tip-1'});

  expect(api.getRequests('GET /bookings')).toHaveLength(initialRequestCount);
});
