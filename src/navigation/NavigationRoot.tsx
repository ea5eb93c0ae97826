import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {Portal} from 'react-native-paper';

import {useAppTheme} from '../context/AppThemeProvider';
import {useServerSync} from '../hooks/useServerSync';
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
      {/* Sheets and dialogs render here, where they can navigate. */}
      <Portal.Host>
        <RootNavigator />
      </Portal.Host>
    </NavigationContainer>
  );
};
