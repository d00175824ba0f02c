import { canRetryAsUnpaid, getLeaveType, type LeaveType } from '@dinbahi/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Button, useConfirm } from '../../../components';
import { useApiAction } from '../../../hooks/useApiAction';
import { translateErrorCode } from '../../../i18n';
import { useAppDispatch } from '../../../redux/hooks';
import type { LeaveRequestItem } from '../../../redux/queue/queueItem';
import { deleteQueueItems } from '../../../redux/queue/queueThunks';
import { LeaveDetails } from '../LeaveDetails';
import { useEnqueueLeave } from './useEnqueueLeave';

interface QueuedLeaveSheetProps {
  item: LeaveRequestItem;
  leaveTypes: readonly LeaveType[] | undefined;
  onClose: () => void;
}

export function QueuedLeaveSheet({
  item,
  leaveTypes,
  onClose,
}: QueuedLeaveSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useApiAction();
  const enqueueLeave = useEnqueueLeave();

  const { id, payload, reason } = item;
  const unpaidType =
    leaveTypes && getLeaveType(leaveTypes, { name: payload.leaveName, paid: false });

  // The server stores nothing for a refused id, so reusing it replaces the item in one write.
  async function sendAsUnpaid(leaveTypeId: string): Promise<void> {
    onClose();
    await runAction(() => enqueueLeave(id, { ...payload, leaveTypeId, paid: false }));
  }

  async function removeIfConfirmed(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('leave.queued.removeTitle'),
      confirmLabel: t('leave.queued.remove'),
      cancelLabel: t('leave.request.keep'),
      isDestructive: true,
    });

    if (isConfirmed) {
      onClose();
      await runAction(() => dispatch(deleteQueueItems([item])));
    }
  }

  const footer = (
    <>
      {unpaidType && canRetryAsUnpaid(reason) && (
        <Button
          icon="send"
          label={t('leave.form.sendAsUnpaid')}
          onPress={() => sendAsUnpaid(unpaidType.id)}
        />
      )}
      <Button
        variant="destructive"
        icon="delete"
        label={t('leave.queued.remove')}
        onPress={removeIfConfirmed}
      />
    </>
  );

  return (
    <BottomSheet isOpen title={t('queue.kinds.leaveRequest')} footer={footer} onClose={onClose}>
      {reason ? (
        <Banner tone="error" message={translateErrorCode(t, reason)} />
      ) : (
        <Banner tone="warning" icon="sync" message={t('leave.queued.saved')} />
      )}
      <LeaveDetails leave={payload} />
    </BottomSheet>
  );
}
