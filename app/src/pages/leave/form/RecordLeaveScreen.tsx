import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import type { AppScreenProps } from '../../../navigation';
import type { LeaveRequestPayload } from '../../../redux/queue/queueItem';
import { useRecordLeaveMutation } from '../../../services/leaveApi';
import { LeaveContextLoader } from './LeaveContextLoader';
import { LeaveForm } from './LeaveForm';

export function RecordLeaveScreen({ route }: AppScreenProps<'RecordLeave'>): ReactElement {
  const { staffId, staffName } = route.params;
  const { t } = useTranslation();
  const [recordLeave] = useRecordLeaveMutation();

  async function saveLeave(id: string, payload: LeaveRequestPayload): Promise<void> {
    const { leaveName, paid, dayCount, ...input } = payload;

    await recordLeave({ ...input, id, staffId }).unwrap();
    showToast(t('leave.form.recorded'));
  }

  return (
    <LeaveContextLoader staffId={staffId}>
      {(context) => (
        <LeaveForm
          title={t('leave.record')}
          subtitle={staffName}
          submitLabel={t('leave.form.save')}
          submitUnpaidLabel={t('leave.form.saveAsUnpaid')}
          context={context}
          onSubmit={saveLeave}
        />
      )}
    </LeaveContextLoader>
  );
}
