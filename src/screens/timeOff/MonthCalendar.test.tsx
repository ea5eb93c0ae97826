import {screen} from '@testing-library/react-native';

import {
  buildBooking,
  buildMembership,
  LOTUS_HOUSE,
} from '../../../dev/api/builders';
import {pressButton} from '../../../dev/testing/app';
import {
  buildOverride,
  launchTimeOff,
  launchTimeOffEditor,
  pressDate,
} from '../../../dev/testing/availability';

const getDay = name => screen.getByRole('checkbox', {name});

test.each([
  ['a later day extends the range', [15, 17], 'Fri, Jan 15 – Sun, Jan 17'],
  ['an earlier day starts a new range', [15, 12], 'Tue, Jan 12'],
  ['a third day starts a new range', [15, 17, 20], 'Wed, Jan 20'],
])('%s', async (_name, days, expected) => {
  await launchTimeOffEditor();

  for (const day of days) {
    await pressDate(`January ${day}`);
  }

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a range can end in the next month', async () => {
  await launchTimeOffEditor();
  await pressDate('January 30');

  await pressButton('Next month');
  await pressDate('February 2');

  expect(screen.getByText('4 days off')).toBeOnTheScreen();
});

test('today is the first day that can be selected', async () => {
  await launchTimeOffEditor();

  expect(getDay('Thursday, January 7')).toBeDisabled();
  expect(getDay('Today, Friday, January 8')).toBeEnabled();
});

test("today is the spa's date, not the device's", async () => {
  const spa = {...LOTUS_HOUSE, timezone: 'Asia/Tokyo'};

  await launchTimeOffEditor({memberships: [buildMembership({spa})]});

  expect(getDay('Today, Saturday, January 9')).toBeOnTheScreen();
});

test('a past month cannot be opened', async () => {
  await launchTimeOffEditor();

  expect(screen.getByRole('button', {name: 'Previous month'})).toBeDisabled();
});

test('a day of another override cannot be selected', async () => {
  await launchTimeOffEditor({
    availabilityOverrides: [buildOverride('2027-01-15')],
  });

  expect(getDay('Friday, January 15, already planned')).toBeDisabled();
});

describe("a day's booking count", () => {
  test('covers dates beyond the schedule', async () => {
    await launchTimeOffEditor({
      bookings: [buildBooking({startAt: '2027-02-19T16:00Z'})],
    });

    await pressButton('Next month');

    expect(getDay('Friday, February 19, 1 booking')).toBeOnTheScreen();
  });

  test('leaves out a cancelled booking', async () => {
    await launchTimeOffEditor({
      bookings: [
        buildBooking({startAt: '2027-01-15T16:00Z', status: 'cancelled'}),
      ],
    });

    expect(getDay('Friday, January 15')).toBeOnTheScreen();
  });

  test('comes from the cached schedule offline', async () => {
    const {api} = await launchTimeOff({
      bookings: [buildBooking({startAt: '2027-01-15T16:00Z'})],
    });
    api.failureMode = 'offline';

    await pressButton('Add time off');

    expect(getDay('Friday, January 15, 1 booking')).toBeOnTheScreen();
  });
});
