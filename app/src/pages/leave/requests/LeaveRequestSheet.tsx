import { canCancelOwnLeave, type LeaveRequest } from '@dinbahi/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button, FormError, showToast, useConfirm } from '../../../components';
import { useMembership } from '../../../hooks/useMembership';
import { useToday } from '../../../hooks/useToday';
import { describeActionError } from '../../../services/describeError';
import { useCancelLeaveMutation } from '../../../services/leaveApi';
import { formatLeaveDates, LEAVE_STATUS_TONES } from '../describeLeave';
import { LeaveDetails } from '../LeaveDetails';

export interface LeaveRequestSheetProps {
  request: LeaveRequest;
  onClose: () => void;
}

export function LeaveRequestSheet({ request, onClose }: LeaveRequestSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const confirm = useConfirm();
  const isOwnRequest = useMembership().staffId === request.staffId;
  const [cancelLeave, { error }] = useCancelLeaveMutation();

  const { id, status } = request;
  const canCancel = isOwnRequest ? canCancelOwnLeave(request, today) : status === 'approved';

  async function cancelIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('leave.request.cancelTitle'),
      message: t('leave.request.cancelMessage', { dates: formatLeaveDates(t, request, today) }),
      confirmLabel: t('leave.request.cancel'),
      cancelLabel: t('leave.request.keep'),
      icon: 'calendarRemove',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }

    const result = await cancelLeave(id);
    if (result.data) {
      onClose();
      showToast(t('leave.request.done.cancelled'));
    }
  }

  const footer = canCancel && (
    <>
      <FormError message={error && describeActionError(t, error)} />
      <Button
        variant="destructive"
        icon="calendarRemove"
        label={t('leave.request.cancel')}
        onPress={cancelIfConfirmed}
      />
    </>
  );

  return (
    <BottomSheet
      isOpen
      title={isOwnRequest ? t('queue.kinds.leaveRequest') : request.staffName}
      footer={footer}
      onClose={onClose}
    >
      <Banner
        tone={LEAVE_STATUS_TONES[status]}
        icon={status === 'pending' ? 'clock' : undefined}
        message={t(`leave.request.outcomes.${status}`, { name: request.decidedByName })}
        detail={request.note ?? undefined}
      />
      <LeaveDetails leave={request} />
    </BottomSheet>
  );
}
