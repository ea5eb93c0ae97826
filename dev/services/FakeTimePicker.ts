import type {
  DialogTimePicker,
  TimePickerOptions,
} from '../../src/services/TimePicker';

export class FakeTimePicker implements DialogTimePicker {
  readonly presentation = 'dialog';
  /** Null while no dialog is open. */
  dialogOptions: TimePickerOptions | null = null;

  openDialog(options: TimePickerOptions): void {
    this.dialogOptions = options;
  }

  confirmTime(minuteOfDay: number): void {
    if (!this.dialogOptions) {
      throw new Error('confirmTime requires an open dialog.');
    }
    this.dialogOptions.onChange(minuteOfDay);
    this.dialogOptions = null;
  }
}
