import { registerRootComponent } from 'expo';

import { createCoreRuntime } from './src/redux/createCoreRuntime';
import { browserDeviceServices } from './src/web/browserDeviceServices';
import { WebApp } from './src/web/WebApp';

// The API serves the exported page. Only `npm run dev`, where Metro does, sets this variable.
const apiUrl = process.env.EXPO_PUBLIC_WEB_API_URL ?? window.location.origin;
const runtime = createCoreRuntime(browserDeviceServices, apiUrl);

registerRootComponent(() => <WebApp runtime={runtime} />);
