import type {TimePicker} from '../TimePicker';

export const timePicker: TimePicker = {};
