import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembership } from '../../../hooks/useMembership';
import { useEnqueueLeave } from '../queued/useEnqueueLeave';
import { reserveQueuedLeave, useQueuedLeave } from '../queued/useQueuedLeave';
import { LeaveContextLoader } from './LeaveContextLoader';
import { LeaveForm } from './LeaveForm';

export function ApplyForLeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const { staffId } = useMembership();
  const queuedItems = useQueuedLeave(staffId);
  const enqueueLeave = useEnqueueLeave();

  return (
    <LeaveContextLoader staffId={staffId}>
      {(context) => (
        <LeaveForm
          title={t('leave.apply')}
          submitLabel={t('leave.form.send')}
          submitUnpaidLabel={t('leave.form.sendAsUnpaid')}
          context={reserveQueuedLeave(context, queuedItems)}
          onSubmit={enqueueLeave}
        />
      )}
    </LeaveContextLoader>
  );
}
