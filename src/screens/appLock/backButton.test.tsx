import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {advanceTime, launchApp, pressButton} from '../../../dev/testing/app';
import {
  backgroundApp,
  createLockedDevice,
  enterPin,
  PIN,
} from '../../../dev/testing/appLock';

beforeEach(async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  jest.spyOn(BackHandler, 'exitApp');
  await launchApp(await createLockedDevice());
  await enterPin(PIN);
});

const lockAppOnAndroid = async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await backgroundApp(5);
  platform.restore();
};

const pressBackButton = async () => {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  await act(handleBackPress);
  await advanceTime(500);
};

test('Back on the Lock screen leaves the app', async () => {
  await lockAppOnAndroid();

  await pressBackButton();

  expect(BackHandler.exitApp).toHaveBeenCalled();
});

test('Back closes an SOS sheet that was open before the lock', async () => {
  await pressButton('SOS');
  const closeButton = screen.getByRole('button', {name: 'Close'});
  await lockAppOnAndroid();

  await pressBackButton();

  expect(closeButton).not.toBeOnTheScreen();
});
