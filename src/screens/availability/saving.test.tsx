import {screen, userEvent, within} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {
  advanceTime,
  createSignedInDevice,
  launchApp,
  pressButton,
  pressControl,
  pullToRefresh,
  settleApp,
} from '../../../dev/testing/app';
import {
  buildWeek,
  delayWeekReads,
  launchWithWeek,
  openAvailabilityTab,
  pressDayToggle,
} from '../../../dev/testing/availability';

const DELAY_MS = 2000;

const getToggle = dayName =>
  screen.getByRole('switch', {name: `Available on ${dayName}`});

/** Monday is saved, and Tuesday is switched on in the draft. */
const launchWithDraft = async () => {
  const device = await launchWithWeek(['09:00-13:00']);
  await pressDayToggle('Tuesday');
  return device;
};

describe('a draft', () => {
  test('survives a refetch', async () => {
    const {api} = await launchWithDraft();
    api.records.availabilityDays = buildWeek(['14:00-18:00']);

    await pullToRefresh();

    expect(getToggle('Tuesday')).toBeChecked();
  });

  test('survives a visit to another tab', async () => {
    await launchWithDraft();

    await pressControl('tab', 'Bookings');
    await openAvailabilityTab();

    expect(getToggle('Tuesday')).toBeChecked();
  });

  test('survives a switch to Time off', async () => {
    await launchWithDraft();

    await pressControl('radio', 'Time off');
    await pressControl('radio', 'Weekly hours');

    expect(getToggle('Tuesday')).toBeChecked();
  });

  test('needs no save once its edit is reversed', async () => {
    await launchWithDraft();

    await pressDayToggle('Tuesday');

    expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
  });

  test('is discarded after a confirmation', async () => {
    await launchWithDraft();
    await pressButton('Discard');
    const dialog = within(screen.getByLabelText('Discard your changes?'));

    await userEvent.press(dialog.getByRole('button', {name: 'Discard'}));

    expect(getToggle('Tuesday')).not.toBeChecked();
  });

  test('stays when the confirmation is declined', async () => {
    await launchWithDraft();

    await pressButton('Discard');
    await pressButton('Keep editing');

    expect(getToggle('Tuesday')).toBeChecked();
  });
});

describe('a save', () => {
  test('sends no ranges for a day off', async () => {
    const {api} = await launchWithDraft();
    await pressDayToggle('Monday');

    await pressButton('Save');

    expect(api.records.availabilityDays).toEqual(
      buildWeek([], ['09:00-17:00']),
    );
  });

  test('is confirmed', async () => {
    await launchWithDraft();

    await pressButton('Save');

    expect(screen.getByText('Your hours are saved')).toBeOnTheScreen();
  });

  test('leaves no unsaved changes', async () => {
    await launchWithDraft();

    await pressButton('Save');

    expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
  });

  test.each([
    ['a new edit', 'Monday'],
    ['a return to the old week', 'Tuesday'],
  ])('keeps %s made during the request', async (_name, dayName) => {
    const {api} = await launchWithDraft();
    api.delayMs = DELAY_MS;
    await pressButton('Save');

    await pressDayToggle(dayName);
    await advanceTime(3 * DELAY_MS);

    expect(getToggle(dayName)).not.toBeChecked();
  });

  test('stays on screen when the refetch after it fails', async () => {
    const {api} = await launchWithDraft();
    api.refusals.set('GET /availability', new Refusal(500, 'server_error'));

    await pressButton('Save');

    expect(getToggle('Tuesday')).toBeChecked();
  });

  test('stays on screen when an older refetch answers late', async () => {
    const device = await createSignedInDevice();
    delayWeekReads(device, DELAY_MS);
    await launchApp(device);
    await openAvailabilityTab();
    await advanceTime(DELAY_MS);
    await pressDayToggle('Tuesday');
    await pullToRefresh();

    await pressButton('Save');
    await advanceTime(DELAY_MS);
    await settleApp();

    expect(getToggle('Tuesday')).toBeChecked();
  });
});

describe('a save without a connection', () => {
  beforeEach(async () => {
    const {api} = await launchWithDraft();
    api.failureMode = 'offline';
    await pressButton('Save');
  });

  test('shows the connection error', () => {
    expect(screen.getByText('No connection – try again')).toBeOnTheScreen();
  });

  test('keeps the draft', () => {
    expect(getToggle('Tuesday')).toBeChecked();
  });
});
