import { AppRegistry } from 'react-native';
import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';
import { name as appName } from '../app.json';
import { FakeBilling } from './billing/FakeBilling';

const services = { ...createDeviceServices(), billing: new FakeBilling() };

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
