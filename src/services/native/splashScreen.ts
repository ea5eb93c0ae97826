import BootSplash from 'react-native-bootsplash';

import type {SplashScreen} from '../SplashScreen';

export const splashScreen: SplashScreen = {
  hideSplash: () => BootSplash.hide({fade: true}),
};
