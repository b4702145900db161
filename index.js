import { registerRootComponent } from 'expo';
import { useEffect } from 'react';

import { App } from './app/App';
import { createDeviceServices } from './device/createDeviceServices';
import { resetSystemUiState } from './device/lifecycle';

const services = createDeviceServices();

/** Unmounts with Android's activity, which the JavaScript runtime can outlive. */
function Root() {
  useEffect(() => resetSystemUiState, []);
  return <App services={services} />;
}

registerRootComponent(Root);
