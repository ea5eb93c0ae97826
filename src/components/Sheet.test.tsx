import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';

import {
  advanceTime,
  launchSignedInApp,
  pressButton,
  pressControl,
} from '../../dev/testing/app';
import {getFocusedText} from '../../dev/testing/screenReader';

const finishTransition = () => advanceTime(500);

const openSheet = async () => {
  await pressButton('Show check-in QR code');
  await finishTransition();
};

const querySheetTitle = () => screen.queryByRole('heading', {name: 'Check-in'});
const queryTab = () => screen.queryByRole('tab', {name: 'Bookings'});

beforeEach(() => launchSignedInApp());

test('an open sheet hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(queryTab()).toBeNull();
});

test('closing a sheet returns the screen to screen readers', async () => {
  await openSheet();

  await pressButton('Close');

  expect(queryTab()).toBeOnTheScreen();
});

test('an open dialog hides the screen behind it from screen readers', async () => {
  await pressControl('tab', 'Profile');

  await pressButton('Sign out');

  expect(queryTab()).toBeNull();
});

test("the screen reader's focus moves to the title of a sheet", async () => {
  await openSheet();

  expect(getFocusedText()).toBe('Check-in');
});

test("VoiceOver's escape gesture closes a sheet", async () => {
  await openSheet();

  await fireEvent(querySheetTitle(), 'accessibilityEscape');
  await finishTransition();

  expect(querySheetTitle()).toBeNull();
});

test("Android's back button closes a sheet", async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await openSheet();
  platform.restore();

  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  await act(handleBackPress);
  await finishTransition();

  expect(querySheetTitle()).toBeNull();
});

test('a sheet that is closed while it opens ends closed', async () => {
  await pressButton('Show check-in QR code');

  await fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  await finishTransition();

  expect(querySheetTitle()).toBeNull();
});

test('a sheet that is reopened while it closes ends open at its first step', async () => {
  await openSheet();
  await pressButton('Enter client code');

  await fireEvent.press(screen.getByRole('button', {name: 'Close'}));
  await openSheet();

  expect(querySheetTitle()).toBeOnTheScreen();
});
