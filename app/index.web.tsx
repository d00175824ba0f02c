import { registerRootComponent } from 'expo';

import { createCoreRuntime } from './src/redux/createCoreRuntime';
import { browserDeviceServices } from './src/web/browserDeviceServices';
import { WebApp } from './src/web/WebApp';

// The API serves the exported page. In development Metro does, from another origin.
const apiUrl = (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || window.location.origin;
const runtime = createCoreRuntime(browserDeviceServices, apiUrl);

registerRootComponent(() => <WebApp runtime={runtime} />);
