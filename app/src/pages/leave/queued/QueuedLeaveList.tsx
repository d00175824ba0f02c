import type { LeaveType } from '@dinbahi/domain/leave';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { translateErrorCode } from '../../../i18n';
import type { LeaveRequestItem } from '../../../redux/queue/queueItem';
import type { Appearance } from '../../../theme';
import { formatLeaveDates, formatLeaveTitle } from '../describeLeave';
import { QueuedLeaveSheet } from './QueuedLeaveSheet';

const STATUS_APPEARANCE: Record<LeaveRequestItem['status'], Appearance> = {
  pending: { icon: 'sync', tone: 'warning' },
  received: { icon: 'check', tone: 'info' },
  rejected: { icon: 'danger', tone: 'error' },
};

interface QueuedLeaveListProps {
  items: readonly LeaveRequestItem[];
  leaveTypes: readonly LeaveType[] | undefined;
}

export function QueuedLeaveList({ items, leaveTypes }: QueuedLeaveListProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [openId, setOpenId] = useState<string | null>(null);
  const openItem = items.find(({ id, status }) => id === openId && status !== 'received');

  function formatDetail({ payload, reason }: LeaveRequestItem): string {
    const dates = formatLeaveDates(t, payload, today);

    return reason ? `${dates} · ${translateErrorCode(t, reason)}` : dates;
  }

  return (
    <>
      <GroupedList title={t('queue.title')}>
        {items.map((item) => (
          <Row
            key={item.id}
            {...STATUS_APPEARANCE[item.status]}
            title={formatLeaveTitle(t, item.payload)}
            detail={formatDetail(item)}
            chip={{
              label: t(`leave.queued.statuses.${item.status}`),
              tone: STATUS_APPEARANCE[item.status].tone,
            }}
            onPress={item.status === 'received' ? undefined : () => setOpenId(item.id)}
          />
        ))}
      </GroupedList>
      {openItem && (
        <QueuedLeaveSheet item={openItem} leaveTypes={leaveTypes} onClose={() => setOpenId(null)} />
      )}
    </>
  );
}
