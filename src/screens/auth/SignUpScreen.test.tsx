import {screen} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {
  enterText,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/app';

let api;

beforeEach(async () => {
  ({api} = await launchSignedInApp({therapist: null, memberships: []}));
  await enterText('Your name', 'Asha Nair');
  await pressControl('checkbox', 'I am 18 or older');
  await pressControl('checkbox', 'I accept the therapist terms');
});

test('a complete form leads to Join spa', async () => {
  await pressButton('Submit');

  expect(screen.getByText('Find your spa')).toBeOnTheScreen();
});

test('Submit is disabled without the 18+ box', async () => {
  await pressControl('checkbox', 'I am 18 or older');

  expect(screen.getByRole('button', {name: 'Submit'})).toBeDisabled();
});

test('the terms must be accepted', async () => {
  await pressControl('checkbox', 'I accept the therapist terms');

  await pressButton('Submit');

  expect(screen.getByText('Accept the terms to continue.')).toBeOnTheScreen();
});

test.each([
  ['  ', 'Enter your name.'],
  ['a'.repeat(81), 'Keep your name to 80 characters.'],
])('the name "%s" is refused', async (name, expectedMessage) => {
  await enterText('Your name', name);

  await pressButton('Submit');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a failure is explained', async () => {
  api.failureMode = 'offline';

  await pressButton('Submit');

  expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
});

test('a profile from an attempt whose response was lost counts as success', async () => {
  api.refusals.set('POST /therapists', new Refusal(409, 'profile_exists'));

  await pressButton('Submit');

  expect(screen.getByText('Find your spa')).toBeOnTheScreen();
});
