import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { getQueryData, QueryListScreen } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import { useGetLeaveContextQuery, useListLeaveHistoryInfiniteQuery } from '../../services/leaveApi';
import { LeaveBalances } from './LeaveBalances';
import { NoLeaveState } from './NoLeaveState';
import { QueuedLeaveList } from './queued/QueuedLeaveList';
import { reserveQueuedLeave, useQueuedLeave } from './queued/useQueuedLeave';
import { LeaveHistoryRow } from './requests/LeaveHistoryRow';
import { useLeaveRequestSheet } from './requests/useLeaveRequestSheet';
import { useBalancesTitle } from './useBalancesTitle';

export function LeaveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { staffId } = useMembership();
  const contextQuery = useGetLeaveContextQuery(staffId);
  const historyQuery = useListLeaveHistoryInfiniteQuery(staffId);

  const context = getQueryData(contextQuery);
  const requests = getQueryData(historyQuery)?.pages.flatMap((page) => page.leaveRequests) ?? [];
  const queuedItems = useQueuedLeave(staffId).filter(
    (item) => !requests.some(({ id }) => id === item.id),
  );
  const subtitle = useBalancesTitle(context);
  const { openRequest, sheet } = useLeaveRequestSheet(requests);

  return (
    <>
      <QueryListScreen
        title={t('leave.title')}
        subtitle={subtitle}
        query={historyQuery}
        onRefresh={() => Promise.all([contextQuery.refetch(), historyQuery.refetch()])}
        listHeader={
          <>
            {context && <LeaveBalances context={reserveQueuedLeave(context, queuedItems)} />}
            <Button
              icon="calendarAdd"
              label={t('leave.apply')}
              onPress={() => navigation.navigate('ApplyForLeave')}
            />
            <QueuedLeaveList items={queuedItems} leaveTypes={context?.leaveTypes} />
          </>
        }
        listTitle={t('leave.history')}
        getItems={() => requests}
        getKey={(request) => request.id}
        renderItem={(request) => <LeaveHistoryRow request={request} onOpen={openRequest} />}
        emptyState={queuedItems.length === 0 && <NoLeaveState />}
      />
      {sheet}
    </>
  );
}
