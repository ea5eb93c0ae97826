import {screen} from '@testing-library/react-native';

import {buildActivityEntry} from '../../../dev/api/buildActivityEntry';
import {buildBooking} from '../../../dev/api/builders';
import {Refusal} from '../../../dev/api/route';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  pressButton,
  relaunchApp,
} from '../../../dev/testing/app';

const openActivity = async (entryOptions, records = {}) => {
  const activityEntries = entryOptions.map(buildActivityEntry);
  const device = await launchSignedInApp({activityEntries, ...records});
  await pressButton(/^Activity/);
  return device;
};

const REVIEW = {type: 'review_received', rating: 4};
const MOVE = {
  type: 'booking_moved',
  recordId: 'booking-1',
  previousStartAt: '2027-01-08T22:00:00Z',
  startAt: '2027-01-09T16:30:00Z',
};
// A page of the in-memory API has three entries.
const TWO_PAGES = [...'ABCD'].map(letter => ({spaName: `Spa ${letter}`}));

test('a move shows the new and the old time', async () => {
  await openActivity([MOVE]);

  expect(screen.getByText('Now Sat, Jan 9, 10:30 AM')).toBeOnTheScreen();
  expect(screen.getByText('Was Fri, Jan 8, 4:00 PM')).toBeOnTheScreen();
});

test('a review shows its rating', async () => {
  await openActivity([REVIEW]);

  expect(screen.getByLabelText('4 out of 5 stars')).toBeOnTheScreen();
});

test('an entry of an unknown type is not listed', async () => {
  await openActivity([
    {type: 'future_type', spaName: 'Spa A'},
    {spaName: 'Spa B'},
  ]);

  expect(screen.getByText(/^Spa \w$/)).toHaveTextContent('Spa B');
});

test('a booking entry opens the booking', async () => {
  await openActivity([MOVE], {bookings: [buildBooking({id: MOVE.recordId})]});

  await pressButton(/Booking moved/);

  expect(screen.getByRole('heading', {name: 'Maya Reyes'})).toBeOnTheScreen();
});

test('a review entry opens Reviews', async () => {
  await openActivity([REVIEW]);

  await pressButton(/New review/);

  expect(screen.getByRole('tab', {name: 'Reviews'})).toBeSelected();
});

test('a membership entry opens My spas', async () => {
  await openActivity([{type: 'membership_removed'}], {memberships: []});

  await pressButton(/Membership ended/);

  expect(screen.getByRole('heading', {name: 'My spas'})).toBeOnTheScreen();
});

test("an unapproved therapist's review entry is not a button", async () => {
  await openActivity([REVIEW], {memberships: []});

  expect(screen.getByText('New review')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /New review/})).toBeNull();
});

test('a therapist without activity sees the empty state', async () => {
  await openActivity([]);

  expect(screen.getByText('Nothing here yet')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const device = await createSignedInDevice({
    activityEntries: [buildActivityEntry()],
  });
  device.api.refusals.set('GET /activity', new Refusal(500, 'server_error'));
  await launchApp(device);
  await pressButton('Activity');
  device.api.refusals.clear();

  await pressButton('Retry');

  expect(screen.getByText('Request approved')).toBeOnTheScreen();
});

test('the footer loads the next page', async () => {
  await openActivity(TWO_PAGES);

  await pressButton('Show older activity');

  expect(screen.getByText('Spa D')).toBeOnTheScreen();
});

test('a launch without a connection shows the first page', async () => {
  const device = await openActivity(TWO_PAGES);
  await pressButton('Show older activity');
  device.api.failureMode = 'offline';

  await relaunchApp(device);
  await pressButton('Activity');

  expect(screen.getAllByText(/^Spa \w$/)).toHaveLength(3);
});
