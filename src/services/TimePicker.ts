import type {ComponentType} from 'react';

/** Times are minutes after midnight, from 0 to 1439, with no date or time zone. */
export interface TimePickerOptions {
  label: string;
  minuteOfDay: number;
  stepMin: 5 | 10 | 15 | 30;
  uses24HourClock: boolean;
  onChange: (minuteOfDay: number) => void;
}

/** A view in the app's own layout, as on iOS. It reports each turn of a wheel. */
export interface InlineTimePicker {
  presentation: 'inline';
  Wheels: ComponentType<TimePickerOptions>;
}

/** A system dialog, as on Android. It reports a confirmed time, and nothing if cancelled. */
export interface DialogTimePicker {
  presentation: 'dialog';
  openDialog(options: TimePickerOptions): void;
}

export type TimePicker = InlineTimePicker | DialogTimePicker;
