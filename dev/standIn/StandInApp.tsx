import {SafeAreaProvider} from 'react-native-safe-area-context';

import {App} from '../../App';
import {AppThemeProvider} from '../../src/context/AppThemeProvider';
import {ControlOverlay} from './ControlOverlay';
import type {StandIn} from './createStandIn';

interface StandInAppProps {
  standIn: StandIn;
}

export const StandInApp = ({standIn}: StandInAppProps) => (
  <SafeAreaProvider>
    <AppThemeProvider>
      <App services={standIn.services} />
      <ControlOverlay standIn={standIn} />
    </AppThemeProvider>
  </SafeAreaProvider>
);
