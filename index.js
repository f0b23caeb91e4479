// Yjs and uuid read crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name, serverUrl } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices(serverUrl);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
