import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../../components';
import { formatDateWithYear } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';

export function EmploymentMenu({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = { staffId: staff.id };

  if (!staff.endDate) {
    return (
      <GroupedList>
        <Row
          icon="userRemove"
          title={t('staff.deactivate.title')}
          isDestructive
          onPress={() => navigation.navigate('DeactivateStaff', params)}
        />
      </GroupedList>
    );
  }

  return (
    <GroupedList title={t('staff.detail.leftOn', { date: formatDateWithYear(t, staff.endDate) })}>
      <Row
        icon="userCheck"
        tone="success"
        title={t('staff.reactivate.title')}
        onPress={() => navigation.navigate('ReactivateStaff', params)}
      />
      <Row
        icon="calendarEdit"
        title={t('staff.deactivate.changeEndDate')}
        onPress={() => navigation.navigate('DeactivateStaff', params)}
      />
    </GroupedList>
  );
}
