import { SELFIE_TIMEOUT_MS } from '@dinbahi/domain/selfies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, GroupedList, TickRing } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { formatCountdown, formatTime } from '../../../i18n';
import type { FetchedSelfieRequest } from '../../../services/selfiesApi';
import { RequestSelfieButton } from '../RequestSelfieButton';
import { useCountdown } from '../useCountdown';
import { ContactButtons } from './ContactButtons';
import { RequestDeliveryRow } from './RequestDeliveryRow';

export function UnansweredRequest({ request }: { request: FetchedSelfieRequest }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const remainingMs = useCountdown(request.expiresAt, request.clockOffsetMs);

  const status = remainingMs > 0 ? 'pending' : 'expired';
  const time = formatTime(request.expiresAt, timeZone);

  return (
    <>
      <Card variant="status" style={styles.statusCard}>
        <TickRing
          value={remainingMs}
          total={SELFIE_TIMEOUT_MS}
          label={formatCountdown(remainingMs)}
          caption={t('selfies.unanswered.left')}
          tone="primary"
          size={132}
        />
        <AppText
          role="heading"
          variant="heading"
          tone={status === 'expired' ? 'error' : undefined}
          align="center"
        >
          {t(`selfies.unanswered.${status}.title`)}
        </AppText>
        <AppText tone="neutral" align="center">
          {t(`selfies.unanswered.${status}.hint`, { time })}
        </AppText>
      </Card>
      <GroupedList>
        <RequestDeliveryRow request={request} />
        {request.staffPhone !== null && (
          <ContactButtons
            phone={request.staffPhone}
            smsBody={t(`selfies.unanswered.${status}.smsBody`, { time })}
          />
        )}
      </GroupedList>
      {status === 'expired' && <RequestSelfieButton staffId={request.staffId} />}
    </>
  );
}

const styles = StyleSheet.create({
  statusCard: { alignItems: 'center', paddingVertical: 24 },
});
