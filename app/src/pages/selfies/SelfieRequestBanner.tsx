import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useInbox } from '../../hooks/useInbox';
import { useMembership } from '../../hooks/useMembership';
import { formatTime } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { useIsRequestExpired } from './useIsRequestExpired';
import { useSelfieItem } from './useSelfieItem';

/** Shows the user's pending request, which they would miss with notifications turned off. */
export function SelfieRequestBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useMembership();
  const request = useInbox().items.find((item) => item.kind === 'selfie_request');
  const queueItem = useSelfieItem(request?.id);
  const isExpired = useIsRequestExpired(request);

  const isAnswered = queueItem !== undefined && queueItem.status !== 'rejected';
  if (!request || isAnswered || isExpired) {
    return null;
  }

  const { id: selfieRequestId, senderName: name, expiresAt } = request;

  return (
    <Banner
      tone="warning"
      icon="camera"
      message={t('selfies.take.title')}
      detail={t('selfies.take.deadline', { name, time: formatTime(expiresAt, timeZone) })}
      onPress={() => navigation.navigate('TakeSelfie', { selfieRequestId, expiresAt })}
    />
  );
}
