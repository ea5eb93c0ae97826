import {screen} from '@testing-library/react-native';

import {Refusal} from '../../../dev/api/route';
import {pressButton, pressControl} from '../../../dev/testing/app';
import {
  buildOverride,
  buildWeek,
  launchTimeOff,
  launchTimeOffEditor,
  parseRange,
  pickTime,
  pressDate,
} from '../../../dev/testing/availability';

const SERVER_ERROR = new Refusal(500, 'server_error');

const getSaveButton = () => screen.getByRole('button', {name: 'Save'});

let device;

describe('a new day off', () => {
  beforeEach(async () => {
    device = await launchTimeOffEditor();
    await pressDate('January 15');
  });

  test('is saved without hours', async () => {
    await pressButton('Save');

    expect(device.api.records.availabilityOverrides).toMatchObject([
      {startDate: '2027-01-15', endDate: '2027-01-15', ranges: []},
    ]);
  });

  test('is confirmed', async () => {
    await pressButton('Save');

    expect(screen.getByText('Your time off is saved')).toBeOnTheScreen();
  });

  test('is listed even if the refetch fails', async () => {
    device.api.refusals.set('GET /availability/overrides', SERVER_ERROR);

    await pressButton('Save');

    expect(screen.getByRole('button', {name: /Jan 15/})).toBeOnTheScreen();
  });

  test('keeps Save busy during the request', async () => {
    device.api.delayMs = 2000;

    await pressButton('Save');

    expect(getSaveButton()).toBeBusy();
  });

  test('stays selected after a failed save', async () => {
    device.api.refusals.set('POST /availability/overrides', SERVER_ERROR);

    await pressButton('Save');

    expect(screen.getByRole('checkbox', {name: /January 15/})).toBeChecked();
  });

  test('is not discarded without a confirmation', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('Save needs a date', async () => {
  await launchTimeOffEditor();

  expect(getSaveButton()).toBeDisabled();
});

test('a range around another override cannot be saved', async () => {
  await launchTimeOffEditor({
    availabilityOverrides: [buildOverride('2027-01-15')],
  });

  await pressDate('January 14');
  await pressDate('January 16');

  expect(screen.getByRole('alert')).toHaveTextContent(/already have time off/);
  expect(getSaveButton()).toBeDisabled();
});

describe('different hours', () => {
  beforeEach(async () => {
    device = await launchTimeOffEditor({
      availabilityDays: buildWeek(['14:00-18:00']),
    });
    await pressControl('radio', 'Different hours');
    await pressDate('January 11');
  });

  test("start as that weekday's hours", () => {
    expect(screen.getByText('Available 2–6 PM')).toBeOnTheScreen();
  });

  test('are saved for the last selected date only', async () => {
    await pressButton(/^Edit 2–6.PM/);
    await pickTime(device, 'Until', '16:00');
    await pressButton('Done');

    await pressDate('January 13');
    await pressButton('Save');

    expect(device.api.records.availabilityOverrides).toMatchObject([
      {
        startDate: '2027-01-13',
        endDate: '2027-01-13',
        ranges: [parseRange('14:00-16:00')],
      },
    ]);
  });

  test('cannot be saved without a range', async () => {
    await pressButton(/^Delete 2–6.PM/);

    expect(getSaveButton()).toBeDisabled();
  });

  test('cannot be saved with an overlap', async () => {
    await pressButton('Add hours on Monday, January 11');
    await pickTime(device, 'From', '17:00');
    await pressButton('Done');

    expect(getSaveButton()).toBeDisabled();
  });
});

describe('saved time off', () => {
  beforeEach(async () => {
    device = await launchTimeOff({
      availabilityOverrides: [buildOverride('2027-03-05')],
    });
    await pressButton(/Mar 5/);
  });

  test('opens on its month', () => {
    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });

  test('closes without a confirmation if unchanged', async () => {
    await pressButton('Back');

    expect(screen.getByText('Add time off')).toBeOnTheScreen();
  });

  test('is replaced by an edit', async () => {
    await pressDate('March 8');
    await pressButton('Save');

    expect(device.api.records.availabilityOverrides).toEqual([
      buildOverride('2027-03-05', '2027-03-08'),
    ]);
  });

  test('is named in the conflict check of an edit', async () => {
    await pressDate('March 8');
    await pressButton('Save');

    expect(
      device.api.getRequests('POST /availability/overrides/conflicts'),
    ).toMatchObject([{body: {replacedId: 'override-2027-03-05'}}]);
  });

  test('leaves the list on removal, even if the refetch fails', async () => {
    device.api.refusals.set('GET /availability/overrides', SERVER_ERROR);

    await pressButton('Remove this time off');
    await pressButton('Remove');

    expect(screen.getByText('No time off planned')).toBeOnTheScreen();
  });

  test('stays open after a failed removal', async () => {
    device.api.failureMode = 'offline';

    await pressButton('Remove this time off');
    await pressButton('Remove');

    expect(screen.getByText('March 2027')).toBeOnTheScreen();
  });
});
