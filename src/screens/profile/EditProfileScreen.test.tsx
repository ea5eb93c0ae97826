import {screen} from '@testing-library/react-native';

import {buildTherapist} from '../../../dev/api/builders';
import {Refusal} from '../../../dev/api/route';
import {
  enterText,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/app';

const BIO = 'Quiet and unhurried.';
const TWELVE_SPECIALTIES = [...'abcdefghijkl'].join(', ');

let api;

beforeEach(async () => {
  ({api} = await launchSignedInApp({
    therapist: buildTherapist({specialties: ['Thai']}),
  }));
  await pressControl('tab', 'Profile');
  await pressButton('Edit profile');
});

test('a save closes the form', async () => {
  await enterText('About you', BIO);

  await pressButton('Save');

  expect(screen.queryByLabelText('About you')).not.toBeOnTheScreen();
});

test('a saved change shows even when the refetch fails', async () => {
  api.refusals.set('GET /therapists/me', new Refusal(500, 'server_error'));
  await enterText('About you', BIO);

  await pressButton('Save');

  expect(screen.getByText(BIO)).toBeOnTheScreen();
});

test('Save is busy during the request', async () => {
  api.delayMs = 5000;

  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Save'})).toBeBusy();
});

test('a failed save is explained', async () => {
  api.failureMode = 'offline';

  await pressButton('Save');

  expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
});

test('a failed save keeps the input', async () => {
  api.failureMode = 'offline';
  await enterText('About you', BIO);

  await pressButton('Save');

  expect(screen.getByLabelText('About you')).toHaveDisplayValue(BIO);
});

test('the bio counter counts an emoji once', async () => {
  await enterText('About you', 'Hi 🌿');

  expect(screen.getByText('4 of 500')).toBeOnTheScreen();
});

describe.each([
  ['Your name', ' ', 'Enter your name.'],
  ['About you', 'a'.repeat(501), 'Keep this to 500 characters.'],
  ['Years of experience', '61', 'Enter a whole number from 0 to 60.'],
  ['Specialties', TWELVE_SPECIALTIES, 'You can list up to 12 specialties.'],
])('invalid text in "%s"', (label, text, expectedMessage) => {
  beforeEach(() => enterText(label, text));

  test('gets a message', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('is not sent', async () => {
    await pressButton('Save');

    expect(api.getRequests('PATCH /therapists/me')).toEqual([]);
  });
});

test('Add turns a comma-separated list into specialties', async () => {
  await enterText('Specialties', 'Reiki, Watsu');

  await pressButton('Add');

  expect(screen.getByText('3 of 12')).toBeOnTheScreen();
});

test('a suggestion replaces the text that matched it', async () => {
  await enterText('Specialties', 'shia');
  await pressButton('Add Shiatsu');

  await pressButton('Save');

  expect(api.records.therapist.specialties).toEqual(['Thai', 'Shiatsu']);
});

test('a specialty that was typed but not added is saved', async () => {
  await enterText('Specialties', 'Reiki');

  await pressButton('Save');

  expect(api.records.therapist.specialties).toEqual(['Thai', 'Reiki']);
});

test('a removed specialty is not saved', async () => {
  await pressButton('Remove Thai');

  await pressButton('Save');

  expect(api.records.therapist.specialties).toEqual([]);
});

test('removing a specialty clears the limit message', async () => {
  await enterText('Specialties', TWELVE_SPECIALTIES);

  await pressButton('Remove Thai');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('leaving with changes asks first', async () => {
  await enterText('About you', BIO);

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('leaving without changes does not ask', async () => {
  await pressButton('Back');

  expect(screen.queryByLabelText('About you')).not.toBeOnTheScreen();
});
