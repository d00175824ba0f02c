import type { SelfieRequest } from '@dinbahi/domain/selfies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { formatDateTime, formatTime } from '../../../i18n';

/** Tells a request that the person ignored from one that they could not have seen in time. */
export function RequestDeliveryRow({ request }: { request: SelfieRequest }): ReactElement {
  const { deliveredAt, expiresAt } = request;
  const { t } = useTranslation();
  const { timeZone } = useMembership();

  if (deliveredAt === null) {
    return (
      <Row
        icon="offline"
        tone="warning"
        title={t('selfies.unanswered.notDelivered')}
        detail={t('selfies.unanswered.notDeliveredHint')}
      />
    );
  }
  if (Date.parse(deliveredAt) >= Date.parse(expiresAt)) {
    return (
      <Row
        icon="clock"
        tone="warning"
        title={t('selfies.unanswered.deliveredLate')}
        detail={formatDateTime(t, deliveredAt, timeZone)}
      />
    );
  }

  return (
    <Row
      icon="check"
      tone="success"
      title={t('selfies.unanswered.delivered')}
      value={formatTime(deliveredAt, timeZone)}
    />
  );
}
