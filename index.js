import { registerRootComponent } from 'expo';

import { App } from './app/App';
import { createDeviceServices } from './device/createDeviceServices';

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
