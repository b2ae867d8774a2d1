// The entry point of debug builds on a phone or a simulator.
import '../global.css';

import { AppRegistry, LogBox } from 'react-native';

import { name } from '../app.json';
import { DevTools } from './panel/DevTools';
import { App } from '../src/app/App';
import { createDeviceServices } from '../src/app/bootstrap/createDeviceServices';
import { FakeStore } from '../test/fakes/FakeStore';

/** A physical iPhone needs this computer's network address instead. */
const DEV_API_URL = 'http://127.0.0.1:8080';

// NativeWind reads this deprecated export to register it. The app does not use it.
LogBox.ignoreLogs(['ImageBackground is deprecated']);

const services = { ...createDeviceServices(DEV_API_URL), billing: new FakeStore() };

AppRegistry.registerComponent(name, () => () => (
  <App services={services}>
    <DevTools />
  </App>
));
