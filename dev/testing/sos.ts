import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {advanceTime, pressButton, settleApp} from './app';

export const completeSosHold = async () => {
  await act(() => fireGestureHandler(getByGestureTestId('sos-hold')));
  await settleApp();
};

export const sendSos = async () => {
  await pressButton('SOS');
  await completeSosHold();
};

/** Presses a button that closes the SOS sheet, and lets the closing animation end. */
export const closeSosSheet = async (buttonName = 'Close') => {
  await pressButton(buttonName);
  await advanceTime(500);
};

export const waitForSosRetry = async () => {
  await advanceTime(10_000);
  await settleApp();
};
