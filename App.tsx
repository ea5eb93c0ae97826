import './src/i18n';

import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {SplashScreenHider} from './src/components/SplashScreenHider';
import {ToastHost} from './src/components/ToastHost';
import {AppThemeProvider} from './src/context/AppThemeProvider';
import {LocaleProvider} from './src/context/LocaleProvider';
import {ServicesProvider} from './src/context/ServicesProvider';
import {NavigationRoot} from './src/navigation/NavigationRoot';
import {ErrorBoundary} from './src/screens/recovery/ErrorBoundary';
import type {AppServices} from './src/services/AppServices';
import {StoreProvider} from './src/store/StoreProvider';

interface AppProps {
  services: AppServices;
}

export const App = ({services}: AppProps) => (
  <GestureHandlerRootView>
    <StatusBar barStyle="light-content" />
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <StoreProvider>
            <LocaleProvider>
              <AppThemeProvider>
                <ErrorBoundary>
                  <NavigationRoot />
                </ErrorBoundary>
                <ToastHost />
                <SplashScreenHider />
              </AppThemeProvider>
            </LocaleProvider>
          </StoreProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);
