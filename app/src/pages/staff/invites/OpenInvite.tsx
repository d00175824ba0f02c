import { canControlAccess, type Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Banner, Button, Card, EmptyState, useConfirm } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { useMembership } from '../../../hooks/useMembership';
import { useNow } from '../../../hooks/useNow';
import { formatDateTime } from '../../../i18n';
import { useReissueInviteMutation } from '../../../services/staffApi';
import { InviteShareMenu } from './InviteShareMenu';

export function OpenInvite({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const { role, timeZone } = useMembership();
  const nowMs = useNow();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const [reissueInvite] = useReissueInviteMutation();
  const { inviteCode, inviteExpiresAt } = staff;

  function replaceCode(): Promise<boolean> {
    return runAction(() => reissueInvite(staff.id).unwrap());
  }

  async function replaceCodeIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      icon: 'refresh',
      title: t('staff.invite.reissueTitle'),
      message: t('staff.invite.reissueMessage', { code: inviteCode }),
      confirmLabel: t('staff.invite.reissueConfirm'),
    });
    if (isConfirmed) {
      await replaceCode();
    }
  }

  if (!canControlAccess(role, staff)) {
    return (
      <EmptyState
        icon="lock"
        title={t('staff.invite.ownerOnlyTitle')}
        message={t('staff.invite.ownerOnlyMessage', { name: staff.name })}
      />
    );
  }
  if (!inviteCode || !inviteExpiresAt || Date.parse(inviteExpiresAt) <= nowMs) {
    return (
      <>
        <Banner tone="warning" icon="timer" message={t('staff.invite.expired')} />
        <Button label={t('staff.invite.reissue')} icon="refresh" onPress={replaceCode} />
      </>
    );
  }

  return (
    <>
      <Card variant="status" style={styles.card}>
        <AppText variant="label" tone="neutral">
          {t('staff.invite.code')}
        </AppText>
        <AppText variant="display" tone="primary" selectable style={styles.code}>
          {inviteCode}
        </AppText>
        <AppText variant="detail" tone="neutral" align="center">
          {t('staff.invite.validUntil', { time: formatDateTime(t, inviteExpiresAt, timeZone) })}
        </AppText>
      </Card>
      <InviteShareMenu staff={staff} inviteCode={inviteCode} />
      <Button label={t('staff.invite.reissue')} variant="text" onPress={replaceCodeIfConfirmed} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, paddingVertical: 24 },
  code: { letterSpacing: 6 },
});
