import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDevice } from '../device/DeviceProvider';
import type { PermissionStatus } from '../device/PermissionStatus';

interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

interface Permission {
  status: PermissionStatus;
  requestPermission: () => Promise<PermissionStatus>;
}

/** Reads the permission again when the screen is focused and on each return from Settings. */
export function usePermissionStatus(service: PermissionService): Permission {
  const { appState } = useDevice();
  const [status, setStatus] = useState<PermissionStatus>('granted');

  useFocusEffect(
    useCallback(() => {
      function readPermission(): void {
        void service.getPermission().then(setStatus);
      }

      readPermission();
      return appState.subscribe(readPermission);
    }, [appState, service]),
  );

  async function requestPermission(): Promise<PermissionStatus> {
    const nextStatus = await service.requestPermission();
    setStatus(nextStatus);
    return nextStatus;
  }

  return { status, requestPermission };
}
