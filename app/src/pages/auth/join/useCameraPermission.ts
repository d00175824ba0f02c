import { useEffect, useState } from 'react';

import { useDevice } from '../../../device/DeviceProvider';
import type { PermissionStatus } from '../../../device/PermissionStatus';

/** Asks for the camera on mount, and reads the permission again on each return from Settings. */
export function useCameraPermission(): PermissionStatus {
  const { appState, camera } = useDevice();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void camera.requestPermission().then(setPermission);

    return appState.subscribe((isForeground) => {
      if (isForeground) {
        void camera.getPermission().then(setPermission);
      }
    });
  }, [appState, camera]);

  return permission;
}
