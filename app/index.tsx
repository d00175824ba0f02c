import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createNativeDeviceServices } from './src/device/createNativeDeviceServices';
import { createAppRuntime } from './src/redux/createAppRuntime';
import { registerBackgroundTasks } from './src/tasks/registerBackgroundTasks';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the API at build time');
}

// Created outside React, because the system starts background tasks without mounting a component.
const runtime = createAppRuntime(createNativeDeviceServices(), apiUrl);
registerBackgroundTasks(runtime);

registerRootComponent(() => <App runtime={runtime} />);
