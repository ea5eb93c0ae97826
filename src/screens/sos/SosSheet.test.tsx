import {fireEvent, screen} from '@testing-library/react-native';
import {millisecondsInMinute} from 'date-fns/constants';
import {AccessibilityInfo} from 'react-native';
import {getByGestureTestId} from 'react-native-gesture-handler/jest-utils';

import {
  buildMembership,
  LOTUS_HOUSE,
  OAK_AND_EMBER,
} from '../../../dev/api/builders';
import {
  advanceTime,
  launchSignedInApp,
  pressButton,
  pressControl,
  setAppState,
  settleApp,
  shiftClock,
} from '../../../dev/testing/app';
import {emitMessages} from '../../../dev/testing/liveUpdates';
import {
  closeSosSheet,
  completeSosHold,
  waitForSosRetry,
} from '../../../dev/testing/sos';

let api;
let services;

beforeEach(async () => {
  ({api, services} = await launchSignedInApp({
    memberships: [buildMembership(), buildMembership({spa: OAK_AND_EMBER})],
  }));
  await pressButton('SOS');
});

test('a therapist without an approved spa has no SOS button', async () => {
  api.records.memberships = [];
  await setAppState('active');

  expect(screen.queryByRole('button', {name: 'SOS'})).toBeNull();
});

test('the hold lasts 2 s', () => {
  expect(getByGestureTestId('sos-hold').config.minDurationMs).toBe(2000);
});

test.each(['accessibilityAction', 'accessibilityTap'])(
  "a screen reader's %s replaces the hold",
  async eventName => {
    await fireEvent(screen.getByRole('button', {name: 'Send SOS'}), eventName);
    await settleApp();

    expect(api.records.sosAlerts).toHaveLength(1);
  },
);

test('the alert goes to the spa that the therapist switches to', async () => {
  await pressButton('Lotus House Spa, switch spa');
  await pressControl('radio', 'Oak & Ember');
  await completeSosHold();

  expect(api.records.sosAlerts).toMatchObject([{spaId: OAK_AND_EMBER.id}]);
});

test('the idle sheet offers the emergency call', async () => {
  await pressButton('Call 911');

  expect(services.dialer.dialedNumbers).toEqual(['911']);
});

describe('after the hold', () => {
  beforeEach(completeSosHold);

  test('the default spa has an active alert', () => {
    expect(api.records.sosAlerts).toMatchObject([
      {spaId: LOTUS_HOUSE.id, status: 'active'},
    ]);
  });

  test('the phone gives haptic feedback', () => {
    expect(services.haptics.playedEffects.at(-1)).toBe('impact');
  });

  test('an undelivered alert shows as received, with the time sent', () => {
    expect(screen.getByText('Received')).toBeOnTheScreen();
    expect(screen.getByText(/^2:00\sPM$/)).toBeOnTheScreen();
  });

  test('the timer counts from the time sent', async () => {
    await advanceTime(42_000);

    expect(screen.getByText('0:42')).toBeOnTheScreen();
  });

  test('the timer shows hours after the first hour', async () => {
    await shiftClock(95 * millisecondsInMinute);

    expect(screen.getByText('1 h 35 min')).toBeOnTheScreen();
  });

  test.each([
    ['deliveredAt', 'Sent to Lotus House Spa'],
    ['acknowledgedAt', 'Seen by a manager'],
  ])('polling reports %s as "%s"', async (field, expectedText) => {
    api.records.sosAlerts[0][field] = new Date().toISOString();
    await waitForSosRetry();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expectedText,
    );
  });

  test('a live update reports the acknowledgement before the next poll', async () => {
    const [alert] = api.records.sosAlerts;
    alert.acknowledgedAt = new Date().toISOString();
    await emitMessages(services, {type: 'sos_updated', id: alert.id});

    expect(screen.getByText('Seen by a manager')).toBeOnTheScreen();
  });

  test('the SOS button shows the active alert instead of a second hold', async () => {
    await closeSosSheet();
    await pressButton('SOS');

    expect(screen.getByText('SOS is active')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Send SOS'})).toBeNull();
  });

  test('the banner reopens the closed sheet', async () => {
    await closeSosSheet();
    await pressButton('SOS active · Received');

    expect(screen.getByText('SOS is active')).toBeOnTheScreen();
  });

  test.each([
    ["I'm safe – resolve", 'resolved', /SOS resolved/],
    ['False alarm', 'false_alarm', /closed as a false alarm/],
  ])(
    '"%s" closes the alert as %s',
    async (buttonName, status, expectedToast) => {
      await closeSosSheet(buttonName);

      expect(api.records.sosAlerts).toMatchObject([{status}]);
      expect(screen.getByText(expectedToast)).toBeOnTheScreen();
      expect(screen.queryByText(/SOS (is )?active/)).toBeNull();
    },
  );

  test('the sheet closes when the server reports the alert as closed', async () => {
    api.records.sosAlerts[0].status = 'resolved';
    await waitForSosRetry();
    await advanceTime(500);

    expect(screen.queryByText('SOS is active')).toBeNull();
  });
});
