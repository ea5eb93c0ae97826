import {screen} from '@testing-library/react-native';

import {
  advanceTime,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/app';
import {
  completeSosHold,
  sendSos,
  waitForSosRetry,
} from '../../../dev/testing/sos';

const COORDINATES = {lat: 41.88, lng: -87.63};

let api;
let services;

beforeEach(async () => {
  ({api, services} = await launchSignedInApp());
  services.geolocation.coordinates = COORDINATES;
});

test('without the permission, the alert is sent without a location', async () => {
  await sendSos();

  expect(api.records.sosAlerts).toMatchObject([{lat: null, lng: null}]);
  expect(screen.getByText('Location not shared')).toBeOnTheScreen();
});

test('sending never prompts for the permission', async () => {
  await sendSos();

  expect(services.permissions.requestedNames).not.toContain('location');
});

test('a blocked permission links to Settings', async () => {
  services.permissions.statuses.location = 'blocked';
  await pressButton('SOS');
  await pressButton('Allow location in Settings');

  expect(services.permissions.hasOpenedSettings).toBe(true);
});

test('Profile offers the permission', async () => {
  await pressControl('tab', 'Profile');
  await pressButton(/Location in an SOS\s*Off/);

  expect(
    screen.getByRole('button', {name: /Location in an SOS\s*On/}),
  ).toBeOnTheScreen();
});

describe('with the permission granted on the idle sheet', () => {
  beforeEach(async () => {
    await pressButton('SOS');
    await pressButton('Share my location too');
  });

  test('the location is shared', async () => {
    await completeSosHold();

    expect(api.records.sosAlerts).toMatchObject([COORDINATES]);
    expect(screen.getByText('Location shared')).toBeOnTheScreen();
  });

  test('a location request that never resolves does not delay the alert', async () => {
    services.geolocation.findCoordinates = () => new Promise(() => {});
    await completeSosHold();

    expect(api.records.sosAlerts).toMatchObject([{lat: null}]);
  });

  test('a late location is attached afterwards', async () => {
    services.geolocation.delayMs = 5000;
    await completeSosHold();
    await advanceTime(5000);

    expect(api.getRequests('PATCH /sos/{id}')).toMatchObject([
      {body: COORDINATES},
    ]);
  });

  test('a failed location request is repeated', async () => {
    services.geolocation.coordinates = null;
    await completeSosHold();
    services.geolocation.coordinates = COORDINATES;
    await waitForSosRetry();

    expect(api.records.sosAlerts).toMatchObject([COORDINATES]);
  });
});
