import {Linking} from 'react-native';
import {InAppBrowser} from 'react-native-inappbrowser-reborn';

import {lightTheme} from '../../theme';
import type {Browser} from '../Browser';

export const browser: Browser = {
  async openPage(url) {
    // False on an Android phone whose browser does not support Custom Tabs.
    if (!(await InAppBrowser.isAvailable())) {
      await Linking.openURL(url);
      return;
    }
    await InAppBrowser.open(url, {
      // The library discards all of its defaults when it receives any option.
      animated: true,
      modalEnabled: true,
      dismissButtonStyle: 'close',
      preferredBarTintColor: lightTheme.colors.brand,
      preferredControlTintColor: lightTheme.colors.onBrand,
      toolbarColor: lightTheme.colors.brand,
      showTitle: true,
    });
  },

  // `canOpenURL` is false for every scheme that the app's manifest does not declare.
  async openExternalUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },
};
