import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {Portal} from 'react-native-paper';

import {useAppTheme} from '../context/AppThemeProvider';
import {useServerSync} from '../hooks/useServerSync';
import {LockGate} from '../screens/appLock/LockGate';
import {SosSheet} from '../screens/sos/SosSheet';
import {createNavigationTheme} from '../theme/libraryThemes';
import {RootNavigator} from './RootNavigator';

export const NavigationRoot = () => {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useServerSync();

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <LockGate>
        {/* Sheets and dialogs render here, where they can navigate and the lock hides them. */}
        <Portal.Host>
          <RootNavigator />
        </Portal.Host>
      </LockGate>
      <SosSheet />
    </NavigationContainer>
  );
};
