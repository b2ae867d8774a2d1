// The entry point of debug builds on a phone or a simulator.
import '../global.css';

import { AppRegistry } from 'react-native';

import { name } from '../app.json';
import { DevTools } from './panel/DevTools';
import { App } from '../src/app/App';
import { createDeviceServices } from '../src/app/bootstrap/createDeviceServices';

const services = createDeviceServices('http://127.0.0.1:8080');

AppRegistry.registerComponent(name, () => () => (
  <App services={services}>
    <DevTools />
  </App>
));
