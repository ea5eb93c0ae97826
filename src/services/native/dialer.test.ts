import {Linking, Platform} from 'react-native';

import {dialer} from './dialer';

const PHONE_NUMBER = '+15105550110';
const OPEN_ERROR = new Error('Unable to open URL');

beforeEach(() => {
  Platform.OS = 'ios';
  Linking.canOpenURL.mockResolvedValue(true);
});

test('a number opens as a tel: URL', async () => {
  await dialer.dialNumber(PHONE_NUMBER);

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+15105550110');
});

test('cancelling the iOS prompt is not a failure', async () => {
  Linking.openURL.mockRejectedValueOnce(OPEN_ERROR);

  await expect(dialer.dialNumber(PHONE_NUMBER)).resolves.toBeUndefined();
});

test('an iOS device that cannot make calls rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(OPEN_ERROR);
  Linking.canOpenURL.mockResolvedValue(false);

  await expect(dialer.dialNumber(PHONE_NUMBER)).rejects.toBe(OPEN_ERROR);
});

test('every failure on Android rejects', async () => {
  Platform.OS = 'android';
  Linking.openURL.mockRejectedValueOnce(OPEN_ERROR);

  await expect(dialer.dialNumber(PHONE_NUMBER)).rejects.toBe(OPEN_ERROR);
});
