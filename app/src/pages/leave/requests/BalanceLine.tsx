import { type LeaveRequest, listLeaveBalances } from '@dinbahi/domain/leave';
import { isDateInRange } from '@dinbahi/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ValueLine } from '../../../components';
import { getQueryData } from '../../../components/query';
import { useGetLeaveContextQuery } from '../../../services/leaveApi';

/** A pending request already reserves its days, so the current balance is the one after approval. */
export function BalanceLine({ request }: { request: LeaveRequest }): ReactElement | null {
  const { t } = useTranslation();
  const context = getQueryData(useGetLeaveContextQuery(request.staffId));
  if (!context || !isDateInRange(request.from, context.range)) {
    return null;
  }

  const balance = listLeaveBalances(context, request.from).find(
    ({ name }) => name === request.leaveName,
  );

  return balance ? (
    <ValueLine
      label={t('leave.request.leftAfter')}
      value={t('leave.request.balance', { ...balance })}
    />
  ) : null;
}
