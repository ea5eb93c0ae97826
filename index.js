import {AppRegistry} from 'react-native';
import Config from 'react-native-config';

import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native/createNativeServices';

const services = createNativeServices(Config.API_URL);
const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
