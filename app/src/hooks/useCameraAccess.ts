import { useEffect, useEffectEvent, useState } from 'react';

import { useDevice } from '../device/DeviceProvider';
import type { DeviceServices } from '../device/DeviceServices';
import type { LocationAccess } from '../device/location/LocationService';

export type AccessProblem =
  'camera_denied' | 'location_denied' | 'location_approximate' | 'location_off';

type Access = 'checking' | 'granted' | AccessProblem;

interface CameraAccess {
  access: Access;
  requestAccess(): Promise<void>;
}

const ACCESS_BY_LOCATION_ACCESS: Record<LocationAccess, Access> = {
  granted: 'granted',
  approximate: 'location_approximate',
  services_off: 'location_off',
  undetermined: 'location_denied',
  denied: 'location_denied',
  blocked: 'location_denied',
};

async function getAccess(device: DeviceServices, needsLocation: boolean): Promise<Access> {
  if ((await device.camera.getPermission()) !== 'granted') {
    return 'camera_denied';
  }
  return needsLocation
    ? ACCESS_BY_LOCATION_ACCESS[await device.location.getForegroundAccess()]
    : 'granted';
}

async function promptForAccess(device: DeviceServices, needsLocation: boolean): Promise<Access> {
  if ((await device.camera.requestPermission()) !== 'granted') {
    return 'camera_denied';
  }
  return needsLocation
    ? ACCESS_BY_LOCATION_ACCESS[await device.location.requestForegroundAccess()]
    : 'granted';
}

/** Asks for the permissions on mount, and reads them again on each return from Settings. */
export function useCameraAccess({ needsLocation }: { needsLocation: boolean }): CameraAccess {
  const device = useDevice();
  const [access, setAccess] = useState<Access>('checking');

  useEffect(() => {
    void promptForAccess(device, needsLocation).then(setAccess);
  }, [device, needsLocation]);

  const handleAppState = useEffectEvent(async (isForeground: boolean) => {
    // Closing the first system prompt also counts as a return, while the second is still open.
    if (!isForeground || access === 'checking') {
      return;
    }

    const nextAccess = await getAccess(device, needsLocation);
    if (access === 'camera_denied' && nextAccess === 'location_denied') {
      // The location prompt was skipped while the camera was denied.
      setAccess('checking');
      setAccess(await promptForAccess(device, needsLocation));
    } else {
      setAccess(nextAccess);
    }
  });

  useEffect(
    () => device.appState.subscribe((isForeground) => void handleAppState(isForeground)),
    [device],
  );

  return { access, requestAccess: () => promptForAccess(device, needsLocation).then(setAccess) };
}
