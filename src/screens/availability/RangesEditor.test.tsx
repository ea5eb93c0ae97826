import {fireEvent, screen} from '@testing-library/react-native';

import {advanceTime, pressButton} from '../../../dev/testing/app';
import {
  buildWeek,
  launchWithWeek,
  pickTime,
  pressDayToggle,
} from '../../../dev/testing/availability';
import {TRANSITION_DURATION_MS} from '../../theme';

const submitRange = async () => {
  await pressButton('Done');
  await advanceTime(TRANSITION_DURATION_MS);
};

const getChips = () =>
  screen.getAllByRole('button', {name: /^Edit .* on Monday/});

describe('a new range', () => {
  test('starts where the last one ends', async () => {
    await launchWithWeek(['09:00-13:00']);

    await pressButton('Add hours on Monday');
    await submitRange();

    expect(getChips()[1]).toHaveTextContent('1–2 PM');
  });

  test('is listed in order of start time', async () => {
    const device = await launchWithWeek(['09:00-13:00']);

    await pressButton('Add hours on Monday');
    await pickTime(device, 'From', '06:00');
    await pickTime(device, 'Until', '07:15');
    await submitRange();

    expect(getChips()[0]).toHaveTextContent('6–7:15 AM');
  });

  test('is added once after a double tap on Done', async () => {
    await launchWithWeek(['09:00-13:00']);
    await pressButton('Add hours on Monday');
    const doneButton = screen.getByRole('button', {name: 'Done'});

    await fireEvent.press(doneButton);
    await fireEvent.press(doneButton);

    expect(getChips()).toHaveLength(2);
  });

  test('is refused with the limit when the day has 12', async () => {
    await launchWithWeek(
      Array.from(
        {length: 12},
        (_, index) => `${10 + index}:00-${10 + index}:30`,
      ),
    );

    await pressButton('Add hours on Monday');

    expect(screen.getByText(/A day can have up to 12/)).toBeOnTheScreen();
  });
});

describe('an edited range', () => {
  const pickEndTime = async clockTime => {
    const device = await launchWithWeek(['09:00-13:00']);
    await pressButton('Edit 9 AM–1 PM on Monday');
    await pickTime(device, 'Until', clockTime);
    return device;
  };

  test('can end at midnight', async () => {
    await pickEndTime('00:00');

    await submitRange();

    expect(getChips()[0]).toHaveTextContent('9 AM–midnight');
  });

  test('opens the picker at 00:00 when it ends at midnight', async () => {
    const {services} = await pickEndTime('00:00');

    await pressButton('Until midnight');

    expect(services.timePicker.dialogOptions.minuteOfDay).toBe(0);
  });

  test('explains an end before the start', async () => {
    await pickEndTime('08:00');

    expect(
      screen.getByText('Choose an end time after 9 AM.'),
    ).toBeOnTheScreen();
  });

  test('cannot be submitted while it is empty', async () => {
    await pickEndTime('09:00');

    expect(screen.getByRole('button', {name: 'Done'})).toBeDisabled();
  });

  test('is unchanged when the sheet is closed', async () => {
    await pickEndTime('15:00');

    await pressButton('Close');
    await advanceTime(TRANSITION_DURATION_MS);

    expect(getChips()[0]).toHaveTextContent('9 AM–1 PM');
  });
});

describe('an overlap', () => {
  let device;

  beforeEach(async () => {
    device = await launchWithWeek(['09:00-13:00']);
    await pressButton('Add hours on Monday');
    await pickTime(device, 'From', '12:00');
    await submitRange();
  });

  test('is named on its day', () => {
    expect(
      screen.getByText('These times overlap from 12 to 1 PM.'),
    ).toBeOnTheScreen();
  });

  test('clears when one of its ranges is deleted', async () => {
    await pressButton('Delete 12–2 PM on Monday');

    expect(screen.queryByText(/These times overlap/)).not.toBeOnTheScreen();
  });

  test('is not sent to the server', async () => {
    await pressButton('Save');

    expect(device.api.getRequests('PUT /availability')).toEqual([]);
  });

  test('makes Save name the day to fix', async () => {
    await pressButton('Save');

    expect(
      screen.getByText('Fix the overlap on Monday to save.'),
    ).toBeOnTheScreen();
  });

  test('does not block a save once its day is off', async () => {
    await pressDayToggle('Monday');

    await pressButton('Save');

    expect(device.api.records.availabilityDays).toEqual(buildWeek());
  });
});
