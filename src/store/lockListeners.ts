import type {StartListening} from './rootReducer';

export const addLockListeners = (_startListening: StartListening): void => {};
