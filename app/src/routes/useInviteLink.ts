import { buildInviteLink, inviteCodeSchema } from '@dinbahi/domain/staff';
import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDevice } from '../device/DeviceProvider';
import type { AppParamList } from '../navigation';
import { selectIsFullSession } from '../redux/authSlice';
import { useAppSelector } from '../redux/hooks';

const INVITE_LINK_PREFIX = buildInviteLink('');

/** Opens the invite form for an invite link. A link opened while signed out waits for sign-in. */
export function useInviteLink(navigation: NavigationContainerRef<AppParamList>): void {
  const { linking } = useDevice();
  const isFullSession = useAppSelector(selectIsFullSession);
  const pendingCode = useRef<string>(undefined);

  const openPendingInvite = useEffectEvent(() => {
    if (isFullSession && pendingCode.current) {
      navigation.navigate('AcceptInvite', { inviteCode: pendingCode.current });
      pendingCode.current = undefined;
    }
  });

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url?.startsWith(INVITE_LINK_PREFIX)) {
        pendingCode.current = inviteCodeSchema.safeParse(url.slice(INVITE_LINK_PREFIX.length)).data;
        openPendingInvite();
      }
    }

    void linking.getInitialUrl().then(handleUrl);
    return linking.subscribeToUrls(handleUrl);
  }, [linking]);

  useEffect(() => openPendingInvite(), [isFullSession]);
}
