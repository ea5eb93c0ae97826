import type {TimePicker} from '../../src/services/TimePicker';

export class FakeTimePicker implements TimePicker {}
