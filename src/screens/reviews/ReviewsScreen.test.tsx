import {screen} from '@testing-library/react-native';

import {buildReview} from '../../../dev/api/buildReview';
import {Refusal} from '../../../dev/api/route';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  pressButton,
  pressControl,
  relaunchApp,
  shiftClock,
} from '../../../dev/testing/app';

const openReviews = async reviews => {
  const device = await launchSignedInApp({reviews});
  await pressControl('tab', 'Reviews');
  return device;
};

// The last review is on the second page.
const buildMixedReviews = () => [
  buildReview({rating: 5, comment: 'Wonderful.'}),
  buildReview({rating: 4, comment: 'Very calming.'}),
  buildReview({rating: 5}),
  buildReview({rating: 3, comment: 'A little rushed.'}),
];

test('the average is rounded to one decimal place', async () => {
  await openReviews(buildMixedReviews());

  expect(screen.getByLabelText('4.3 out of 5 stars')).toBeOnTheScreen();
});

test('the count includes reviews that are not loaded', async () => {
  await openReviews(buildMixedReviews());

  expect(screen.getByText('4 reviews')).toBeOnTheScreen();
});

test('the distribution counts each rating', async () => {
  await openReviews(buildMixedReviews());

  expect(screen.getByLabelText('2 reviews rated 5 out of 5')).toBeOnTheScreen();
});

test('a review without a comment says so', async () => {
  await openReviews([buildReview({comment: ''})]);

  expect(screen.getByText('Rated without a comment')).toBeOnTheScreen();
});

test("today's review becomes yesterday's after midnight", async () => {
  await openReviews([buildReview()]);

  await shiftClock(11 * 60 * 60_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('a therapist without reviews sees the empty state', async () => {
  await openReviews([]);

  expect(screen.getByText('No reviews yet')).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const device = await createSignedInDevice({reviews: buildMixedReviews()});
  device.api.refusals.set('GET /reviews', new Refusal(500, 'server_error'));
  await launchApp(device);
  await pressControl('tab', 'Reviews');
  device.api.refusals.clear();

  await pressButton('Retry');

  expect(screen.getByText('Wonderful.')).toBeOnTheScreen();
});

test('a filter hides the other ratings', async () => {
  await openReviews(buildMixedReviews());

  await pressControl('radio', '4 stars');

  expect(screen.queryByText('Wonderful.')).not.toBeOnTheScreen();
});

test('a filter finds reviews beyond the loaded pages', async () => {
  await openReviews(buildMixedReviews());

  await pressControl('radio', '3 stars');

  expect(screen.getByText('A little rushed.')).toBeOnTheScreen();
});

test('a filter shows cached matches before the server answers', async () => {
  const {api} = await openReviews(buildMixedReviews());
  api.delayMs = 9000;

  await pressControl('radio', '4 stars');

  expect(screen.getByText('Very calming.')).toBeOnTheScreen();
});

test('a filter without matches leads back to all reviews', async () => {
  await openReviews(buildMixedReviews());
  await pressControl('radio', '1 star');

  await pressButton('Show all reviews');

  expect(screen.getByText('Wonderful.')).toBeOnTheScreen();
});

describe('after a launch without a connection', () => {
  beforeEach(async () => {
    const device = await launchSignedInApp({reviews: buildMixedReviews()});
    device.api.failureMode = 'offline';
    await relaunchApp(device);
    await pressControl('tab', 'Reviews');
  });

  test('the cached reviews are shown', () => {
    expect(screen.getByText('Wonderful.')).toBeOnTheScreen();
  });

  test('the banner gives the time of the last update', () => {
    expect(screen.getByText(/^Offline · last updated 2:00/)).toBeOnTheScreen();
  });

  test('a filter shows its cached matches', async () => {
    await pressControl('radio', '4 stars');

    expect(screen.getByText('Very calming.')).toBeOnTheScreen();
  });

  test('a filter whose matches are not cached shows the connection error', async () => {
    await pressControl('radio', '3 stars');

    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
  });
});
