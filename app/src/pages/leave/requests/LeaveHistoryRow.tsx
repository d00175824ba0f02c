import type { LeaveRequest } from '@dinbahi/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import {
  formatLeaveDates,
  formatLeaveTitle,
  LEAVE_ICONS,
  LEAVE_STATUS_TONES,
} from '../describeLeave';

interface LeaveHistoryRowProps {
  request: LeaveRequest;
  onOpen: (leaveRequestId: string) => void;
}

export function LeaveHistoryRow({ request, onOpen }: LeaveHistoryRowProps): ReactElement {
  const { t } = useTranslation();
  const dates = formatLeaveDates(t, request, useToday());
  const { status, note } = request;

  return (
    <Row
      icon={LEAVE_ICONS[request.leaveName]}
      title={formatLeaveTitle(t, request)}
      detail={note ? `${dates} · “${note}”` : dates}
      maxLines={2}
      chip={{ label: t(`leave.statuses.${status}`), tone: LEAVE_STATUS_TONES[status] }}
      onPress={() => onOpen(request.id)}
    />
  );
}
