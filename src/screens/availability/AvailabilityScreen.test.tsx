import {screen} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {
  createSignedInDevice,
  launchApp,
  pressButton,
  pressControl,
  pullToRefresh,
  relaunchApp,
} from '../../../dev/testing/app';
import {
  buildWeek,
  delayWeekReads,
  launchWithWeek,
  openAvailabilityTab,
  pressDayToggle,
} from '../../../dev/testing/availability';

describe('the week', () => {
  test('shows a skeleton during the first load', async () => {
    const device = await createSignedInDevice();
    delayWeekReads(device, 5000);
    await launchApp(device);

    await openAvailabilityTab();

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  test('can be retried after a failed first load', async () => {
    const device = await createSignedInDevice();
    device.api.refusals.set(
      'GET /availability',
      new Refusal(500, 'server_error'),
    );
    await launchApp(device);
    await openAvailabilityTab();
    device.api.refusals.clear();

    await pressButton('Retry');

    expect(screen.getAllByRole('switch')).toHaveLength(7);
  });

  test('shows its cached copy offline', async () => {
    const device = await launchWithWeek(['09:00-13:00']);
    device.api.failureMode = 'offline';

    await relaunchApp(device);
    await openAvailabilityTab();

    expect(screen.getByText('9 AM–1 PM')).toBeOnTheScreen();
    expect(screen.getByText(/Offline · last updated/)).toBeOnTheScreen();
  });

  test('refreshes on a pull', async () => {
    const {api} = await launchWithWeek();
    api.records.availabilityDays = buildWeek(['14:00-18:00']);

    await pullToRefresh();

    expect(screen.getByText('2–6 PM')).toBeOnTheScreen();
  });

  test('shows its total', async () => {
    await launchWithWeek(['09:00-13:00', '14:00-18:00'], ['22:30-24:00']);

    expect(screen.getByText('9 h 30 min a week')).toBeOnTheScreen();
  });

  test('offers Monday to Friday when every day is off', async () => {
    await launchWithWeek();

    await pressButton('Start with weekdays');

    expect(screen.getAllByText('9 AM–5 PM')).toHaveLength(5);
  });
});

describe('a day', () => {
  test('gets default hours when first switched on', async () => {
    await launchWithWeek();

    await pressDayToggle('Sunday');

    expect(screen.getByLabelText('Edit 9 AM–5 PM on Sunday')).toBeOnTheScreen();
  });

  test('regains its ranges when switched off and on', async () => {
    await launchWithWeek(['14:00-18:00']);

    await pressDayToggle('Monday');
    await pressDayToggle('Monday');

    expect(screen.getByText('2–6 PM')).toBeOnTheScreen();
  });

  test('leaves the total when switched off', async () => {
    await launchWithWeek(['14:00-18:00'], ['09:00-10:00']);

    await pressDayToggle('Monday');

    expect(screen.getByText('1 h a week')).toBeOnTheScreen();
  });

  test('switches off when its last range is deleted', async () => {
    await launchWithWeek(['14:00-18:00']);

    await pressButton('Delete 2–6 PM on Monday');

    expect(
      screen.getByRole('switch', {name: 'Available on Monday'}),
    ).not.toBeChecked();
  });
});

describe('copying a day', () => {
  beforeEach(async () => {
    await launchWithWeek(['14:00-18:00'], ['09:00-10:00']);
    await pressButton('Copy Monday to other days');
  });

  test('needs a chosen day', () => {
    expect(screen.getByRole('button', {name: 'Copy'})).toBeDisabled();
  });

  test('replaces the hours of a chosen day', async () => {
    await pressControl('checkbox', 'Tuesday');
    await pressButton('Copy to 1 day');

    expect(screen.getByLabelText(/^Edit .* on Tuesday/)).toHaveTextContent(
      '2–6 PM',
    );
  });

  test('can fill the whole week', async () => {
    await pressControl('checkbox', 'All days');
    await pressButton('Copy to 6 days');

    expect(screen.getAllByLabelText(/^Edit 2–6 PM/)).toHaveLength(7);
  });
});
