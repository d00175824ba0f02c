import type { LeaveContext } from '@dinbahi/domain/leave';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getQueryData, QueryFallbackScreen } from '../../../components/query';
import { useGetLeaveContextQuery } from '../../../services/leaveApi';

interface LeaveContextLoaderProps {
  staffId: string;
  children: (context: LeaveContext) => ReactElement;
}

export function LeaveContextLoader({ staffId, children }: LeaveContextLoaderProps): ReactElement {
  const { t } = useTranslation();
  const query = useGetLeaveContextQuery(staffId);
  const context = getQueryData(query);

  return context ? (
    children(context)
  ) : (
    <QueryFallbackScreen title={t('leave.title')} query={query} />
  );
}
