import { encodeJoinCode, SIGN_IN_CODE_LIFETIME_MIN } from '@dinbahi/domain/auth';
import type { Staff } from '@dinbahi/domain/staff';
import { SECOND_MS } from '@dinbahi/domain/time';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Banner,
  Card,
  EmptyState,
  ErrorState,
  GroupedList,
  LoadingState,
  QrCode,
  Row,
} from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import { formatTime } from '../../../i18n';
import { describeActionError } from '../../../services/describeError';
import { useShareSignInCodeMutation } from '../../../services/signInCodesApi';

const EXPIRY_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Issues a shared sign-in code on mount, and shows it with the invite as a QR code. */
export function JoinCodePanel({ staff }: { staff: Staff }): ReactElement {
  const { id: staffId, name, inviteCode } = staff;
  const { t } = useTranslation();
  const { timeZone } = useMembership();
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const [shareCode, { data: sharedCode, error }] = useShareSignInCodeMutation();

  useEffect(() => {
    void shareCode(staffId);
  }, [shareCode, staffId]);

  if (error) {
    return (
      <ErrorState message={describeActionError(t, error)} onRetry={() => shareCode(staffId)} />
    );
  }
  if (!sharedCode) {
    return <LoadingState />;
  }
  if (nowMs >= Date.parse(sharedCode.expiresAt)) {
    return (
      <EmptyState
        icon="timer"
        title={t('auth.joinQr.expired')}
        message={t('auth.joinQr.expiredMessage', { minutes: SIGN_IN_CODE_LIFETIME_MIN })}
        action={{
          label: t('auth.joinQr.newCode'),
          icon: 'refresh',
          onPress: () => shareCode(staffId),
        }}
      />
    );
  }

  return (
    <>
      <Card variant="status" style={styles.card}>
        <QrCode
          payload={encodeJoinCode({ ...sharedCode, inviteCode })}
          label={t('auth.joinQr.imageLabel', { name })}
        />
        <AppText variant="label" tone="neutral" align="center">
          {t('auth.joinQr.validUntil', { time: formatTime(sharedCode.expiresAt, timeZone) })}
        </AppText>
      </Card>
      <GroupedList title={t('auth.joinQr.stepsTitle', { name })}>
        <Row icon="phone" title={t('auth.joinQr.openApp')} />
        <Row icon="qrCode" title={t('auth.joinQr.tapJoin')} />
        <Row icon="camera" title={t('auth.joinQr.scanCode')} />
      </GroupedList>
      <Banner tone="warning" message={t('auth.joinQr.warning', { name })} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
