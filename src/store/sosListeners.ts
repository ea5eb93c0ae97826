import type {StartListening} from './rootReducer';

export const addSosListeners = (_startListening: StartListening): void => {};
