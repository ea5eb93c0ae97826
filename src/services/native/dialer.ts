import {Linking} from 'react-native';

import type {Dialer} from '../Dialer';

export const dialer: Dialer = {
  dialNumber: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),
};
