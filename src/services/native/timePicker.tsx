import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {minutesInHour} from 'date-fns/constants';
import {Platform} from 'react-native';

import type {
  DialogTimePicker,
  InlineTimePicker,
  TimePicker,
  TimePickerOptions,
} from '../TimePicker';

// The library edits a Date. In UTC, no daylight-saving change skips or repeats an hour of it.
const createPickerProps = ({
  minuteOfDay,
  stepMin,
  onChange,
}: TimePickerOptions) => ({
  mode: 'time' as const,
  // Android's default clock face also offers the minutes between two steps.
  display: 'spinner' as const,
  timeZoneName: 'UTC',
  value: new Date(Date.UTC(2000, 0, 1, 0, minuteOfDay)),
  minuteInterval: stepMin,
  onValueChange: (_event: unknown, date: Date) =>
    onChange(date.getUTCHours() * minutesInHour + date.getUTCMinutes()),
});

/** UIDatePicker takes its clock format and its light or dark appearance from the system. */
export const iosTimePicker: InlineTimePicker = {
  presentation: 'inline',
  Wheels: options => (
    <DateTimePicker
      {...createPickerProps(options)}
      accessibilityLabel={options.label}
    />
  ),
};

/** The dialog takes its light or dark appearance from the activity's DayNight theme. */
export const androidTimePicker: DialogTimePicker = {
  presentation: 'dialog',
  openDialog: options =>
    DateTimePickerAndroid.open({
      ...createPickerProps(options),
      is24Hour: options.uses24HourClock,
    }),
};

export const timePicker: TimePicker =
  Platform.OS === 'ios' ? iosTimePicker : androidTimePicker;
