import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { RuntimeProviders } from './components/root/RuntimeProviders';
import { DeviceProvider } from './device/DeviceProvider';
import type { AppRuntime } from './redux/createAppRuntime';
import { RootNavigator } from './routes/RootNavigator';

export function App({ runtime }: { runtime: AppRuntime }): ReactElement {
  return (
    <GestureHandlerRootView>
      <DeviceProvider services={runtime.device}>
        <RuntimeProviders runtime={runtime} onReady={runtime.device.splash.hide}>
          <RootNavigator />
        </RuntimeProviders>
      </DeviceProvider>
    </GestureHandlerRootView>
  );
}
