import {screen} from '@testing-library/react-native';

import {advanceTime, pressButton, pressControl} from '../../../dev/testing/app';
import {
  buildTwoSpaRecords,
  openWorkSummary,
} from '../../../dev/testing/workSummary';

test('a day outside the schedule lists its bookings', async () => {
  await openWorkSummary();

  await pressButton(/^Monday, January 4/);

  expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
});

test('a day in the cached schedule lists its bookings without a connection', async () => {
  const {api} = await openWorkSummary();
  api.failureMode = 'offline';

  await pressButton(/^Friday, January 8/);

  expect(screen.getByText('Maya Reyes')).toBeOnTheScreen();
});

test('a day that failed to load loads on Retry', async () => {
  const {api} = await openWorkSummary();
  api.failureMode = 'offline';
  await pressButton(/^Monday, January 4/);
  api.failureMode = 'none';

  await pressButton('Retry');

  expect(screen.getByText('Tom Becker')).toBeOnTheScreen();
});

test('a day without bookings says so', async () => {
  await openWorkSummary();

  await pressButton(/^Tuesday, January 5/);

  expect(screen.getByText('No bookings')).toBeOnTheScreen();
});

test("a day follows the summary's spa filter", async () => {
  await openWorkSummary(buildTwoSpaRecords());
  await pressButton('All spas, switch spa');
  await pressControl('radio', 'Oak & Ember');
  await advanceTime(1000);

  await pressButton(/^Monday, January 4/);

  expect(screen.getByRole('button', {name: /Completed/})).toHaveTextContent(
    /Elena Kovac/,
  );
});
