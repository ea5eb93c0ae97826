import {screen} from '@testing-library/react-native';

import {createDevice, enterText, launchApp} from '../../../dev/testing/app';
import {
  activateButton,
  getLastAnnouncement,
} from '../../../dev/testing/screenReader';

const requestCode = async () => {
  const {api} = await launchApp(createDevice());
  await enterText('Mobile number', '4155550132');
  await activateButton('Send code');
  return api.records.signInCode;
};

test('sign-in can be completed with a screen reader', async () => {
  const code = await requestCode();

  await enterText('Sign-in code', code);

  expect(screen.getByRole('tab', {name: 'Bookings'})).toBeSelected();
});

test('the number that the code went to is announced', async () => {
  await requestCode();

  expect(getLastAnnouncement()).toBe('Sent to the number ending 0132.');
});

test('a wrong code is announced', async () => {
  const code = await requestCode();

  await enterText('Sign-in code', code === '111111' ? '222222' : '111111');

  expect(getLastAnnouncement()).toMatch("That code isn't right.");
});
