import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDevice } from '../../device/DeviceProvider';
import type { PermissionStatus } from '../../device/PermissionStatus';

/** Reads the permission again when the screen is focused and on each return from Settings. */
export function useCameraPermission(): PermissionStatus {
  const { appState, camera } = useDevice();
  const [permission, setPermission] = useState<PermissionStatus>('granted');

  useFocusEffect(
    useCallback(() => {
      function readPermission(): void {
        void camera.getPermission().then(setPermission);
      }

      readPermission();
      return appState.subscribe(readPermission);
    }, [appState, camera]),
  );

  return permission;
}
