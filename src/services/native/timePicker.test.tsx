import {fireEvent, render, screen} from '@testing-library/react-native';

import {androidTimePicker, iosTimePicker} from './timePicker';

const mockOpenDialog = jest.fn();

// Jest resolves the library's iOS files. These mocks add its Android code over a fake native module.
jest.mock(
  '@react-native-community/datetimepicker/src/DateTimePickerAndroid',
  () =>
    jest.requireActual(
      '@react-native-community/datetimepicker/src/DateTimePickerAndroid.android',
    ),
);
jest.mock('@react-native-community/datetimepicker/src/androidUtils', () => ({
  getOpenPicker: () => mockOpenDialog,
  validateAndroidProps: jest.fn(),
}));

const OPTIONS = {
  label: 'From',
  minuteOfDay: 150,
  stepMin: 15,
  uses24HourClock: true,
  onChange: jest.fn(),
};
const INITIAL_TIME = Date.parse('2000-01-01T02:30Z');
const PICKED_TIME = Date.parse('2000-01-01T23:45Z');

describe('the iOS wheels', () => {
  const renderWheels = async () => {
    await render(<iosTimePicker.Wheels {...OPTIONS} />);
    return screen.getByLabelText('From');
  };

  test('show the time in UTC, which has no daylight saving', async () => {
    const wheels = await renderWheels();

    expect(wheels.props).toMatchObject({
      date: INITIAL_TIME,
      timeZoneName: 'UTC',
    });
  });

  test('turn in the given steps', async () => {
    expect(await renderWheels()).toHaveProp('minuteInterval', 15);
  });

  test('report the picked minute of the day', async () => {
    await fireEvent(await renderWheels(), 'change', {
      nativeEvent: {timestamp: PICKED_TIME},
    });

    expect(OPTIONS.onChange).toHaveBeenCalledWith(1425);
  });
});

describe('the Android dialog', () => {
  const openDialog = async () => {
    androidTimePicker.openDialog(OPTIONS);
    await jest.advanceTimersByTimeAsync(0);
  };

  beforeEach(() => {
    mockOpenDialog.mockResolvedValue({
      action: 'timeSetAction',
      timestamp: PICKED_TIME,
    });
  });

  test('shows the time in UTC, which has no daylight saving', async () => {
    await openDialog();

    expect(mockOpenDialog).toHaveBeenCalledWith(
      expect.objectContaining({value: INITIAL_TIME, timeZoneName: 'UTC'}),
    );
  });

  test("uses the device's clock format", async () => {
    await openDialog();

    expect(mockOpenDialog).toHaveBeenCalledWith(
      expect.objectContaining({is24Hour: true}),
    );
  });

  test('reports the confirmed minute of the day', async () => {
    await openDialog();

    expect(OPTIONS.onChange).toHaveBeenCalledWith(1425);
  });

  test('reports nothing when cancelled', async () => {
    mockOpenDialog.mockResolvedValue({action: 'dismissedAction'});

    await openDialog();

    expect(OPTIONS.onChange).not.toHaveBeenCalled();
  });

  test('reports nothing when it cannot open', async () => {
    mockOpenDialog.mockRejectedValue(new Error('E_NO_ACTIVITY'));

    await openDialog();

    expect(OPTIONS.onChange).not.toHaveBeenCalled();
  });
});
