import {minutesInDay} from 'date-fns/constants';

import {
  buildBooking,
  buildMembership,
  buildTherapist,
  LOTUS_HOUSE,
  OAK_AND_EMBER,
} from '../../../dev/api/builders';
import {buildSosAlert} from '../../../dev/api/routes/sos';
import {buildSampleReview} from '../../../dev/standIn/sampleRecords';
import {
  advanceTime,
  launchSignedInApp,
  setAppState,
} from '../../../dev/testing/app';
import {emitMessages} from '../../../dev/testing/liveUpdates';

const BOOKING_ID = 'booking-1';
const BOOKING_URL = 'vetiver://bookings/booking-1';

let api;
let services;

const launchWithRecords = async (records = {}) => {
  ({api, services} = await launchSignedInApp({
    bookings: [buildBooking({id: BOOKING_ID})],
    ...records,
  }));
};

/** Emits an event and returns the most recent notification. */
const emitEvent = async (type, id = BOOKING_ID) => {
  await emitMessages(services, {type, id});
  await advanceTime(1000);
  return services.notifications.displayed.at(-1);
};

test.each([
  ['booking_assigned', 'New booking'],
  ['booking_cancelled', 'Booking cancelled'],
])('%s names the service, day and time only', async (type, title) => {
  await launchWithRecords();

  expect(await emitEvent(type)).toMatchObject({
    title,
    body: expect.stringMatching(
      /^Swedish massage · Fri, Jan 8, 2:10–3:10\sPM$/,
    ),
    url: BOOKING_URL,
  });
});

test('a booking that moves beyond the schedule is shown with its new date', async () => {
  await launchWithRecords();
  api.records.bookings = [
    buildBooking({id: BOOKING_ID, startsInMin: 30 * minutesInDay}),
  ];

  expect((await emitEvent('booking_moved')).body).toContain('Sun, Feb 7');
});

test('an unassigned booking is described from the cache', async () => {
  await launchWithRecords();
  api.records.bookings = [];

  expect(await emitEvent('booking_unassigned')).toMatchObject({
    body: expect.stringContaining('Swedish massage'),
    url: 'vetiver://bookings',
  });
});

test('with several spas, a booking names its spa', async () => {
  await launchWithRecords({
    memberships: [buildMembership(), buildMembership({spa: OAK_AND_EMBER})],
  });

  expect((await emitEvent('booking_assigned')).body).toContain(
    'Lotus House Spa',
  );
});

test('a booking that cannot be loaded is still announced', async () => {
  await launchWithRecords();
  api.failureMode = 'serverError';

  expect((await emitEvent('booking_moved')).body).toBe(
    'Open Vetiver to see what changed.',
  );
});

test.each(['membership_approved', 'membership_rejected', 'membership_removed'])(
  '%s names the spa',
  async type => {
    await launchWithRecords();

    const {body} = await emitEvent(type, api.records.memberships[0].id);

    expect(body).toContain('Lotus House Spa');
  },
);

test.each([
  'sos_updated',
  'booking_checked_in',
  'booking_updated',
  'subscribed',
])('%s shows no notification', async type => {
  await launchWithRecords();

  expect(await emitEvent(type)).toBeUndefined();
});

test('a notification is silent during an SOS', async () => {
  await launchWithRecords({
    therapist: buildTherapist({activeSosId: 'sos-1'}),
    sosAlerts: [buildSosAlert({id: 'sos-1', spaId: LOTUS_HOUSE.id})],
  });

  expect((await emitEvent('booking_assigned')).isSilent).toBe(true);
});

test('a review names its rating and service only', async () => {
  const review = buildSampleReview(new Date(), 0);
  await launchWithRecords({reviews: [review]});

  expect((await emitEvent('review_received', review.id)).body).toBe(
    '5 stars for Swedish massage',
  );
});

test('the end of the session clears the notifications', async () => {
  await launchWithRecords();
  await emitEvent('booking_assigned');
  api.failureMode = 'unauthorized';

  await setAppState('active');

  expect(services.notifications.displayed).toEqual([]);
});

describe('a burst of 50 assignments on a slow connection', () => {
  beforeEach(async () => {
    await launchWithRecords();
    api.delayMs = 700;
    for (let index = 0; index < 50; index++) {
      const booking = buildBooking({startsInMin: 30 * minutesInDay});
      api.records.bookings.push(booking);
      await emitMessages(services, {type: 'booking_assigned', id: booking.id});
    }
    await advanceTime(3000);
  });

  test('makes one sound', () => {
    expect(services.notifications.soundCount).toBe(1);
  });

  test('describes three bookings', () => {
    expect(
      services.notifications.displayed.filter(({body}) =>
        body.includes('Swedish massage'),
      ),
    ).toHaveLength(3);
  });

  test('counts the other bookings in a summary', () => {
    expect(services.notifications.displayed.at(-1).title).toBe(
      '47 more updates',
    );
  });

  test('does not silence an event ten seconds later', async () => {
    await advanceTime(10_000);

    await emitEvent('booking_cancelled');

    expect(services.notifications.soundCount).toBe(2);
  });
});
