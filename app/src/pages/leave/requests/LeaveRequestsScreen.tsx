import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Row } from '../../../components';
import { QueryListScreen } from '../../../components/query';
import { usePendingLeave } from '../../../hooks/usePendingLeave';
import { useToday } from '../../../hooks/useToday';
import type { AppScreenProps } from '../../../navigation';
import { formatLeaveDates, formatLeaveTitle } from '../describeLeave';
import { useLeaveRequestSheet } from './useLeaveRequestSheet';

export function LeaveRequestsScreen({ route }: AppScreenProps<'LeaveRequests'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { requests, query } = usePendingLeave(route.params?.outletId);
  const { openRequest, sheet } = useLeaveRequestSheet(requests);

  return (
    <>
      <QueryListScreen
        title={t('leave.pending.title')}
        query={query}
        getItems={() => requests}
        getKey={(request) => request.id}
        renderItem={(request) => (
          <Row
            avatarName={request.staffName}
            title={request.staffName}
            detail={`${formatLeaveDates(t, request, today)} · ${formatLeaveTitle(t, request)}`}
            onPress={() => openRequest(request.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title={t('leave.pending.empty')}
            message={t('leave.pending.emptyHint')}
          />
        }
      />
      {sheet}
    </>
  );
}
