import {act, screen} from '@testing-library/react-native';
import {millisecondsInMinute} from 'date-fns/constants';

import {
  buildBooking,
  buildMembership,
  OAK_AND_EMBER,
} from '../../../dev/api/builders';
import {Refusal} from '../../../dev/api/route';
import {routes} from '../../../dev/api/routes';
import {
  advanceTime,
  enterText,
  launchSignedInApp,
  pressButton,
  pressControl,
  settleApp,
  shiftClock,
} from '../../../dev/testing/app';
import {emitMessages} from '../../../dev/testing/liveUpdates';

const CODE = '123456';

let api;
let services;
let booking;

const openSheet = () => pressButton('Show check-in QR code');

const reopenSheet = async () => {
  await pressButton('Close');
  await advanceTime(1000);
  await openSheet();
};

const submitCode = async code => {
  await openSheet();
  await pressButton('Enter client code');
  await enterText("Client's 6-digit code", code);
  await pressButton('Check in');
};

beforeEach(async () => {
  booking = buildBooking({checkInRequired: true});
  ({api, services} = await launchSignedInApp({
    memberships: [buildMembership(), buildMembership({spa: OAK_AND_EMBER})],
    bookings: [booking],
    bookingIdsByCheckInCode: {[CODE]: booking.id},
  }));
});

describe('the QR code', () => {
  test('counts down from 15:00', async () => {
    await openSheet();

    expect(screen.getByText('15:00')).toBeOnTheScreen();
  });

  test("has the right countdown when the device's clock is wrong", async () => {
    jest.spyOn(routes, 'POST /checkin/token').mockReturnValueOnce({
      qrPayload: 'payload',
      issuedAt: '2027-01-08T08:50:00Z',
      expiresAt: '2027-01-08T09:05:00Z',
      expiresInMs: 5 * millisecondsInMinute,
    });

    await openSheet();

    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  test('is renewed at expiry', async () => {
    await openSheet();

    await shiftClock(15 * millisecondsInMinute);

    expect(api.getRequests('POST /checkin/token')).toHaveLength(2);
  });

  test('is withdrawn at expiry when it cannot be renewed', async () => {
    await openSheet();
    api.failureMode = 'offline';

    await shiftClock(15 * millisecondsInMinute);

    expect(screen.queryByLabelText('Check-in QR code')).not.toBeOnTheScreen();
  });

  test('is shown again without a connection until it expires', async () => {
    await openSheet();
    api.failureMode = 'offline';

    await reopenSheet();

    expect(screen.getByLabelText('Check-in QR code')).toBeOnTheScreen();
  });

  test('can be switched to another spa', async () => {
    await openSheet();

    await pressButton('Lotus House Spa, switch spa');
    await pressControl('radio', 'Oak & Ember');

    expect(api.getRequests('POST /checkin/token').at(-1).body).toEqual({
      spaId: OAK_AND_EMBER.id,
    });
  });

  test('is replaced by the name of the client who scans it', async () => {
    await openSheet();
    Object.assign(booking, {status: 'checked_in', checkInMethod: 'qr'});

    await emitMessages(services, {type: 'booking_checked_in', id: booking.id});

    expect(screen.getByText('Maya Reyes is checked in')).toBeOnTheScreen();
  });

  test('shows a scan by polling when its event is lost', async () => {
    await openSheet();
    Object.assign(booking, {status: 'checked_in', checkInMethod: 'qr'});

    await advanceTime(10_000);
    await settleApp();

    expect(screen.getByText('Maya Reyes is checked in')).toBeOnTheScreen();
  });
});

describe('code entry', () => {
  test.each([CODE, '١٢٣٤٥٦', '123 456'])(
    'checks the client in with "%s"',
    async typedCode => {
      await submitCode(typedCode);

      expect(screen.getByText('Maya Reyes is checked in')).toBeOnTheScreen();
    },
  );

  test('confirms a check-in with a haptic effect', async () => {
    await submitCode(CODE);

    expect(services.haptics.playedEffects).toEqual(['success']);
  });

  test('explains a wrong code', async () => {
    await submitCode('000000');

    expect(screen.getByText(/That code doesn't match/)).toBeOnTheScreen();
  });

  test('keeps the code after a connection failure', async () => {
    api.failureMode = 'offline';

    await submitCode(CODE);

    expect(screen.getByLabelText("Client's 6-digit code")).toHaveDisplayValue(
      CODE,
    );
  });

  test('sends the code although the device reports no network', async () => {
    await act(() => services.connectivity.emitChange(false));

    await submitCode(CODE);

    expect(booking.status).toBe('checked_in');
  });

  describe('after a lockout', () => {
    beforeEach(async () => {
      api.refusals.set(
        'POST /checkin/code',
        new Refusal(429, 'code_entry_locked', {retryAfterSec: 600}),
      );
      await submitCode('000000');
    });

    test('is disabled', () => {
      expect(
        screen.getByRole('button', {name: 'Try again in 10:00'}),
      ).toBeDisabled();
    });

    test('is enabled again when the wait ends', async () => {
      await shiftClock(10 * millisecondsInMinute);

      expect(screen.getByRole('button', {name: 'Check in'})).toBeEnabled();
    });
  });
});
