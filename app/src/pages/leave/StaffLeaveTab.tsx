import type { StaffDetail } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GroupedList, SectionTitle } from '../../components';
import { getQueryData, QueryContent } from '../../components/query';
import { useMembership } from '../../hooks/useMembership';
import { useAppNavigation } from '../../navigation';
import { useGetLeaveContextQuery, useListLeaveHistoryInfiniteQuery } from '../../services/leaveApi';
import { LeaveBalances } from './LeaveBalances';
import { NoLeaveState } from './NoLeaveState';
import { LeaveHistoryRow } from './requests/LeaveHistoryRow';
import { useLeaveRequestSheet } from './requests/useLeaveRequestSheet';
import { useBalancesTitle } from './useBalancesTitle';

export function StaffLeaveTab({ staff }: { staff: StaffDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwnRecord = useMembership().staffId === staff.id;
  const context = getQueryData(useGetLeaveContextQuery(staff.id));
  const historyQuery = useListLeaveHistoryInfiniteQuery(staff.id);

  const requests = getQueryData(historyQuery)?.pages.flatMap((page) => page.leaveRequests) ?? [];
  const balancesTitle = useBalancesTitle(context);
  const { openRequest, sheet } = useLeaveRequestSheet(requests);

  function openRecordForm(): void {
    navigation.navigate('RecordLeave', { staffId: staff.id, staffName: staff.name });
  }

  return (
    <QueryContent query={historyQuery}>
      {() => (
        <>
          {balancesTitle && <SectionTitle title={balancesTitle} />}
          {context && <LeaveBalances context={context} />}
          {!isOwnRecord && (
            <Button icon="calendarAdd" label={t('leave.record')} onPress={openRecordForm} />
          )}
          <GroupedList title={t('leave.history')}>
            {requests.map((request) => (
              <LeaveHistoryRow key={request.id} request={request} onOpen={openRequest} />
            ))}
          </GroupedList>
          {requests.length === 0 && <NoLeaveState />}
          {historyQuery.hasNextPage && (
            <Button
              variant="text"
              label={t('leave.showMore')}
              onPress={() => historyQuery.fetchNextPage()}
            />
          )}
          {sheet}
        </>
      )}
    </QueryContent>
  );
}
