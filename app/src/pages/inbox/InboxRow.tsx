import { buildPreview } from '@dinbahi/domain/broadcasts';
import type { InboxItem } from '@dinbahi/domain/inbox';
import { formatRupees } from '@dinbahi/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../hooks/useMembership';
import { formatMonth, formatTime } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { MessageRow } from '../messages/MessageRow';

export function InboxRow({ item }: { item: InboxItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useMembership();
  const rowProps = { sentAt: item.sentAt, isUnread: !item.isRead };

  switch (item.kind) {
    case 'broadcast':
      return (
        <MessageRow
          {...rowProps}
          icon="messages"
          title={item.senderName}
          preview={buildPreview(item.body)}
          onPress={() => navigation.navigate('ReceivedBroadcast', { broadcastId: item.id })}
        />
      );
    case 'payslip':
      return (
        <MessageRow
          {...rowProps}
          icon="payslip"
          tone="success"
          title={t('inbox.payslip')}
          preview={`${formatMonth(t, item.month)} · ${formatRupees(item.netPaise)}`}
          onPress={() => navigation.navigate('Payslip', { payslipId: item.id })}
        />
      );
    case 'selfie_request':
      return (
        <MessageRow
          {...rowProps}
          icon="camera"
          tone="warning"
          title={t('inbox.selfieRequest.title')}
          preview={t('inbox.selfieRequest.sender', { name: item.senderName })}
          chip={{
            label: t('inbox.selfieRequest.deadline', {
              time: formatTime(item.expiresAt, timeZone),
            }),
            icon: 'timer',
            tone: 'warning',
          }}
          onPress={() =>
            navigation.navigate('TakeSelfie', {
              selfieRequestId: item.id,
              expiresAt: item.expiresAt,
            })
          }
        />
      );
  }
}
