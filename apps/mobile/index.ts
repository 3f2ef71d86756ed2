import { registerRootComponent } from 'expo';

import { createDeviceServices } from './src/platform/createDeviceServices';
import { startApp } from './src/startApp';

// This runs when the bundle loads: a background launch renders nothing.
const app = startApp(createDeviceServices());

registerRootComponent(() => app);
