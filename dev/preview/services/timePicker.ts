import type {TimePicker} from '../../../src/services/TimePicker';

export const timePicker: TimePicker = {};
