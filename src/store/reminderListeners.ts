import type {StartListening} from './rootReducer';

export const addReminderListeners = (
  _startListening: StartListening,
): void => {};
