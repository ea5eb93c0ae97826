import HapticFeedback from 'react-native-haptic-feedback';

import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test.each([
  ['selection', 'selection'],
  ['impact', 'impactHeavy'],
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('the %s effect triggers %s', (effect, expectedType) => {
  haptics.playEffect(effect);

  expect(HapticFeedback.trigger).toHaveBeenCalledWith(expectedType);
});
