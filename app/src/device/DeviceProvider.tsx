import { createContext, use, type ReactElement, type ReactNode } from 'react';

import { CoreDeviceProvider } from './CoreDeviceProvider';
import type { DeviceServices } from './DeviceServices';

const DeviceContext = createContext<DeviceServices | null>(null);

interface DeviceProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function DeviceProvider({ services, children }: DeviceProviderProps): ReactElement {
  return (
    <CoreDeviceProvider services={services}>
      <DeviceContext value={services}>{children}</DeviceContext>
    </CoreDeviceProvider>
  );
}

/** For phone-only components. Those shared with the web version call `useCoreDevice`. */
export function useDevice(): DeviceServices {
  const services = use(DeviceContext);
  if (!services) {
    throw new Error('useDevice requires a DeviceProvider ancestor');
  }
  return services;
}
