import BootSplash from 'react-native-bootsplash';

import {splashScreen} from './splashScreen';

jest.mock('react-native-bootsplash', () => ({hide: jest.fn()}));

test('the splash screen fades out', async () => {
  await splashScreen.hideSplash();

  expect(BootSplash.hide).toHaveBeenCalledWith({fade: true});
});
