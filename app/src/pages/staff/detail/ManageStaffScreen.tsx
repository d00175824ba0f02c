import { canEditStaff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../../components';
import { QueryStaleNote } from '../../../components/query';
import { useMembership } from '../../../hooks/useMembership';
import { formatDateWithYear } from '../../../i18n';
import type { AppScreenProps } from '../../../navigation';
import { StaffAuditMenu } from '../../audit/StaffAuditMenu';
import { StaffLoader } from '../StaffLoader';
import { AccessMenu } from './AccessMenu';
import { ContactMenu } from './ContactMenu';
import { EmploymentMenu } from './EmploymentMenu';
import { WorkMenu } from './WorkMenu';

export function ManageStaffScreen({ route }: AppScreenProps<'ManageStaff'>): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();

  return (
    <StaffLoader staffId={route.params.staffId}>
      {(staff, query) => {
        const isEditable = canEditStaff(role, staff.role);
        const joinedOn = t('staff.detail.joinedOn', {
          date: formatDateWithYear(t, staff.joinDate),
        });

        return (
          <Screen
            title={staff.name}
            subtitle={`${t(`staff.roles.${staff.role}`)} · ${joinedOn}`}
            onRefresh={query.refetch}
          >
            <QueryStaleNote query={query} />
            <ContactMenu staff={staff} isEditable={isEditable} />
            <WorkMenu staff={staff} isEditable={isEditable} />
            {isEditable && <AccessMenu staff={staff} />}
            {role === 'owner' && <StaffAuditMenu staff={staff} />}
            {isEditable && <EmploymentMenu staff={staff} />}
          </Screen>
        );
      }}
    </StaffLoader>
  );
}
