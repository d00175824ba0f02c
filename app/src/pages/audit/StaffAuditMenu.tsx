import type { Staff } from '@dinbahi/domain/staff';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, Row } from '../../components';
import { useAppNavigation } from '../../navigation';

export function StaffAuditMenu({ staff }: { staff: Staff }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <GroupedList>
      <Row
        icon="log"
        title={t('audit.title')}
        detail={t('audit.subtitle')}
        onPress={() =>
          navigation.navigate('AuditLog', { staffId: staff.id, staffName: staff.name })
        }
      />
    </GroupedList>
  );
}
