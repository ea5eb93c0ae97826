import {fireEvent, screen} from '@testing-library/react-native';

import {buildReview} from '../../../dev/api/buildReview';
import {
  launchSignedInApp,
  pressButton,
  pressControl,
  pullToRefresh,
  readStoredText,
  relaunchApp,
  setAppState,
  settleApp,
} from '../../../dev/testing/app';

const buildReviews = (letters: string) =>
  [...letters].map(letter => buildReview({comment: `Comment ${letter}`}));

const getComments = () => screen.getAllByText(/^Comment /);

const getListedLetters = () =>
  getComments()
    .map(({props}) => props.children.at(-1))
    .join('');

const scrollToEnd = async () => {
  await fireEvent(getComments()[0], 'endReached');
  await settleApp();
};

let device;

// A page of the in-memory API has three reviews.
beforeEach(async () => {
  device = await launchSignedInApp({reviews: buildReviews('ABCDEFGH')});
  await pressControl('tab', 'Reviews');
});

test('the end of the list loads the next page', async () => {
  await scrollToEnd();

  expect(getListedLetters()).toBe('ABCDEF');
});

test('a skeleton is shown while the next page loads', async () => {
  device.api.delayMs = 9000;

  await scrollToEnd();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed page can be retried', async () => {
  device.api.failureMode = 'offline';
  await scrollToEnd();
  device.api.failureMode = 'none';

  await pressButton('Show older reviews');

  expect(getListedLetters()).toBe('ABCDEF');
});

test('paging continues from a rehydrated page', async () => {
  device.api.failureMode = 'offline';
  await relaunchApp(device);
  await pressControl('tab', 'Reviews');
  device.api.failureMode = 'none';

  await pressButton('Show older reviews');

  expect(getListedLetters()).toBe('ABCDEF');
});

describe('with two pages loaded', () => {
  beforeEach(scrollToEnd);

  test('only the first page is stored', async () => {
    const storedText = await readStoredText(device.services);

    expect(storedText.match(/(?<=Comment )\w/g)).toEqual(['A', 'B', 'C']);
  });

  test('a refetch sends one request', async () => {
    const previousCount = device.api.getRequests('GET /reviews').length;

    await setAppState('active');

    expect(device.api.getRequests('GET /reviews')).toHaveLength(
      previousCount + 1,
    );
  });

  test('a refetch adds a new review and keeps the loaded ones', async () => {
    device.api.records.reviews.unshift(...buildReviews('Z'));

    await pullToRefresh();

    expect(getListedLetters()).toBe('ZABCDEF');
  });

  test('paging continues after a refetch', async () => {
    device.api.records.reviews.unshift(...buildReviews('Z'));
    await setAppState('active');

    await scrollToEnd();

    expect(getListedLetters()).toBe('ZABCDEFGH');
  });

  test('more than a page of new reviews leaves no gap in the list', async () => {
    device.api.records.reviews.unshift(...buildReviews('WXYZ'));
    await setAppState('active');

    await scrollToEnd();

    expect(getListedLetters()).toBe('WXYZAB');
  });

  test('a failed refetch keeps the loaded reviews', async () => {
    device.api.failureMode = 'serverError';

    await pullToRefresh();

    expect(getListedLetters()).toBe('ABCDEF');
  });
});
