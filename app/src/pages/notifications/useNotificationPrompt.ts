import { useEffect } from 'react';

import { useDevice } from '../../device/DeviceProvider';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { permissionRequested, selectIsPermissionRequested } from '../../redux/notificationsSlice';

/** Asks for the notification permission once after each sign-in. */
export function useNotificationPrompt(): void {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const isRequested = useAppSelector(selectIsPermissionRequested);

  useEffect(() => {
    if (!isRequested) {
      dispatch(permissionRequested());
      void notifications.requestPermission();
    }
  }, [dispatch, isRequested, notifications]);
}
