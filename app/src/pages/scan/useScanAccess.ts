import { useEffect, useState } from 'react';

import { useDevice } from '../../device/DeviceProvider';
import type { DeviceServices } from '../../device/DeviceServices';
import type { LocationAccess } from '../../device/location/LocationService';

export type AccessProblem =
  'camera_denied' | 'location_denied' | 'location_approximate' | 'location_off';

type ScanAccess = 'checking' | 'granted' | AccessProblem;

const ACCESS_BY_LOCATION_ACCESS: Record<LocationAccess, ScanAccess> = {
  granted: 'granted',
  approximate: 'location_approximate',
  services_off: 'location_off',
  undetermined: 'location_denied',
  denied: 'location_denied',
  blocked: 'location_denied',
};

async function getAccess({ camera, location }: DeviceServices): Promise<ScanAccess> {
  return (await camera.getPermission()) === 'granted'
    ? ACCESS_BY_LOCATION_ACCESS[await location.getForegroundAccess()]
    : 'camera_denied';
}

async function promptForAccess({ camera, location }: DeviceServices): Promise<ScanAccess> {
  return (await camera.requestPermission()) === 'granted'
    ? ACCESS_BY_LOCATION_ACCESS[await location.requestForegroundAccess()]
    : 'camera_denied';
}

/** Asks for the camera and the location, and checks both again on each return from Settings. */
export function useScanAccess(): { access: ScanAccess; requestAccess(): Promise<void> } {
  const device = useDevice();
  const [access, setAccess] = useState<ScanAccess>('checking');
  const hasPrompted = access !== 'checking';

  useEffect(() => {
    void promptForAccess(device).then(setAccess);
  }, [device]);

  useEffect(
    () =>
      device.appState.subscribe((isForeground) => {
        // Closing the first system prompt also counts as a return, while the second is still open.
        if (isForeground && hasPrompted) {
          void getAccess(device).then(setAccess);
        }
      }),
    [device, hasPrompted],
  );

  return { access, requestAccess: () => promptForAccess(device).then(setAccess) };
}
