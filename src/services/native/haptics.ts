import HapticFeedback from 'react-native-haptic-feedback';

import type {Haptics} from '../Haptics';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  playEffect: effect => HapticFeedback.trigger(FEEDBACK_TYPES[effect]),
};
