import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Suspense, use} from 'react';
import {
  AppRegistry,
  DevSettings,
  LogBox,
  TurboModuleRegistry,
} from 'react-native';

import {App} from '../App';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/services/native/createNativeServices';
import {createStandIn} from './standIn/createStandIn';
import {StandInApp} from './standIn/StandInApp';

const DEV_SERVER_PORT = 8000;
const BACKEND_KEY = 'backend';

// @gorhom/bottom-sheet causes this harmless warning whenever a sheet opens.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

const devStorage = createAsyncStorage('vetiver-dev');

// The dev server runs beside Metro, whose host differs on a simulator, an emulator and a phone.
const {scriptURL} =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const devServerHost = new URL(scriptURL).hostname || 'localhost';

const createApp = backend => {
  const services = createNativeServices(
    `http://${devServerHost}:${DEV_SERVER_PORT}`,
  );
  if (backend !== 'standIn') {
    return <App services={services} />;
  }
  const standIn = createStandIn({
    ...services,
    storage: createAsyncStorage('vetiver-stand-in'),
    keystore: createAsyncStorage('vetiver-stand-in-keystore'),
  });
  return <StandInApp standIn={standIn} />;
};

const switchBackend = async backend => {
  await devStorage.setItem(BACKEND_KEY, backend);
  DevSettings.reload();
};

DevSettings.addMenuItem('Use the dev server', () => switchBackend('server'));
DevSettings.addMenuItem('Use the stand-in', () => switchBackend('standIn'));

const appPromise = devStorage.getItem(BACKEND_KEY).then(createApp);
const SelectedApp = () => use(appPromise);
const Root = () => (
  <Suspense>
    <SelectedApp />
  </Suspense>
);

AppRegistry.registerComponent(appName, () => Root);
