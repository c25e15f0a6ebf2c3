// `uuid` needs `crypto.getRandomValues`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { SERVICE_TYPE } from './src/protocol/constants';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(SERVICE_TYPE);

function NativeApp() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => NativeApp);
