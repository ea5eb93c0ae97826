import {screen} from '@testing-library/react-native';

import {
  buildBooking,
  buildMembership,
  OAK_AND_EMBER,
} from '../../dev/api/builders';
import {Refusal} from '../../dev/api/route';
import {
  advanceTime,
  createSignedInDevice,
  launchSignedInApp,
  pressButton,
  pullToRefresh,
  readStoredText,
  relaunchApp,
  setAppState,
  settleApp,
} from '../../dev/testing/app';
import {generatedApi} from '../api';
import {createAppStore} from './createAppStore';
import {appearanceSelected} from './preferences/preferencesSlice';

test('the cached schedule shows before the server answers', async () => {
  const device = await launchSignedInApp({bookings: [buildBooking()]});
  device.api.delayMs = 9000;

  await relaunchApp(device);

  expect(screen.getByText('Maya R.')).toBeOnTheScreen();
});

test('the cache survives repeated launches without a connection', async () => {
  const device = await launchSignedInApp({bookings: [buildBooking()]});
  device.api.failureMode = 'offline';

  await relaunchApp(device);
  await relaunchApp(device);

  expect(screen.getByText('Maya R.')).toBeOnTheScreen();
});

test('the cache survives a rehydration that takes 6 seconds', async () => {
  const device = await launchSignedInApp({bookings: [buildBooking()]});
  device.api.failureMode = 'offline';
  device.services.storage.nextReadDelayMs = 6000;

  await relaunchApp(device);
  await advanceTime(6000);
  await settleApp();

  expect(screen.getByText('Maya R.')).toBeOnTheScreen();
});

test("removal from a spa erases its cached bookings, even if the schedule's refetch fails", async () => {
  const membership = buildMembership();
  const {api, services} = await launchSignedInApp({
    memberships: [membership, buildMembership({spa: OAK_AND_EMBER})],
    bookings: [buildBooking()],
  });
  membership.status = 'removed';
  api.refusals.set('GET /bookings', new Refusal(500, 'server_error'));

  await setAppState('active');

  expect(await readStoredText(services)).not.toContain('Maya');
});

test('the cache is written while the app stays open', async () => {
  const {services} = await launchSignedInApp({bookings: [buildBooking()]});

  await advanceTime(10_000);

  expect([...services.storage.items.values()].join()).toContain('Maya');
});

test('a preference is written without a delay', async () => {
  const {services} = await createSignedInDevice();
  const {store} = createAppStore(services);
  await settleApp();

  store.dispatch(appearanceSelected('dark'));

  expect([...services.storage.items.values()].join()).toContain('dark');
});

test('only the six most recently fetched work summaries are stored', async () => {
  const {services} = await createSignedInDevice();
  const {store, persistor} = createAppStore(services);
  await settleApp();
  const periods = [8, 1, 7, 2, 6, 3, 5, 4].map(day => ({
    from: `2027-01-0${day}`,
    to: '2027-01-31',
  }));
  for (const period of periods) {
    store.dispatch(generatedApi.endpoints.getWorkSummary.initiate(period));
    await settleApp();
  }
  await persistor.flush();

  const {store: relaunchedStore} = createAppStore(services);
  await settleApp();

  expect(
    generatedApi.util.selectCachedArgsForQuery(
      relaunchedStore.getState(),
      'getWorkSummary',
    ),
  ).toEqual(periods.slice(-6).reverse());
});

test('removal from a spa refetches the cached work summaries', async () => {
  const membership = buildMembership();
  const {api} = await launchSignedInApp({
    memberships: [membership, buildMembership({spa: OAK_AND_EMBER})],
  });
  await pressButton('Open work summary');
  await pressButton('Back');
  const previousCount = api.getRequests('GET /work-summary').length;
  membership.status = 'removed';

  await pullToRefresh();

  expect(api.getRequests('GET /work-summary')).toHaveLength(previousCount + 1);
});
