import './global.css';

import { AppRegistry } from 'react-native';

import { apiUrl, name } from './app.json';
import { App } from './src/app/App';
import { createDeviceServices } from './src/app/bootstrap/createDeviceServices';

const services = createDeviceServices(apiUrl);

AppRegistry.registerComponent(name, () => () => <App services={services} />);
