import { createContext, use, type ReactElement, type ReactNode } from 'react';

import type { CoreDeviceServices } from './DeviceServices';

const CoreDeviceContext = createContext<CoreDeviceServices | null>(null);

interface CoreDeviceProviderProps {
  services: CoreDeviceServices;
  children: ReactNode;
}

export function CoreDeviceProvider({ services, children }: CoreDeviceProviderProps): ReactElement {
  return <CoreDeviceContext value={services}>{children}</CoreDeviceContext>;
}

/** For components that the web version also renders. Works under either provider. */
export function useCoreDevice(): CoreDeviceServices {
  const services = use(CoreDeviceContext);
  if (!services) {
    throw new Error('useCoreDevice requires a CoreDeviceProvider or DeviceProvider ancestor');
  }
  return services;
}
