import {screen} from '@testing-library/react-native';

import {
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../../dev/testing/app';

jest.mock('../reviews/ReviewsScreen', () => ({
  ReviewsScreen: () => {
    throw new Error('Render failed.');
  },
}));

let services;

beforeEach(async () => {
  ({services} = await launchSignedInApp());
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressControl('tab', 'Reviews');
  consoleError.mockRestore();
});

test('a render error shows the recovery screen', () => {
  expect(
    screen.getByRole('heading', {name: 'Something went wrong'}),
  ).toBeOnTheScreen();
});

test('a render error is recorded', () => {
  expect(services.crashReporter.errors).toEqual([new Error('Render failed.')]);
});

test('the recovery screen still offers SOS', () => {
  expect(screen.getByRole('button', {name: 'SOS'})).toBeOnTheScreen();
});

test('"Try again" returns to Bookings, not to the failed screen', async () => {
  await pressButton('Try again');

  expect(screen.getByRole('tab', {name: 'Bookings'})).toBeSelected();
});
