import {Linking, Platform} from 'react-native';

import type {Dialer} from '../Dialer';

export const dialer: Dialer = {
  async dialNumber(phoneNumber) {
    const url = `tel:${phoneNumber}`;
    try {
      await Linking.openURL(url);
    } catch (error) {
      // iOS also rejects when the user cancels its confirmation prompt.
      const wasCancelled =
        Platform.OS === 'ios' && (await Linking.canOpenURL(url));
      if (!wasCancelled) {
        throw error;
      }
    }
  },
};
