import {screen} from '@testing-library/react-native';

import {LOTUS_HOUSE} from '../../../dev/api/builders';
import {Refusal} from '../../../dev/api/route';
import {
  ACCESS_TOKEN,
  enterText,
  launchSignedInApp,
  pressButton,
  pressControl,
  pullToRefresh,
} from '../../../dev/testing/app';

const CONFIRMATION_LABEL = 'Type DELETE to confirm';
const BOOKING_BLOCKER = {
  type: 'active_bookings',
  spa: LOTUS_HOUSE,
  bookingCount: 3,
};

let device;

beforeEach(async () => {
  device = await launchSignedInApp();
  await pressControl('tab', 'Profile');
});

const openDeleteAccount = async (blockers = []) => {
  device.api.records.deletionBlockers = blockers;
  await pressButton('Delete account');
};

const getSubmitButton = () =>
  screen.getByRole('button', {name: 'Delete my account'});

const submitDeletion = async () => {
  await enterText(CONFIRMATION_LABEL, 'DELETE');
  await pressButton('Delete my account');
};

test('deletion is not offered while the blockers load', async () => {
  device.api.delayMs = 9000;

  await openDeleteAccount();

  expect(screen.queryByLabelText(CONFIRMATION_LABEL)).not.toBeOnTheScreen();
});

test('deletion is not offered when the blockers cannot be loaded', async () => {
  device.api.refusals.set(
    'GET /deletion-blockers',
    new Refusal(500, 'server_error'),
  );

  await openDeleteAccount();

  expect(screen.queryByLabelText(CONFIRMATION_LABEL)).not.toBeOnTheScreen();
});

test('a booking blocker offers a call to its spa', async () => {
  await openDeleteAccount([BOOKING_BLOCKER]);

  await pressButton('Call the spa, Lotus House Spa');

  expect(device.services.dialer.dialedNumbers).toEqual([
    LOTUS_HOUSE.frontDeskPhoneNumber,
  ]);
});

test.each(['payment_pending', 'refund_pending'])(
  'a %s blocker links to support',
  async type => {
    await openDeleteAccount([{type, spa: null, bookingCount: 0}]);

    await pressControl('link', 'Contact support');

    expect(device.services.browser.openedUrls).toEqual([
      expect.stringMatching(/\/support$/),
    ]);
  },
);

test('a refresh offers deletion once the blockers are settled', async () => {
  await openDeleteAccount([BOOKING_BLOCKER]);
  device.api.records.deletionBlockers = [];

  await pullToRefresh();

  expect(screen.getByLabelText(CONFIRMATION_LABEL)).toBeOnTheScreen();
});

test('an SOS blocker opens the SOS sheet', async () => {
  await openDeleteAccount([{type: 'active_sos', spa: null, bookingCount: 0}]);

  await pressButton('Open my SOS');

  expect(screen.getByRole('button', {name: 'Call 911'})).toBeOnTheScreen();
});

describe('without blockers', () => {
  beforeEach(() => openDeleteAccount());

  test.each(['DELET', 'DELETED'])(
    '"%s" leaves deletion disabled',
    async text => {
      await enterText(CONFIRMATION_LABEL, text);

      expect(getSubmitButton()).toBeDisabled();
    },
  );

  test('the confirmation ignores letter case and spaces', async () => {
    await enterText(CONFIRMATION_LABEL, ' Delete ');

    expect(getSubmitButton()).toBeEnabled();
  });

  test('a deletion is confirmed with a toast', async () => {
    await submitDeletion();

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  test('a deletion erases the access token', async () => {
    await submitDeletion();

    expect([...device.services.keystore.items.values()]).not.toContain(
      ACCESS_TOKEN,
    );
  });

  test('a deletion erases the cached profile', async () => {
    await submitDeletion();

    expect([...device.services.storage.items.values()].join()).not.toContain(
      'Asha',
    );
  });

  test('a booking assigned just before the deletion is listed', async () => {
    device.api.records.deletionBlockers = [BOOKING_BLOCKER];

    await submitDeletion();

    expect(screen.getByText('3 active or upcoming bookings')).toBeOnTheScreen();
  });

  test('a deletion without a connection shows the connection error', async () => {
    device.api.failureMode = 'offline';

    await submitDeletion();

    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
  });

  test('a failed deletion keeps the typed word', async () => {
    device.api.failureMode = 'offline';

    await submitDeletion();

    expect(screen.getByLabelText(CONFIRMATION_LABEL)).toHaveDisplayValue(
      'DELETE',
    );
  });
});
