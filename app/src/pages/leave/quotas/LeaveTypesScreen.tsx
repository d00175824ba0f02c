import type { LeaveType } from '@dinbahi/domain/leave';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, GroupedList, Row } from '../../../components';
import { QueryScreen } from '../../../components/query';
import { useMembership } from '../../../hooks/useMembership';
import { useListLeaveTypesQuery } from '../../../services/leaveApi';
import { LEAVE_ICONS } from '../describeLeave';
import { LeaveQuotaSheet } from './LeaveQuotaSheet';

export function LeaveTypesScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useListLeaveTypesQuery(useMembership().businessId);
  const [editedType, setEditedType] = useState<LeaveType | null>(null);

  function renderLeaveType(leaveType: LeaveType): ReactElement {
    const { id, name, yearlyQuota } = leaveType;

    return (
      <Row
        key={id}
        icon={LEAVE_ICONS[name]}
        tone={yearlyQuota ? 'primary' : 'neutral'}
        title={t(`leave.names.${name}`)}
        detail={yearlyQuota ? t('leave.types.quota', { count: yearlyQuota }) : t('leave.types.off')}
        onPress={() => setEditedType(leaveType)}
      />
    );
  }

  return (
    <QueryScreen title={t('leave.types.title')} subtitle={t('leave.types.subtitle')} query={query}>
      {({ leaveTypes }) => (
        <>
          <GroupedList title={t('leave.types.listTitle')}>
            {leaveTypes.filter(({ paid }) => paid).map(renderLeaveType)}
          </GroupedList>
          <Banner message={t('leave.types.hint')} detail={t('leave.types.hintDetail')} />
          {editedType && (
            <LeaveQuotaSheet leaveType={editedType} onClose={() => setEditedType(null)} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
