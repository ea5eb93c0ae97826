import type {StartListening} from './rootReducer';

export const addLiveUpdateListeners = (
  _startListening: StartListening,
): void => {};
