import {screen} from '@testing-library/react-native';

import {
  buildBooking,
  buildMembership,
  OAK_AND_EMBER,
} from '../../../dev/api/builders';
import {Refusal} from '../../../dev/api/route';
import {launchSignedInApp, pressButton} from '../../../dev/testing/app';
import {
  openAvailabilityTab,
  openTimeOff,
  pressDate,
  pressDayToggle,
} from '../../../dev/testing/availability';

const editWeek = async () => {
  await openAvailabilityTab();
  await pressDayToggle('Monday');
};

const editTimeOff = async () => {
  await openTimeOff();
  await pressButton('Add time off');
  await pressDate('January 15');
};

describe.each([
  [
    'weekly hours',
    editWeek,
    'PUT /availability',
    'POST /availability/conflicts',
  ],
  [
    'time off',
    editTimeOff,
    'POST /availability/overrides',
    'POST /availability/overrides/conflicts',
  ],
])('saving %s over a booking', (_name, editHours, saveRoute, checkRoute) => {
  let api;

  beforeEach(async () => {
    ({api} = await launchSignedInApp({
      memberships: [buildMembership(), buildMembership({spa: OAK_AND_EMBER})],
      conflictingBookings: [
        buildBooking({spa: OAK_AND_EMBER, startAt: '2027-01-15T20:00Z'}),
      ],
    }));
    await editHours();
  });

  test('lists the booking', async () => {
    await pressButton('Save');

    expect(screen.getByText('Fri, Jan 15')).toBeOnTheScreen();
    expect(screen.getByText('2:00–3:00 PM')).toBeOnTheScreen();
    expect(screen.getByText('Swedish massage · Maya Reyes')).toBeOnTheScreen();
  });

  test("offers a call to that booking's spa only", async () => {
    await pressButton('Save');

    expect(screen.getByRole('button', {name: /^Call/})).toHaveAccessibleName(
      /Oak & Ember/,
    );
  });

  test('stores nothing after Go back', async () => {
    await pressButton('Save');

    await pressButton('Go back');

    expect(api.getRequests(saveRoute)).toEqual([]);
  });

  test('stores the change after Save anyway', async () => {
    await pressButton('Save');

    await pressButton('Save anyway');

    expect(api.getRequests(saveRoute)).toHaveLength(1);
  });

  test('stores nothing if the check fails', async () => {
    api.refusals.set(checkRoute, new Refusal(500, 'server_error'));

    await pressButton('Save');

    expect(api.getRequests(saveRoute)).toEqual([]);
  });
});
