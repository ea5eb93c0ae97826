import {NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';

import {ModalHost} from '../components/ModalHost';
import {useAppTheme} from '../context/AppThemeProvider';
import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {useServerSync} from '../hooks/useServerSync';
import {LockGate} from '../screens/appLock/LockGate';
import {ErrorBoundary} from '../screens/recovery/ErrorBoundary';
import {SosSheet} from '../screens/sos/SosSheet';
import {createNavigationTheme} from '../theme/libraryThemes';
import {linking, PendingLinkOpener, usePendingLink} from './linking';
import {NotificationPermissionPrompt} from './NotificationPermissionPrompt';
import {RootNavigator} from './RootNavigator';

export const NavigationRoot = () => {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const pendingLink = usePendingLink();
  useServerSync();
  useLiveUpdates();

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{enabled: false}}>
      {/* The SOS sheet renders here: above the Lock screen and below the toasts. */}
      <ModalHost>
        <LockGate>
          <ErrorBoundary isSosAvailable>
            {/* Sheets and dialogs render here, where they can navigate and the lock hides them. */}
            <ModalHost>
              <RootNavigator />
            </ModalHost>
            <PendingLinkOpener {...pendingLink} />
            <NotificationPermissionPrompt />
          </ErrorBoundary>
        </LockGate>
        <SosSheet />
      </ModalHost>
    </NavigationContainer>
  );
};
