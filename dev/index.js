import {AppRegistry} from 'react-native';

import {App} from '../App';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/services/native/createNativeServices';

const DEV_SERVER_URL = 'http://localhost:8000';

const services = createNativeServices(DEV_SERVER_URL);
const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
