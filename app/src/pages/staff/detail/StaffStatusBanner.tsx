import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { formatDateWithYear } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { isWithoutPhone } from '../isWithoutPhone';

export function StaffStatusBanner({ staff }: { staff: Staff }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  if (staff.endDate) {
    const date = formatDateWithYear(t, staff.endDate);
    return <Banner tone="info" icon="userRemove" message={t('staff.detail.leftOn', { date })} />;
  }
  if (staff.status === 'invited' && !isWithoutPhone(staff)) {
    return (
      <Banner
        tone="warning"
        icon="userAdd"
        message={t('staff.detail.notJoined')}
        detail={t('staff.detail.notJoinedDetail')}
        onPress={() => navigation.navigate('StaffInvite', { staffId: staff.id })}
      />
    );
  }
  return null;
}
