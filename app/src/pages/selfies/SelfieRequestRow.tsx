import type { SelfieRequest, SelfieStatus } from '@dinbahi/domain/selfies';
import { toLocalDate } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../components';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDate, formatTime } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { Appearance } from '../../theme';
import { useIsRequestExpired } from './useIsRequestExpired';

const STATUS_APPEARANCE: Record<SelfieStatus, Appearance> = {
  pending: { icon: 'timer', tone: 'warning' },
  done: { icon: 'camera', tone: 'success' },
  expired: { icon: 'clock', tone: 'error' },
};

export function SelfieRequestRow({ request }: { request: SelfieRequest }): ReactElement {
  const { id: selfieRequestId, requestedAt, expiresAt, selfie } = request;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { staffId, timeZone } = useMembership();
  const today = useToday();
  const isExpired = useIsRequestExpired(request.status === 'pending' ? request : undefined);

  const status = isExpired ? 'expired' : request.status;
  const { icon, tone } = STATUS_APPEARANCE[status];
  const date = formatRelativeDate(t, toLocalDate(Date.parse(requestedAt), timeZone), today);
  const detail =
    status === 'expired' && selfie
      ? t('selfies.lateSummary')
      : t('selfies.askedBy', { name: request.requestedByName });

  function openRequest(): void {
    if (request.staffId === staffId && !selfie) {
      navigation.navigate('TakeSelfie', { selfieRequestId, expiresAt });
    } else {
      navigation.navigate('SelfieRequest', { selfieRequestId });
    }
  }

  return (
    <Row
      icon={icon}
      tone={tone}
      title={`${date}, ${formatTime(requestedAt, timeZone)}`}
      detail={detail}
      chip={{ label: t(`selfies.statuses.${status}`), tone }}
      onPress={openRequest}
    />
  );
}
