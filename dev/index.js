// Yjs and uuid read crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { App } from '../App';
import { name } from '../app.json';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { SERVER_PORT } from './ports';
import { FakePush } from './fakes/FakePush';
import { FakeBilling } from './fakes/FakeBilling';

// The server runs on the machine that serves the bundle, so a real device reaches it too.
const { scriptURL } =
  TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const serverUrl = `http://${new URL(scriptURL).hostname}:${SERVER_PORT}`;

const services = {
  ...createNativeServices(serverUrl),
  billing: new FakeBilling(),
  push: new FakePush(),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
