export interface TimePicker {}
