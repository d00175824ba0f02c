import type { NotificationData } from '@dinbahi/domain/notifications';
import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { shallowEqual } from 'react-redux';

import { useDevice } from '../device/DeviceProvider';
import type { AppParamList } from '../navigation';
import { selectAccount } from '../redux/authSlice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { businessSelected } from '../redux/preferencesSlice';
import { selectMembership } from '../redux/selectMembership';
import { getNotificationRoute } from './getNotificationRoute';

function openNotificationRoute(
  navigation: NavigationContainerRef<AppParamList>,
  data: NotificationData,
): void {
  const { name, params } = getNotificationRoute(data);
  const currentRoute = navigation.getCurrentRoute();

  if (currentRoute?.name !== name || !shallowEqual(currentRoute.params, params)) {
    navigation.dispatch(StackActions.push(name, params));
  }
}

/** Opens a tapped notification's screen, in the business of the staff record that it was sent to. */
export function useNotificationTaps(navigation: NavigationContainerRef<AppParamList>): void {
  const { notifications } = useDevice();
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const selectedStaffId = useAppSelector(selectMembership)?.staffId;
  const pendingTap = useRef<NotificationData>(undefined);

  const openPendingTap = useEffectEvent(() => {
    const data = pendingTap.current;
    const membership = account?.memberships.find(({ staffId }) => staffId === data?.staffId);
    if (!data || !membership) {
      return;
    }

    if (membership.staffId === selectedStaffId) {
      pendingTap.current = undefined;
      openNotificationRoute(navigation, data);
    } else {
      // The switch replaces the navigator, and the tap stays pending until the new one has mounted.
      dispatch(businessSelected(membership.businessId));
    }
  });

  useEffect(
    () =>
      notifications.subscribeToTaps(({ data }) => {
        pendingTap.current = data;
        openPendingTap();
      }),
    [notifications],
  );

  useEffect(() => openPendingTap(), [account, selectedStaffId]);
}
