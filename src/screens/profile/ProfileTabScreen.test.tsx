import {screen} from '@testing-library/react-native';

import {buildTherapist} from '../../../dev/api/builders';
import {buildReview} from '../../../dev/api/buildReview';
import {Refusal} from '../../../dev/api/route';
import {
  createSignedInDevice,
  launchApp,
  launchSignedInApp,
  pressButton,
  pressControl,
  pullToRefresh,
  relaunchApp,
} from '../../../dev/testing/app';
import {version} from '../../../package.json';

const openProfile = async records => {
  const device = await launchSignedInApp(records);
  await pressControl('tab', 'Profile');
  return device;
};

test.each([
  [{bio: 'Quiet and unhurried.'}, 'Quiet and unhurried.'],
  [{experienceYears: 1}, '1 year'],
  [{experienceYears: 8}, '8 years'],
  [{specialties: ['Hot stone']}, 'Hot stone'],
])('the card shows %j', async (fields, expectedText) => {
  await openProfile({therapist: buildTherapist(fields)});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the card shows the average rating', async () => {
  await openProfile({
    reviews: [buildReview({rating: 5}), buildReview({rating: 4})],
  });

  expect(screen.getByLabelText('Rated 4.5 in 2 reviews')).toBeOnTheScreen();
});

test('the prompt of an empty profile opens the form', async () => {
  await openProfile();

  await pressButton('Complete your profile');

  expect(screen.getByLabelText('About you')).toBeOnTheScreen();
});

test('My spas shows the number of approved spas', async () => {
  await openProfile();

  expect(screen.getByRole('button', {name: 'My spas 1'})).toBeOnTheScreen();
});

test('reviews are not requested before approval', async () => {
  const {api} = await openProfile({memberships: []});

  expect(api.getRequests('GET /reviews')).toEqual([]);
});

test('the version matches package.json', async () => {
  await openProfile();

  expect(screen.getByText(`Vetiver ${version}`)).toBeOnTheScreen();
});

test('a pull refreshes the profile', async () => {
  const {api} = await openProfile();
  api.records.therapist = buildTherapist({bio: 'Quiet and unhurried.'});

  await pullToRefresh();

  expect(screen.getByText('Quiet and unhurried.')).toBeOnTheScreen();
});

test('a pull refreshes the rating', async () => {
  const {api} = await openProfile();
  api.records.reviews = [buildReview({rating: 4})];

  await pullToRefresh();

  expect(screen.getByLabelText('Rated 4.0 in 1 review')).toBeOnTheScreen();
});

test('the profile stays readable offline', async () => {
  const device = await openProfile();
  device.api.failureMode = 'offline';

  await relaunchApp(device);
  await pressControl('tab', 'Profile');

  expect(screen.getByRole('heading', {name: 'Asha Nair'})).toBeOnTheScreen();
});

test('a failed refresh shows when the profile was last updated', async () => {
  const {api} = await openProfile();
  api.failureMode = 'offline';

  await pullToRefresh();

  expect(screen.getByText(/Offline · last updated/)).toBeOnTheScreen();
});

test('Retry loads the profile after a failure', async () => {
  const device = await createSignedInDevice();
  device.api.refusals.set(
    'GET /therapists/me',
    new Refusal(500, 'server_error'),
  );
  await launchApp(device);
  await pressControl('tab', 'Profile');
  device.api.refusals.clear();

  await pressButton('Retry');

  expect(screen.getByRole('heading', {name: 'Asha Nair'})).toBeOnTheScreen();
});
